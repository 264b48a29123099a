import sumBy from 'lodash/sumBy';

import type { Team } from '../match/team';
import type { Match, ReplayStep } from '../match/types';

import { calculateRaidFigures, getRegularPlaySteps, isRaidStep, type RaidFigures } from './raidFigures';

export interface TeamStatistics extends RaidFigures {
  lonaCount: number;
  /** Self-outs, technical points and score corrections. */
  extraPoints: number;
  /** Opponents put out. */
  outCount: number;
  timeoutCount: number;
}

function getExtraPoints(step: ReplayStep, team: Team): number {
  const lonaTechnicalPoints = sumBy(step.lonas, (lona) => (lona.team === team ? lona.technicalPoints : 0));
  if (!isRaidStep(step)) return lonaTechnicalPoints + step.points[team];
  if (step.event.team === team) return lonaTechnicalPoints + step.event.selfOutIds.length;
  return lonaTechnicalPoints + (step.ruling.raiderSelfOut ? step.points[team] : 0);
}

export function countTimeouts({ steps }: Match, team: Team): number {
  return steps.filter(({ event }) => event.type === 'TIMEOUT' && event.team === team).length;
}

export function calculateTeamStatistics(match: Match, team: Team): TeamStatistics {
  const steps = getRegularPlaySteps(match);
  const raids = steps.filter(isRaidStep);
  const ownRaids = raids.filter(({ event }) => event.team === team);
  const defendedRaids = raids.filter(({ event }) => event.team !== team);
  const raiderOutCount = defendedRaids.filter(({ ruling }) => ruling.outcome === 'FAIL').length;
  return {
    ...calculateRaidFigures(ownRaids, defendedRaids),
    lonaCount: match.state.sides[team].lonaCount,
    extraPoints: sumBy(steps, (step) => getExtraPoints(step, team)),
    outCount: raiderOutCount + sumBy(ownRaids, ({ event }) => event.defendersOut.length),
    timeoutCount: countTimeouts(match, team),
  };
}
