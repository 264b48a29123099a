import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { SECOND_MS } from '@/logic/match/constants';
import { getDisplayedSeconds } from '@/logic/text/format';
import { useServices } from '@/store/ServicesContext';
import { subscribeToNothing } from '@/store/subscribeToNothing';

const TICK_INTERVAL_MS = 200;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Derives a primitive from the current time, and re-renders only when that primitive changes. */
export function useTimeValue<Value extends string | number | boolean>(
  selectValue: (epochMs: number) => Value,
  isTicking: boolean = true,
): Value {
  const { getEpochMs } = useServices();
  return useSyncExternalStore(isTicking ? subscribeToTicks : subscribeToNothing, () =>
    selectValue(getEpochMs()),
  );
}

/** Returns the remaining time, rounded up to a whole second. */
export function useCountdownMs(
  getRemainingMs: (epochMs: number) => number,
  isTicking: boolean = true,
): number {
  return useTimeValue((epochMs) => getDisplayedSeconds(getRemainingMs(epochMs)) * SECOND_MS, isTicking);
}

/** Calls `onDue` each time that `isDue` becomes true while `isEnabled`. */
export function useDeadline(
  isEnabled: boolean,
  isDue: (epochMs: number) => boolean,
  onDue: () => void,
): void {
  const hasPassed = useTimeValue((epochMs) => isEnabled && isDue(epochMs), isEnabled);
  const handleDue = useEffectEvent(onDue);
  useEffect(() => {
    if (hasPassed) handleDue();
  }, [hasPassed]);
}

/** While a countdown runs from `startEpochMs`, reports the last time seen before the system clock moved back. */
export function useSystemClockRewind(
  startEpochMs: number | null,
  onRewind: (previousEpochMs: number) => void,
): void {
  const { getEpochMs } = useServices();
  const handleRewind = useEffectEvent(onRewind);
  useEffect(() => {
    if (startEpochMs === null) return;
    let previousEpochMs = startEpochMs;
    return subscribeToTicks(() => {
      const epochMs = getEpochMs();
      if (epochMs < previousEpochMs) handleRewind(previousEpochMs);
      previousEpochMs = epochMs;
    });
  }, [getEpochMs, startEpochMs]);
}
