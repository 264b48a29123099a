import { createContext } from 'react';

import type { Match } from '@/logic/match/types';

import { useRequiredContext } from './useRequiredContext';

/** The match that the current route names. */
export const MatchContext = createContext<Match | null>(null);

export function useMatch(): Match {
  return useRequiredContext(MatchContext, 'MatchContext');
}
