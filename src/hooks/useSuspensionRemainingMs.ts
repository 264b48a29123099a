import { getMatchClockMs, isClockRunning } from '@/logic/match/clock';
import { getSuspensionRemainingMs } from '@/logic/match/side';
import { useMatch } from '@/store/MatchContext';

import { useCountdownMs } from './useTimeValue';

export function useSuspensionRemainingMs(startClockMs: number): number {
  const match = useMatch();
  return useCountdownMs(
    (epochMs) => getSuspensionRemainingMs(startClockMs, getMatchClockMs(match, epochMs)),
    isClockRunning(match),
  );
}
