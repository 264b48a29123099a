import { useCallback, useMemo } from 'react';

import type { MatchOverview } from '@/logic/match/overview';
import type { PlayerStatistics } from '@/logic/statistics/playerStatistics';
import { calculatePlayerSeasons, type PlayerSeason } from '@/logic/teams/playerSeason';
import type { SavedTeam } from '@/logic/teams/savedTeam';
import { groupResultsByTeamId, type TeamResult } from '@/logic/teams/teamRecord';
import type { ReadResult } from '@/storage/storedValue';
import { useMatchCatalog, useStores } from '@/store/StoresContext';

import { useAsyncResult, type AsyncResult } from './useAsyncResult';

/** A match that changes gets a new overview object, so an entry is never stale. */
const statisticsCache = new WeakMap<MatchOverview, ReadResult<PlayerStatistics[]>>();

/** Returns a team's finished matches, newest first. */
export function useTeamResults(teamId: string): TeamResult[] {
  const overviews = useMatchCatalog('overviews');
  return useMemo(() => groupResultsByTeamId(overviews)[teamId] ?? [], [overviews, teamId]);
}

export function usePlayerSeasons(
  team: SavedTeam,
): AsyncResult<{ seasons: PlayerSeason[]; unreadableCount: number }> {
  const { matchStore } = useStores();
  const results = useTeamResults(team.id);

  const loadSeasons = useCallback(async () => {
    const statisticsByMatchId = new Map<string, PlayerStatistics[]>();
    await Promise.all(
      results.map(async ({ overview }) => {
        const statistics =
          statisticsCache.get(overview) ?? (await matchStore.readPlayerStatistics(overview.id));
        statisticsCache.set(overview, statistics);
        if (statistics.ok) statisticsByMatchId.set(overview.id, statistics.value);
      }),
    );
    return {
      seasons: calculatePlayerSeasons(team, results, statisticsByMatchId),
      unreadableCount: results.length - statisticsByMatchId.size,
    };
  }, [matchStore, team, results]);

  return useAsyncResult(loadSeasons);
}
