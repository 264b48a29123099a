import groupBy from 'lodash/groupBy';

import type { Match, Player } from '../match/types';

import {
  calculateRaidFigures,
  getRaiderPoints,
  getRegularPlaySteps,
  isRaidStep,
  type RaidFigures,
} from './raidFigures';

const SUPER_10_MIN_POINTS = 10;
const HIGH_5_MIN_POINTS = 5;

export interface PlayerStatistics {
  player: Player;
  figures: RaidFigures;
}

/** Returns the players who took part, in squad order. Unused reserves are omitted. */
export function calculatePlayerStatistics(match: Match): PlayerStatistics[] {
  const raids = getRegularPlaySteps(match).filter(isRaidStep);
  const raidsByRaiderId = groupBy(raids, ({ event }) => event.raiderId);
  const raidsByTacklerId = groupBy(raids, ({ event }) => event.tacklerId);
  const substituteIds = match.steps.flatMap(({ event }) =>
    event.type === 'SUBSTITUTION' ? event.incomingId : [],
  );
  return match.config.players
    .filter(({ id, starter }) => starter || substituteIds.includes(id))
    .map((player) => ({
      player,
      figures: calculateRaidFigures(raidsByRaiderId[player.id] ?? [], raidsByTacklerId[player.id] ?? []),
    }));
}

export function hasSuper10(figures: RaidFigures): boolean {
  return getRaiderPoints(figures) >= SUPER_10_MIN_POINTS;
}

export function hasHigh5(figures: RaidFigures): boolean {
  return figures.tacklePoints >= HIGH_5_MIN_POINTS;
}
