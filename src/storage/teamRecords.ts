import type { SavedTeam } from '@/logic/teams/savedTeam';
import type { KeyValueStore } from '@/services/types';

import { getRecordIds, getRecordKey } from './keys';
import { SavedTeamSchema } from './schemas/savedTeam';
import { readValue, writeValue, type UnreadableRecord } from './storedValue';

export interface StoredTeams {
  teams: SavedTeam[];
  unreadableTeams: UnreadableRecord[];
}

export async function readTeams(store: KeyValueStore): Promise<StoredTeams> {
  const teamIds = getRecordIds('team', await store.getAllKeys());
  const entries = await Promise.all(
    teamIds.map(async (id) => ({
      id,
      result: await readValue(store, getRecordKey('team', id), SavedTeamSchema),
    })),
  );
  return {
    teams: entries.flatMap(({ result }) => (result.ok ? result.value : [])),
    unreadableTeams: entries.flatMap(({ id, result }) => (result.ok ? [] : { id, error: result.error })),
  };
}

export function writeTeam(store: KeyValueStore, team: SavedTeam): Promise<void> {
  return writeValue(store, getRecordKey('team', team.id), team);
}
