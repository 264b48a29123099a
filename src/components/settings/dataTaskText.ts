import compact from 'lodash/compact';

import type { DataTask } from '@/hooks/useDataTasks';
import { MAX_BACKUP_MEGABYTES, MAX_MATCH_COUNT } from '@/logic/limits';
import { formatCount, formatList } from '@/logic/text/format';
import type { BackupErrorCode } from '@/storage/backupFile';
import type { RestorePlan } from '@/store/backup';

const BACKUP_ERROR_MESSAGES: Record<BackupErrorCode, string> = {
  TOO_LARGE: `The backup is over the limit of ${MAX_BACKUP_MEGABYTES} MB.`,
  TOO_MANY_MATCHES: `This backup would take Raidbook past its limit of ${formatCount(MAX_MATCH_COUNT, 'match', 'matches')}.`,
  FOREIGN: 'This file is not a Raidbook backup.',
  TRUNCATED: 'This backup is incomplete. It may have been cut short when it was copied.',
  NEWER_FORMAT: 'A newer version of Raidbook made this backup. Update the app to restore it.',
  CORRUPT: 'This backup is damaged: a match or team in it is not valid.',
};

const FAILURE_TEXT: Record<DataTask, { title: string; message: string }> = {
  BACK_UP: { title: 'Could not back up', message: 'Check that your phone has free space, then try again.' },
  CHECK_BACKUP: { title: 'Could not restore', message: 'The file could not be opened. Nothing was changed.' },
  RESTORE: {
    title: 'Restore stopped',
    message: 'Not everything could be saved. Free some space, then restore the same file to add the rest.',
  },
  DELETE_ALL: { title: 'Could not delete', message: 'Some data is still on this phone. Please try again.' },
};

export function describeFailure(
  task: DataTask,
  code: BackupErrorCode | null,
): { title: string; message: string } {
  const { title, message } = FAILURE_TEXT[task];
  return { title, message: code ? `${BACKUP_ERROR_MESSAGES[code]} Nothing was changed.` : message };
}

export function describeAdditions({ matches, teams }: RestorePlan): string {
  return `${formatCount(matches.length, 'match', 'matches')} and ${formatCount(teams.length, 'team')}`;
}

export function describeRestorePlan(plan: RestorePlan): string {
  const { existingMatchCount, changedTeamNames } = plan;
  return compact([
    `This adds ${describeAdditions(plan)}.`,
    existingMatchCount > 0 &&
      `It skips ${formatCount(existingMatchCount, 'match', 'matches')} that you already have.`,
    changedTeamNames.length > 0 &&
      `To keep team names apart, it uses ${formatList(changedTeamNames.map((name) => `“${name}”`))}.`,
    'Nothing on this phone is replaced.',
  ]).join(' ');
}
