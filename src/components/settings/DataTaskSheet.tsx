import type { ReactNode } from 'react';

import type { DataTasks, DataTaskState } from '@/hooks/useDataTasks';
import { formatCount } from '@/logic/text/format';

import { Button } from '../ui/Button';
import { ConfirmationSheet } from '../ui/Confirmation';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { Paragraph } from '../ui/Text';

import { describeAdditions, describeFailure, describeRestorePlan } from './dataTaskText';

function MessageSheet({
  title,
  message,
  onClose,
}: {
  title: string;
  message: string;
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet title={title} hasCancelButton onClose={onClose} footer={<Button label="OK" onPress={onClose} />}>
      <Paragraph role="alert">{message}</Paragraph>
    </Sheet>
  );
}

export function DataTaskSheet({ state, tasks }: { state: DataTaskState; tasks: DataTasks }): ReactNode {
  const onClose = tasks.closeDialog;
  switch (state.type) {
    case 'RUNNING': {
      const title = state.task === 'RESTORE' ? 'Restoring' : 'Deleting';
      return (
        <Sheet title={title} hasCancelButton onClose={onClose}>
          <ProgressBar label={title} fraction={state.fraction} />
        </Sheet>
      );
    }
    case 'FAILED':
      return <MessageSheet {...describeFailure(state.task, state.backupErrorCode)} onClose={onClose} />;
    case 'BACKUP_INCOMPLETE':
      return (
        <MessageSheet
          title="Backup made"
          message={`It leaves out ${formatCount(state.unreadableCount, 'unreadable record')}. Everything else is in it.`}
          onClose={onClose}
        />
      );
    case 'CONFIRM_RESTORE':
      return state.plan.matches.length + state.plan.teams.length === 0 ? (
        <MessageSheet
          title="Nothing to add"
          message="Every match and team in this backup is already on this phone."
          onClose={onClose}
        />
      ) : (
        <ConfirmationSheet
          title="Restore backup?"
          message={describeRestorePlan(state.plan)}
          confirmLabel="Restore"
          onConfirm={() => tasks.confirmRestore(state.plan)}
          onCancel={onClose}
        />
      );
    case 'RESTORED':
      return (
        <MessageSheet
          title="Backup restored"
          message={`Added ${describeAdditions(state.plan)}.`}
          onClose={onClose}
        />
      );
    case 'CONFIRM_DELETE':
      return (
        <ConfirmationSheet
          title="Delete all data?"
          message="Every match, team and setting will be removed from this phone for good. Back up first if you may want them again."
          confirmLabel="Delete all"
          destructive
          onConfirm={tasks.confirmDeletion}
          onCancel={onClose}
        />
      );
    case 'DELETED':
      return (
        <MessageSheet
          title="All data deleted"
          message="Raidbook is as it was when you installed it."
          onClose={onClose}
        />
      );
  }
}
