import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { hasPeriodExpired } from '@/logic/match/clock';
import { getPeriodLabel } from '@/logic/text/matchText';
import { useMatch } from '@/store/MatchContext';

import { getMatchHref } from './routes';

/** Opens Timeout Overlay and the end-of-period prompt, each as soon as no other sheet is open. */
export function useAutomaticSheets(): void {
  const match = useMatch();
  const isFocused = useIsFocused();
  const matchId = match.config.id;
  const hasActiveTimeout = match.progress.activeTimeout !== null;
  const hasExpired = hasPeriodExpired(match);
  const periodLabel = getPeriodLabel(match.config, match.state);
  // Includes undone raids, so that a raid logged at 0:00 prompts again but Undo does not.
  const raidCount = match.events.filter(({ type }) => type === 'RAID').length;
  const previous = useRef({ periodLabel, raidCount, hasExpired: false });

  useEffect(() => {
    if (!isFocused) return;
    if (hasActiveTimeout) {
      router.navigate(getMatchHref(matchId, 'timeout'));
      return;
    }
    // Only Undo or Redo can enter another period at 0:00.
    const isSamePeriod = previous.current.periodLabel === periodLabel;
    const isNewExpiry = !previous.current.hasExpired || previous.current.raidCount !== raidCount;
    previous.current = { periodLabel, raidCount, hasExpired };
    if (hasExpired && isSamePeriod && isNewExpiry) router.navigate(getMatchHref(matchId, 'period-end'));
  }, [isFocused, matchId, hasActiveTimeout, hasExpired, periodLabel, raidCount]);
}
