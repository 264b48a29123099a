import { useRef, useState } from 'react';

import { getBackupBaseName } from '@/logic/export/fileNames';
import { BackupError, readBackupFile, type BackupErrorCode } from '@/storage/backupFile';
import { createBackup, planRestore, restoreBackup, type RestorePlan } from '@/store/backup';
import { useServices } from '@/store/ServicesContext';
import { deleteAllData } from '@/store/stores';
import { useStores } from '@/store/StoresContext';

export type DataTask = 'BACK_UP' | 'CHECK_BACKUP' | 'RESTORE' | 'DELETE_ALL';

export type DataTaskState =
  | { type: 'RUNNING'; task: DataTask; fraction: number }
  | { type: 'FAILED'; task: DataTask; backupErrorCode: BackupErrorCode | null }
  | { type: 'BACKUP_INCOMPLETE'; unreadableCount: number }
  | { type: 'CONFIRM_RESTORE' | 'RESTORED'; plan: RestorePlan }
  | { type: 'CONFIRM_DELETE' | 'DELETED' };

export interface DataTasks {
  /** Null while idle. */
  state: DataTaskState | null;
  backUpData: () => void;
  pickBackup: () => void;
  confirmRestore: (plan: RestorePlan) => void;
  requestDeletion: () => void;
  confirmDeletion: () => void;
  closeDialog: () => void;
}

/** Runs one backup, restore or deletion at a time. */
export function useDataTasks(): DataTasks {
  const stores = useStores();
  const { fileService, reminderScheduler, getEpochMs } = useServices();
  const [state, setState] = useState<DataTaskState | null>(null);
  const isRunning = useRef(false);

  function runTask(
    task: DataTask,
    execute: (reportProgress: (fraction: number) => void) => Promise<DataTaskState | null>,
  ): void {
    if (isRunning.current) return;
    isRunning.current = true;
    execute((fraction) => setState({ type: 'RUNNING', task, fraction }))
      .then(setState, (error: unknown) =>
        setState({ type: 'FAILED', task, backupErrorCode: error instanceof BackupError ? error.code : null }),
      )
      .finally(() => (isRunning.current = false));
  }

  return {
    state,
    backUpData: () =>
      runTask('BACK_UP', async (reportProgress) => {
        reportProgress(0);
        const { text, unreadableCount } = await createBackup(stores, reportProgress);
        await fileService.shareTextFile(getBackupBaseName(getEpochMs()), 'json', text);
        return unreadableCount > 0 ? { type: 'BACKUP_INCOMPLETE', unreadableCount } : null;
      }),
    pickBackup: () =>
      runTask('CHECK_BACKUP', async (reportProgress) => {
        const file = await fileService.pickFile();
        if (!file) return null;
        reportProgress(0);
        return {
          type: 'CONFIRM_RESTORE',
          plan: planRestore(stores, await readBackupFile(file, reportProgress)),
        };
      }),
    confirmRestore: (plan) =>
      runTask('RESTORE', async (reportProgress) => {
        reportProgress(0);
        await restoreBackup(stores, plan, reportProgress);
        return { type: 'RESTORED', plan };
      }),
    requestDeletion: () => setState({ type: 'CONFIRM_DELETE' }),
    confirmDeletion: () =>
      runTask('DELETE_ALL', async (reportProgress) => {
        reportProgress(0);
        await reminderScheduler.cancelReminder();
        await deleteAllData(stores, reportProgress);
        return { type: 'DELETED' };
      }),
    closeDialog: () => {
      if (!isRunning.current) setState(null);
    },
  };
}
