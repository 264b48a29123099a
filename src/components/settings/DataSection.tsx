import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';

import { useDataTasks, type DataTask } from '@/hooks/useDataTasks';
import { useDataStatus } from '@/store/StoresContext';

import { ListCard } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

import { DataTaskSheet } from './DataTaskSheet';

/** These show progress in their row, because iOS cannot present a dialog together with a system sheet. */
const INLINE_TASKS: DataTask[] = ['BACK_UP', 'CHECK_BACKUP'];

export function DataSection(): ReactNode {
  const tasks = useDataTasks();
  const { state } = tasks;
  const runningState = state?.type === 'RUNNING' ? state : null;
  const disabledReason = useDataStatus() === 'READY' ? undefined : 'Your data has not been read yet';
  const fileRowProps = {
    showChevron: true,
    disabledReason,
    disabled: runningState !== null,
  };

  function renderProgress(task: DataTask): ReactNode {
    return (
      runningState?.task === task && (
        <Text role="progressbar" variant="number">{`${Math.round(runningState.fraction * 100)}%`}</Text>
      )
    );
  }

  return (
    <Section label="Your data">
      <ListCard>
        <ListRow {...fileRowProps} label="Back up to a file" icon={Upload} onPress={tasks.backUpData}>
          {renderProgress('BACK_UP')}
        </ListRow>
        <ListRow {...fileRowProps} label="Restore from a file" icon={Download} onPress={tasks.pickBackup}>
          {renderProgress('CHECK_BACKUP')}
        </ListRow>
        <ListRow
          label="Delete all data"
          icon={Trash}
          destructive
          disabled={runningState !== null}
          onPress={tasks.requestDeletion}
        />
      </ListCard>
      {state && !(runningState && INLINE_TASKS.includes(runningState.task)) && (
        <Dialog onClose={tasks.closeDialog}>
          <DataTaskSheet state={state} tasks={tasks} />
        </Dialog>
      )}
    </Section>
  );
}
