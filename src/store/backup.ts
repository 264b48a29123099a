import { MAX_MATCH_COUNT } from '@/logic/limits';
import type { MatchRecord } from '@/logic/match/types';
import { assignUniqueNames } from '@/logic/teams/savedTeam';
import { BackupError, replayBackupMatch, serializeBackup, type Backup } from '@/storage/backupFile';
import { processInBatches, type ProgressListener } from '@/storage/batches';

import { getMatchIds } from './MatchStore';
import type { Stores } from './stores';

/** The part of a backup that is not on the device. */
export interface RestorePlan extends Backup {
  existingMatchCount: number;
  /** The names given to added teams whose own name belongs to another saved team. */
  changedTeamNames: string[];
}

/** Includes unsaved changes, so a backup also rescues a match from a full store. */
export async function createBackup(
  { services, matchStore, teamStore }: Stores,
  onProgress: ProgressListener,
): Promise<{ text: string; unreadableCount: number }> {
  const matchIds = [...getMatchIds(matchStore.getSnapshot())];
  const matches: MatchRecord[] = [];
  const readBatch = async (batch: string[]): Promise<void> => {
    for (const result of await Promise.all(batch.map((matchId) => matchStore.readMatch(matchId)))) {
      if (!result.ok) continue;
      const { config, progress, events } = result.value;
      matches.push({ config, progress, events });
    }
  };
  await processInBatches(matchIds, readBatch, onProgress);

  const { teams, unreadableTeams } = teamStore.getSnapshot();
  return {
    text: serializeBackup({ teams, matches }, services.getEpochMs()),
    unreadableCount: matchIds.length - matches.length + unreadableTeams.length,
  };
}

/** The ids of unreadable records count as existing, so that a restore never overwrites them. */
export function planRestore({ matchStore, teamStore }: Stores, backup: Backup): RestorePlan {
  const matchIds = getMatchIds(matchStore.getSnapshot());
  const matches = backup.matches.filter(({ config }) => !matchIds.has(config.id));
  if (matchIds.size + matches.length > MAX_MATCH_COUNT) throw new BackupError('TOO_MANY_MATCHES');

  const { teams: savedTeams, unreadableTeams } = teamStore.getSnapshot();
  const teamIds = new Set([...savedTeams, ...unreadableTeams].map(({ id }) => id));
  const newTeams = backup.teams.filter(({ id }) => !teamIds.has(id));
  const teams = assignUniqueNames(newTeams, savedTeams);
  return {
    teams,
    matches,
    existingMatchCount: backup.matches.length - matches.length,
    changedTeamNames: teams.map(({ name }) => name).filter((name, index) => name !== newTeams[index]?.name),
  };
}

/** Rejects when the store fails. Restoring the same file again adds the remainder. */
export async function restoreBackup(
  stores: Stores,
  plan: RestorePlan,
  onProgress: ProgressListener,
): Promise<void> {
  stores.teamStore.saveTeams(plan.teams);
  await stores.writeQueue.flushJobs();
  if (stores.writeQueue.getSnapshot().hasUnsavedData) {
    throw new Error('hasUnsavedData is true after flushJobs; expected a writable store');
  }
  await processInBatches(
    plan.matches,
    (batch) => stores.matchStore.importMatches(batch.map(replayBackupMatch)),
    onProgress,
  );
}
