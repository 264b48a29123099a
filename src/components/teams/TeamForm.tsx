import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import {
  convertToPlayerDraft,
  convertToSavedPlayer,
  padSquad,
  validateSquad,
} from '@/logic/setup/squadDraft';
import { validateUniqueTeamName, type SavedTeam } from '@/logic/teams/savedTeam';
import { normalizeName } from '@/logic/text/names';
import { useStores, useTeamCatalog } from '@/store/StoresContext';

import { SquadEditor } from '../setup/SquadEditor';
import { ConfirmationDialog } from '../ui/Confirmation';
import { DiscardDialog } from '../ui/DiscardDialog';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { Section } from '../ui/Section';
import { SubmitButton } from '../ui/SubmitButton';
import { FieldError } from '../ui/Text';
import { TextField } from '../ui/TextField';

/** Creates a team, or edits `team`. */
export function TeamForm({ team }: { team?: SavedTeam }): ReactNode {
  const { teamStore, services } = useStores();
  const [teamId] = useState(() => team?.id ?? services.createId());
  const [initialSquad] = useState(() =>
    padSquad(team?.players.map(convertToPlayerDraft) ?? [], services.createId),
  );
  const [squad, setSquad] = useState(initialSquad);
  const [typedName, setTypedName] = useState<string | null>(null);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [pasteText, setPasteText] = useState<string | null>(null);
  const leaveGuard = useLeaveGuard(typedName !== null || squad !== initialSquad || Boolean(pasteText));
  const name = typedName ?? team?.name ?? '';
  const nameError = validateUniqueTeamName(
    name,
    useTeamCatalog().teams.filter(({ id }) => id !== teamId),
  );

  function saveTeam(): void {
    teamStore.saveTeams([
      { id: teamId, name: normalizeName(name), players: squad.map(convertToSavedPlayer) },
    ]);
    router.back();
  }

  function deleteTeam(): void {
    router.dismissTo('/teams');
    teamStore.deleteTeam(teamId);
  }

  const disabledReason = nameError
    ? `${name === '' ? 'Enter a' : 'Fix the'} team name to save`
    : validateSquad(squad);
  return (
    <Screen
      title={team ? 'Edit team' : 'New team'}
      trailing={
        team && (
          <IconButton
            icon={Trash}
            label="Delete team"
            variant="raised"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      footer={
        pasteText === null && (
          <SubmitButton
            label="Save team"
            disabledReason={disabledReason}
            onPress={() => leaveGuard.submitForm(saveTeam)}
          />
        )
      }
    >
      <ScrollContent>
        <Section label="Name">
          <TextField
            label="Team name"
            placeholder="Team name"
            autoCapitalize="words"
            returnKeyType="done"
            invalid={typedName !== null && nameError !== undefined}
            value={name}
            onChangeText={setTypedName}
          />
          {typedName !== null && <FieldError message={nameError} />}
        </Section>
        <SquadEditor
          pasteText={pasteText}
          onPasteTextChange={setPasteText}
          squad={squad}
          autoNamePrefix="Player "
          onChange={setSquad}
        />
      </ScrollContent>
      <DiscardDialog leaveGuard={leaveGuard} />
      {isConfirmingDeletion && (
        <ConfirmationDialog
          title="Delete this team?"
          message="Its squad and its page will be removed. Its matches stay in History."
          confirmLabel="Delete"
          destructive
          onConfirm={() => leaveGuard.submitForm(deleteTeam)}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
