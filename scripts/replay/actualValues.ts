/** Maps the app's state and statistics to the field names of a recording. */
import sumBy from 'lodash/sumBy';

import { LONA_POINTS } from '@/logic/match/constants';
import { getActivePlayerIds, getCourtCount, getPlayer } from '@/logic/match/side';
import { TEAMS, type Team } from '@/logic/match/team';
import type { Match } from '@/logic/match/types';
import { getHalfTimeScore } from '@/logic/statistics/periodScores';
import { calculatePlayerStatistics } from '@/logic/statistics/playerStatistics';
import {
  getPlayerPoints,
  getRaiderPoints,
  sumRaidFigures,
  type RaidFigures,
} from '@/logic/statistics/raidFigures';
import { calculateTeamStatistics } from '@/logic/statistics/teamStatistics';

export type FieldValues = Record<string, unknown>;

export function getStepValues(match: Match): FieldValues {
  const step = match.steps.at(-1);
  const halfTimeScore = getHalfTimeScore(match);
  return {
    score: TEAMS.map((team) => match.state.sides[team].score),
    secondHalfScore:
      halfTimeScore && TEAMS.map((team) => match.state.sides[team].score - halfTimeScore[team]),
    doOrDie: step?.ruling?.doOrDie,
    superTackle: step?.ruling?.superTackle,
    allOutPoints: TEAMS.map((team) => sumBy(step?.lonas, (lona) => (lona.team === team ? LONA_POINTS : 0))),
  };
}

function getFigureValues(figures: RaidFigures): FieldValues {
  const { raidCount, successfulRaidCount, failedRaidCount, bonusPoints, tacklePoints } = figures;
  return {
    touchPoints: figures.raidPoints,
    raidPoints: getRaiderPoints(figures),
    bonusPoints,
    tacklePoints,
    raidCount,
    successfulRaidCount,
    failedRaidCount,
    emptyRaidCount: raidCount - successfulRaidCount - failedRaidCount,
  };
}

export function getTeamValues(match: Match, team: Team): FieldValues {
  const side = match.state.sides[team];
  const statistics = calculateTeamStatistics(match, team);
  return {
    ...getFigureValues(statistics),
    points: side.score,
    allOutCount: statistics.lonaCount,
    allOutPoints: statistics.lonaCount * LONA_POINTS,
    extraPoints: statistics.extraPoints,
    finalOnCourtCount: getCourtCount(side),
    finalOnCourt: new Set(
      getActivePlayerIds(side).map((playerId) => getPlayer(match.config, playerId).label),
    ),
  };
}

export function getPlayerValues(match: Match, label: string): FieldValues {
  const statistics = calculatePlayerStatistics(match).filter(({ player }) => player.label === label);
  const totals = sumRaidFigures(statistics.map(({ figures }) => figures));
  return { ...getFigureValues(totals), player: label, points: getPlayerPoints(totals) };
}
