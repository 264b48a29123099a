import { useState, type ReactNode } from 'react';

import type { Team } from '@/logic/match/team';
import { padSquad, validateSquad, type PlayerDraft } from '@/logic/setup/squadDraft';
import { useServices } from '@/store/ServicesContext';

import { SquadEditor } from './SquadEditor';
import { Screen, ScrollContent } from '../ui/Screen';
import { SubmitButton } from '../ui/SubmitButton';

interface SquadScreenProps {
  title: string;
  team: Team;
  /** Empty for a side that has only auto-named players. */
  squad: PlayerDraft[];
  onChange: (squad: PlayerDraft[]) => void;
  onDone: () => void;
}

/** The step of New Match that edits one side's squad. */
export function SquadScreen({ title, team, squad, onChange, onDone }: SquadScreenProps): ReactNode {
  const { createId } = useServices();
  const [defaultSquad] = useState(() => padSquad([], createId));
  const [isPasting, setIsPasting] = useState(false);
  const visibleSquad = squad.length > 0 ? squad : defaultSquad;
  return (
    <Screen
      title={title}
      footer={
        !isPasting && (
          <SubmitButton label="Done" disabledReason={validateSquad(visibleSquad)} onPress={onDone} />
        )
      }
    >
      <ScrollContent>
        <SquadEditor
          isPasting={isPasting}
          onPastingChange={setIsPasting}
          squad={visibleSquad}
          autoNamePrefix={team}
          onChange={onChange}
        />
      </ScrollContent>
    </Screen>
  );
}
