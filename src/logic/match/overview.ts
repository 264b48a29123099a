import { getScore } from './periods';
import { getLeadingTeam, type PerTeam, type Team } from './team';
import { getTieBreakStage, type TieBreakMethod } from './tieBreak';
import type { Match, MatchConfig, MatchState } from './types';

export interface TieBreakResult {
  winner: Team;
  method: TieBreakMethod;
  score: PerTeam<number>;
}

/** What a list row shows of a finished or abandoned match. */
export interface MatchOverview extends Pick<
  MatchConfig,
  'id' | 'teamAId' | 'teamBId' | 'teamAName' | 'teamBName' | 'format' | 'createdAt'
> {
  status: 'FINISHED' | 'ABANDONED';
  score: PerTeam<number>;
  tieBreak: TieBreakResult | null;
}

function getTieBreakResult({ tieBreak }: MatchState): TieBreakResult | null {
  if (!tieBreak) return null;
  const stage = getTieBreakStage(tieBreak);
  return stage.type === 'DECIDED'
    ? { winner: stage.winner, method: stage.method, score: tieBreak.score }
    : null;
}

/** An unfinished match is described as if it finished now. */
export function getMatchOverview({ config, state, progress }: Match): MatchOverview {
  const { id, teamAId, teamBId, teamAName, teamBName, format, createdAt } = config;
  return {
    id,
    teamAId,
    teamBId,
    teamAName,
    teamBName,
    format,
    createdAt,
    status: progress.ending?.status ?? 'FINISHED',
    score: getScore(state),
    tieBreak: getTieBreakResult(state),
  };
}

/** Returns null for a tie and for an abandoned match. */
export function getWinningTeam({ status, score, tieBreak }: MatchOverview): Team | null {
  if (status === 'ABANDONED') return null;
  return tieBreak?.winner ?? getLeadingTeam(score);
}
