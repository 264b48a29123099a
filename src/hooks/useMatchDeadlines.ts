import { getRemainingMs, getTimeoutRemainingMs, isPeriodCountingDown } from '@/logic/match/clock';
import { useMatch } from '@/store/MatchContext';
import { useStores } from '@/store/StoresContext';

import { useHaptics } from './useHaptics';
import { useDeadline } from './useTimeValue';

/** Vibrates and updates the stored clock when a period, the break or a timeout expires. */
export function useMatchDeadlines(): void {
  const match = useMatch();
  const { matchStore } = useStores();
  const playFeedback = useHaptics();
  const { activeTimeout, periodStartEpochMs } = match.progress;

  function synchronizeClock(): void {
    matchStore.dispatchCommand(match.config.id, { type: 'SYNCHRONIZE_CLOCK' });
  }

  function handleExpiry(): void {
    playFeedback('ALARM');
    synchronizeClock();
  }

  useDeadline(
    activeTimeout !== null || isPeriodCountingDown(match),
    (epochMs) =>
      (activeTimeout ? getTimeoutRemainingMs(activeTimeout, epochMs) : getRemainingMs(match, epochMs)) === 0,
    handleExpiry,
  );

  // A system clock that moved backwards would freeze the countdown until it passed the stored start again.
  const startEpochMs = activeTimeout?.startEpochMs ?? periodStartEpochMs;
  useDeadline(startEpochMs !== null, (epochMs) => epochMs < (startEpochMs ?? 0), synchronizeClock);
}
