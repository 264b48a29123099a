import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { getWinningTeam, type MatchOverview } from '../match/overview';
import { getOpponent, getTeamName, TEAMS, type Team } from '../match/team';

export type MatchOutcome = 'WON' | 'TIED' | 'LOST';

/** A finished match from one team's point of view. */
export interface TeamResult {
  overview: MatchOverview;
  teamId: string;
  side: Team;
  opponentId: string;
  opponentName: string;
  outcome: MatchOutcome;
  pointDifference: number;
}

export interface TeamRecord {
  playedCount: number;
  wonCount: number;
  tiedCount: number;
  lostCount: number;
  pointDifference: number;
}

export interface HeadToHead {
  opponentId: string;
  opponentName: string;
  results: TeamResult[];
}

function getMatchOutcome(overview: MatchOverview, side: Team): MatchOutcome {
  const winner = getWinningTeam(overview);
  if (winner === null) return 'TIED';
  return winner === side ? 'WON' : 'LOST';
}

function createTeamResult(overview: MatchOverview, side: Team): TeamResult {
  const opponent = getOpponent(side);
  return {
    overview,
    teamId: overview[`team${side}Id`],
    side,
    opponentId: overview[`team${opponent}Id`],
    opponentName: getTeamName(overview, opponent),
    outcome: getMatchOutcome(overview, side),
    pointDifference: overview.score[side] - overview.score[opponent],
  };
}

/** Keeps the order of `overviews` and omits abandoned matches. */
export function groupResultsByTeamId(overviews: MatchOverview[]): Partial<Record<string, TeamResult[]>> {
  const results = overviews
    .filter(({ status }) => status === 'FINISHED')
    .flatMap((overview) => TEAMS.map((side) => createTeamResult(overview, side)));
  return groupBy(results, 'teamId');
}

export function calculateTeamRecord(results: TeamResult[]): TeamRecord {
  const { WON = 0, TIED = 0, LOST = 0 } = countBy(results, 'outcome');
  return {
    playedCount: results.length,
    wonCount: WON,
    tiedCount: TIED,
    lostCount: LOST,
    pointDifference: sumBy(results, 'pointDifference'),
  };
}

/** Most-played opponent first. A deleted opponent keeps its name from the first of its `results`. */
export function getHeadToHeads(results: TeamResult[], teams: { id: string; name: string }[]): HeadToHead[] {
  const headToHeadsByOpponentId = new Map<string, HeadToHead>();
  for (const result of results) {
    const { opponentId } = result;
    const headToHead = headToHeadsByOpponentId.get(opponentId) ?? {
      opponentId,
      opponentName: teams.find(({ id }) => id === opponentId)?.name ?? result.opponentName,
      results: [],
    };
    headToHead.results.push(result);
    headToHeadsByOpponentId.set(opponentId, headToHead);
  }
  return sortBy([...headToHeadsByOpponentId.values()], (headToHead) => -headToHead.results.length);
}

export function describeTeamRecord({ playedCount, wonCount, tiedCount, lostCount }: TeamRecord): string {
  if (playedCount === 0) return 'No finished matches';
  return Object.entries({ Won: wonCount, Tied: tiedCount, Lost: lostCount })
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${label} ${count}`)
    .join(' · ');
}
