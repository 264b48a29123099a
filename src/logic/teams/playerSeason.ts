import sortBy from 'lodash/sortBy';

import type { PlayerStatistics } from '../statistics/playerStatistics';
import { getPlayerPoints, sumRaidFigures, type RaidFigures } from '../statistics/raidFigures';

import { getSavedPlayerLabel, type SavedTeam } from './savedTeam';
import type { TeamResult } from './teamRecord';

export interface PlayerAppearance {
  result: TeamResult;
  figures: RaidFigures;
}

export interface PlayerSeason {
  playerId: string;
  label: string;
  jersey: number | null;
  isInSquad: boolean;
  appearances: PlayerAppearance[];
  totals: RaidFigures;
}

/**
 * Returns current and former players, most points first. Auto-named players are omitted. `results` is sorted
 * newest first, so a former player keeps the most recent name.
 */
export function calculatePlayerSeasons(
  team: SavedTeam,
  results: TeamResult[],
  statisticsByMatchId: ReadonlyMap<string, PlayerStatistics[]>,
): PlayerSeason[] {
  const seasonsByPlayerId = new Map<string, Omit<PlayerSeason, 'totals'>>();
  for (const player of team.players) {
    const label = getSavedPlayerLabel(player);
    if (label === null) continue;
    const { id: playerId, jersey } = player;
    seasonsByPlayerId.set(playerId, { playerId, label, jersey, isInSquad: true, appearances: [] });
  }

  for (const result of results) {
    for (const { player, figures } of statisticsByMatchId.get(result.overview.id) ?? []) {
      const { savedPlayerId: playerId, label, jersey } = player;
      if (player.team !== result.side || playerId === null) continue;
      const season = seasonsByPlayerId.get(playerId) ?? {
        playerId,
        label,
        jersey,
        isInSquad: false,
        appearances: [],
      };
      season.appearances.push({ result, figures });
      seasonsByPlayerId.set(playerId, season);
    }
  }

  const seasons = [...seasonsByPlayerId.values()].map((season) => ({
    ...season,
    totals: sumRaidFigures(season.appearances.map(({ figures }) => figures)),
  }));
  return sortBy(seasons, ({ totals }) => -getPlayerPoints(totals));
}
