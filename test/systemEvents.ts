import { runInThisContext } from 'node:vm';

import { act, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Dimensions, type AppStateStatus } from 'react-native';

const appStateListeners = new Set<(status: AppStateStatus) => void>();
const backListeners = new Set<() => boolean | null | undefined>();

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

function setWindowSize(width: number, height: number) {
  const size = { width, height, scale: 3, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

/** Makes the system events below reach the app, on a portrait phone. */
export function installSystemEvents() {
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_, listener) => addListener(appStateListeners, listener));
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => addListener(backListeners, listener));
  setWindowSize(390, 844);
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** React Native reports such a string as an error, but the test renderer accepts it. */
function findStringsOutsideText() {
  const views = screen.UNSAFE_root.findAll(({ type }) => type === 'View');
  return views.flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
}

/** Runs `action`, then the promises and immediate timers that it started. */
export async function runUserAction(action: () => unknown) {
  await act(async () => void action());
  await advanceTime(0);
  expect(findStringsOutsideText()).toEqual([]);
}

/** Changes the system clock without running timers. */
export async function shiftSystemClock(offsetMs: number) {
  jest.setSystemTime(Date.now() + offsetMs);
  await advanceTime(200);
}

/** Jest gives tests a copy of `process`, and only the real one changes the zone of `Date`. */
export async function runInTimeZone(timeZone: string, action: () => Promise<void>) {
  const { env } = runInThisContext('process');
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  env.TZ = timeZone;
  try {
    await action();
  } finally {
    env.TZ = originalTimeZone;
  }
}

/** No timer runs while the app is away, as on a phone. */
export async function suspendApp(durationMs: number) {
  await runUserAction(() => appStateListeners.forEach((listener) => listener('background')));
  jest.setSystemTime(Date.now() + durationMs);
  await runUserAction(() => appStateListeners.forEach((listener) => listener('active')));
}

/** Calls the newest listener first, until one handles the press, as Android does. */
export function pressHardwareBack() {
  return runUserAction(() => [...backListeners].reverse().some((listener) => listener()));
}

export function rotateToLandscape() {
  return runUserAction(() => setWindowSize(844, 390));
}
