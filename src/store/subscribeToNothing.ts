import noop from 'lodash/noop';

/** Pauses a `useSyncExternalStore` subscription. */
export function subscribeToNothing(): () => void {
  return noop;
}
