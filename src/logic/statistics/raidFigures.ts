import sumBy from 'lodash/sumBy';

import type { EventMetadata, RaidAction, RaidOutcome } from '../match/events';
import { getOpponent } from '../match/team';
import type { Match, RaidRuling, ReplayStep } from '../match/types';

const SUPER_RAID_MIN_POINTS = 3;

export interface RaidStep extends ReplayStep {
  event: RaidAction & EventMetadata;
  ruling: RaidRuling;
}

/** The figures that a team and a player have in common. */
export interface RaidFigures {
  raidCount: number;
  successfulRaidCount: number;
  failedRaidCount: number;
  /** Touch points; excludes bonus points. */
  raidPoints: number;
  bonusPoints: number;
  tacklePoints: number;
  superRaidCount: number;
  superTackleCount: number;
  doOrDieRaidCount: number;
  doOrDieSuccessCount: number;
}

export function isRaidStep(step: ReplayStep): step is RaidStep {
  return step.ruling !== null;
}

/** Returns the steps that count in statistics: all but the tie-break. */
export function getRegularPlaySteps(match: Match): ReplayStep[] {
  return match.steps.filter(({ before }) => !before.tieBreak);
}

export function isSuperRaid({ event, ruling }: RaidStep): boolean {
  return ruling.touchedIds.length + (event.bonus ? 1 : 0) >= SUPER_RAID_MIN_POINTS;
}

function countOutcomes(raids: RaidStep[], outcome: RaidOutcome): number {
  return raids.filter(({ ruling }) => ruling.outcome === outcome).length;
}

export function calculateRaidFigures(ownRaids: RaidStep[], defendedRaids: RaidStep[]): RaidFigures {
  const tackles = defendedRaids.filter(({ ruling }) => ruling.outcome === 'FAIL' && !ruling.raiderSelfOut);
  const doOrDieRaids = ownRaids.filter(({ ruling }) => ruling.doOrDie);
  return {
    raidCount: ownRaids.length,
    successfulRaidCount: countOutcomes(ownRaids, 'SUCCESS'),
    failedRaidCount: countOutcomes(ownRaids, 'FAIL'),
    raidPoints: sumBy(ownRaids, ({ ruling }) => ruling.touchedIds.length),
    bonusPoints: ownRaids.filter(({ event }) => event.bonus).length,
    tacklePoints: sumBy(tackles, ({ event, points }) => points[getOpponent(event.team)]),
    superRaidCount: ownRaids.filter(isSuperRaid).length,
    superTackleCount: tackles.filter(({ ruling }) => ruling.superTackle).length,
    doOrDieRaidCount: doOrDieRaids.length,
    doOrDieSuccessCount: countOutcomes(doOrDieRaids, 'SUCCESS'),
  };
}

export function sumRaidFigures(figureList: RaidFigures[]): RaidFigures {
  const totals = calculateRaidFigures([], []);
  for (const key of Object.keys(totals) as (keyof RaidFigures)[]) totals[key] = sumBy(figureList, key);
  return totals;
}

/** Returns a percentage that excludes empty raids, or null when every raid was empty. */
export function getRaidSuccessRate({ successfulRaidCount, failedRaidCount }: RaidFigures): number | null {
  const decidedRaidCount = successfulRaidCount + failedRaidCount;
  return decidedRaidCount === 0 ? null : (successfulRaidCount * 100) / decidedRaidCount;
}

export function getRaiderPoints({ raidPoints, bonusPoints }: RaidFigures): number {
  return raidPoints + bonusPoints;
}

export function getPlayerPoints(figures: RaidFigures): number {
  return getRaiderPoints(figures) + figures.tacklePoints;
}
