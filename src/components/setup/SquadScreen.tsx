import { useState, type ReactNode } from 'react';

import { padSquad, validateSquad } from '@/logic/setup/squadDraft';
import { useServices } from '@/store/ServicesContext';

import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { SubmitButton } from '../ui/SubmitButton';

import { SquadEditor, type SquadEditorProps } from './SquadEditor';

interface SquadScreenProps extends SquadEditorProps {
  title: string;
  onDone: () => void;
}

/** The step of New Match that edits one side's squad. An empty `squad` shows seven auto-named players. */
export function SquadScreen({ title, squad, onDone, ...editorProps }: SquadScreenProps): ReactNode {
  const { createId } = useServices();
  const [defaultSquad] = useState(() => padSquad([], createId));
  const visibleSquad = squad.length > 0 ? squad : defaultSquad;
  return (
    <Screen
      title={title}
      footer={
        editorProps.pasteText === null && (
          <SubmitButton label="Done" disabledReason={validateSquad(visibleSquad)} onPress={onDone} />
        )
      }
    >
      <ScrollContent>
        <SquadEditor squad={visibleSquad} {...editorProps} />
      </ScrollContent>
    </Screen>
  );
}
