import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { hasPeriodExpired } from '@/logic/match/clock';
import type { Match } from '@/logic/match/types';
import { useMatch } from '@/store/MatchContext';

import { getMatchHref } from './routes';

/** Counts undone events too, so that a new raid or a corrected clock prompts again but Undo does not. */
function getPromptKey({ state, events }: Match): string {
  const eventCount = events.filter(({ type }) => type === 'RAID' || type === 'CLOCK_CORRECTION').length;
  return `${state.period}:${state.overtimeNumber}:${eventCount}`;
}

/** Opens Timeout Overlay and the end-of-period prompt, each as soon as no other sheet is open. */
export function useAutomaticSheets(): void {
  const match = useMatch();
  const isFocused = useIsFocused();
  const shownPromptKeys = useRef(new Set<string>());
  const matchId = match.config.id;
  const hasActiveTimeout = match.progress.activeTimeout !== null;
  const promptKey = hasPeriodExpired(match) ? getPromptKey(match) : null;

  useEffect(() => {
    if (!isFocused) return;
    if (hasActiveTimeout) {
      router.navigate(getMatchHref(matchId, 'timeout'));
    } else if (promptKey !== null && !shownPromptKeys.current.has(promptKey)) {
      shownPromptKeys.current.add(promptKey);
      router.navigate(getMatchHref(matchId, 'period-end'));
    }
  }, [isFocused, matchId, hasActiveTimeout, promptKey]);
}
