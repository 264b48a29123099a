import { getRemainingMs, getTimeoutRemainingMs, isPeriodCountingDown } from '@/logic/match/clock';
import { useMatch } from '@/store/MatchContext';
import { useStores } from '@/store/StoresContext';

import { useHaptics } from './useHaptics';
import { useDeadline, useSystemClockRewind } from './useTimeValue';

/** Vibrates and updates the stored clock when a period, the break or a timeout expires. */
export function useMatchDeadlines(): void {
  const match = useMatch();
  const { matchStore } = useStores();
  const playFeedback = useHaptics();
  const { activeTimeout, periodStartEpochMs } = match.progress;

  function handleExpiry(): void {
    playFeedback('ALARM');
    matchStore.dispatchCommand(match.config.id, { type: 'SYNCHRONIZE_CLOCK' });
  }

  useDeadline(
    activeTimeout !== null || isPeriodCountingDown(match),
    (epochMs) =>
      (activeTimeout ? getTimeoutRemainingMs(activeTimeout, epochMs) : getRemainingMs(match, epochMs)) === 0,
    handleExpiry,
  );

  useSystemClockRewind(activeTimeout?.startEpochMs ?? periodStartEpochMs, (previousEpochMs) => {
    matchStore.dispatchCommand(match.config.id, { type: 'REBASE_CLOCK', previousEpochMs });
  });
}
