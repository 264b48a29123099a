import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import { Fragment, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';

import { STARTER_COUNT } from '@/logic/match/constants';
import { getOpponent, TEAMS, type Team } from '@/logic/match/team';
import { getSetupSquad, type MatchSetup, type SetupErrors } from '@/logic/setup/matchSetup';
import { findTeamByName } from '@/logic/teams/savedTeam';
import { formatCount } from '@/logic/text/format';
import { useTeamCatalog } from '@/store/StoresContext';

import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { TeamStripe } from '../ui/TeamStripe';
import { Caption, FieldError } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

import { TeamSuggestions } from './TeamSuggestions';

interface TeamsSectionProps {
  setup: MatchSetup;
  errors: SetupErrors;
  onNameChange: (team: Team, name: string) => void;
  onEditSquad: (team: Team) => void;
}

export function TeamsSection({ setup, errors, onNameChange, onEditSquad }: TeamsSectionProps): ReactNode {
  const { teams } = useTeamCatalog();
  const { teamNames, editedSquads } = setup;
  const teamBInput = useRef<TextInput>(null);
  const [focusedTeam, setFocusedTeam] = useState<Team | null>(null);
  const [wasEdited, setWasEdited] = useState({ A: false, B: false });

  const isTypingNewName = focusedTeam !== null && !findTeamByName(teams, teamNames[focusedTeam]);
  const suggestionTeam = isTypingNewName ? focusedTeam : TEAMS.find((team) => teamNames[team] === '');

  function changeName(team: Team, name: string): void {
    setWasEdited({ ...wasEdited, [team]: true });
    onNameChange(team, name);
  }

  function renderSquadButton(team: Team): ReactNode {
    const playerCount = formatCount(getSetupSquad(setup, team, teams).length || STARTER_COUNT, 'player');
    return (
      <Touchable
        aria-label={`Team ${team} squad, ${playerCount}`}
        onPress={() => onEditSquad(team)}
        style={styles.squadButton}
      >
        <Icon icon={Users} color="textSecondary" size={16} />
        <Caption maxFontSizeMultiplier={1}>{playerCount}</Caption>
        <Icon icon={ChevronRight} color="textSecondary" size={16} />
      </Touchable>
    );
  }

  return (
    <Section label="Teams">
      {TEAMS.map((team) => {
        const nameError = wasEdited[team] || teamNames[team] !== '' ? errors.teamNames[team] : undefined;
        return (
          <Fragment key={team}>
            <TextField
              ref={team === 'B' ? teamBInput : undefined}
              label={`Team ${team} name`}
              placeholder={`Team ${team} name`}
              autoCapitalize="words"
              returnKeyType={team === 'A' ? 'next' : 'done'}
              submitBehavior={team === 'A' ? 'submit' : 'blurAndSubmit'}
              onSubmitEditing={team === 'A' ? () => teamBInput.current?.focus() : undefined}
              onFocus={() => setFocusedTeam(team)}
              invalid={nameError !== undefined}
              value={teamNames[team]}
              onChangeText={(name) => changeName(team, name)}
              leading={<TeamStripe team={team} />}
              trailing={renderSquadButton(team)}
            />
            <FieldError message={nameError ?? errors.squads[team]} />
          </Fragment>
        );
      })}
      {suggestionTeam && !editedSquads[suggestionTeam] && (
        <TeamSuggestions
          query={teamNames[suggestionTeam]}
          opponentId={findTeamByName(teams, teamNames[getOpponent(suggestionTeam)])?.id}
          onSelect={(name) => {
            Keyboard.dismiss();
            changeName(suggestionTeam, name);
          }}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  squadButton: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: 4 },
});
