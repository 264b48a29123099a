import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { getMatchHref } from '@/hooks/routes';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { MAX_MATCH_COUNT } from '@/logic/limits';
import { mapTeams, TEAMS, type PerTeam, type Team } from '@/logic/match/team';
import type { MatchOptions } from '@/logic/setup/matchOptions';
import {
  createBlankSetup,
  createRematchSetup,
  getSetupSquad,
  validateMatchSetup,
  type MatchSetup,
} from '@/logic/setup/matchSetup';
import { formatCount } from '@/logic/text/format';
import { normalizeName } from '@/logic/text/names';
import { getMatchIds } from '@/store/MatchStore';
import { startMatch, type Stores } from '@/store/stores';
import { useStores, useTeamCatalog } from '@/store/StoresContext';

import { DiscardDialog } from '../ui/DiscardDialog';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SubmitButton } from '../ui/SubmitButton';

import { FormatSection, LeagueRulesSection } from './OptionSections';
import { SquadScreen } from './SquadScreen';
import { TeamsSection } from './TeamsSection';

const MATCH_LIMIT_MESSAGE = `Raidbook holds up to ${formatCount(MAX_MATCH_COUNT, 'match', 'matches')}. Back up, then delete some to start`;

function createInitialSetup(
  { services, matchStore, teamStore, settingsStore }: Stores,
  rematchId?: string,
): MatchSetup {
  const previousMatch = rematchId === undefined ? undefined : matchStore.findLoadedMatch(rematchId);
  return previousMatch
    ? createRematchSetup(previousMatch.config, teamStore.getSnapshot().teams, services.createId)
    : createBlankSetup(settingsStore.getSnapshot().settings.lastMatchOptions);
}

export function NewMatchForm({ rematchId }: { rematchId?: string }): ReactNode {
  const stores = useStores();
  const { teams } = useTeamCatalog();
  const [initialSetup] = useState(() => createInitialSetup(stores, rematchId));
  const [isAtMatchLimit] = useState(
    () => getMatchIds(stores.matchStore.getSnapshot()).size >= MAX_MATCH_COUNT,
  );
  const [setup, setSetup] = useState(initialSetup);
  const [squadTeam, setSquadTeam] = useState<Team | null>(null);
  const [pasteTexts, setPasteTexts] = useState<PerTeam<string | null>>({ A: null, B: null });
  const hasTypedText = TEAMS.some(
    (team) =>
      setup.teamNames[team] !== initialSetup.teamNames[team] ||
      setup.editedSquads[team] !== initialSetup.editedSquads[team] ||
      Boolean(pasteTexts[team]),
  );
  const leaveGuard = useLeaveGuard(hasTypedText, squadTeam ? () => setSquadTeam(null) : undefined);
  const errors = validateMatchSetup(setup, teams);
  const displayNames = mapTeams((team) => normalizeName(setup.teamNames[team]) || `Team ${team}`);

  function updateOptions(changes: Partial<MatchOptions>): void {
    setSetup({ ...setup, options: { ...setup.options, ...changes } });
  }

  function submitSetup(): void {
    leaveGuard.submitForm(() => router.replace(getMatchHref(startMatch(stores, setup), 'live')));
  }

  if (squadTeam) {
    return (
      <SquadScreen
        title={displayNames[squadTeam]}
        autoNamePrefix={squadTeam}
        pasteText={pasteTexts[squadTeam]}
        onPasteTextChange={(text) => setPasteTexts({ ...pasteTexts, [squadTeam]: text })}
        squad={getSetupSquad(setup, squadTeam, teams)}
        onChange={(squad) =>
          setSetup({ ...setup, editedSquads: { ...setup.editedSquads, [squadTeam]: squad } })
        }
        onDone={() => setSquadTeam(null)}
      />
    );
  }
  return (
    <Screen
      title="New match"
      footer={
        <SubmitButton
          label="Start"
          disabledReason={isAtMatchLimit ? MATCH_LIMIT_MESSAGE : errors.summary}
          onPress={submitSetup}
        />
      }
    >
      <ScrollContent>
        <TeamsSection
          setup={setup}
          errors={errors}
          onNameChange={(team, name) =>
            setSetup({ ...setup, teamNames: { ...setup.teamNames, [team]: name } })
          }
          onEditSquad={setSquadTeam}
        />
        <FormatSection options={setup.options} onChange={updateOptions} />
        <Section label="First raid">
          <SegmentedControl
            label="First raid"
            options={TEAMS.map((team) => ({ value: team, label: displayNames[team] }))}
            value={setup.firstRaider}
            onChange={(firstRaider) => setSetup({ ...setup, firstRaider })}
          />
        </Section>
        <LeagueRulesSection options={setup.options} onChange={updateOptions} />
      </ScrollContent>
      <DiscardDialog leaveGuard={leaveGuard} />
    </Screen>
  );
}
