import type { Team } from '@/logic/match/team';
import { useMatch } from '@/store/MatchContext';

/** Returns the left team, then the right team. */
export function useDisplayOrder(): [Team, Team] {
  return useMatch().progress.sidesSwapped ? ['B', 'A'] : ['A', 'B'];
}
