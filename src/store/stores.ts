import { createMatch } from '@/logic/match/replay';
import { resolveMatchSetup, type MatchSetup } from '@/logic/setup/matchSetup';
import type { ProgressListener } from '@/storage/batches';
import { removeAllData } from '@/storage/removeAllData';
import { WriteQueue } from '@/storage/WriteQueue';

import { MatchStore, type StoreServices } from './MatchStore';
import { SettingsStore } from './SettingsStore';
import { TeamStore } from './TeamStore';

export interface Stores {
  services: StoreServices;
  writeQueue: WriteQueue;
  matchStore: MatchStore;
  teamStore: TeamStore;
  settingsStore: SettingsStore;
}

export function createStores(services: StoreServices): Stores {
  const writeQueue = new WriteQueue();
  return {
    services,
    writeQueue,
    matchStore: new MatchStore(services, writeQueue),
    teamStore: new TeamStore(services.keyValueStore, writeQueue),
    settingsStore: new SettingsStore(services.keyValueStore, writeQueue),
  };
}

/** Replaces everything in memory with the stored data. */
export async function loadStores({ settingsStore, matchStore, teamStore }: Stores): Promise<void> {
  await Promise.all([settingsStore.loadSettings(), matchStore.loadCatalog(), teamStore.loadTeams()]);
}

/** Creates a match from a valid setup, saves its teams and options, and returns the match id. */
export function startMatch(
  { services, matchStore, teamStore, settingsStore }: Stores,
  setup: MatchSetup,
): string {
  const context = { epochMs: services.getEpochMs(), createId: services.createId };
  const { config, teams } = resolveMatchSetup(setup, teamStore.getSnapshot().teams, context);
  // Teams are written first, so that a stored match never refers to a team that a kill left unsaved.
  teamStore.saveTeams([teams.A, teams.B]);
  matchStore.saveMatch(createMatch(config));
  settingsStore.updateSettings({ lastMatchOptions: setup.options });
  return config.id;
}

/** Rejects when the store fails. Memory then shows what is still stored. */
export async function deleteAllData(stores: Stores, onProgress: ProgressListener): Promise<void> {
  const { services, writeQueue } = stores;
  writeQueue.discardAllJobs();
  await writeQueue.runExclusively(async () => {
    try {
      await removeAllData(services.keyValueStore, onProgress);
    } finally {
      await loadStores(stores);
      // A job enqueued during the removal holds deleted data.
      writeQueue.discardAllJobs();
    }
  });
}
