import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { SheetParams } from '@/hooks/routes';
import { useClockControl } from '@/hooks/useClockControl';
import { useMatchCommands } from '@/hooks/useMatchCommands';
import { EMPTY_RAID_DRAFT, getInitialRaiderId } from '@/logic/match/raidDraft';
import { validateRaidAvailability } from '@/logic/match/validateRaid';
import { formatTeamName } from '@/logic/text/matchText';
import { useMatch } from '@/store/MatchContext';

import { CloseScreen } from '../shell/CloseScreen';
import { Button } from '../ui/Button';

import { RaidClock } from './RaidClock';
import { RaidForm } from './RaidForm';

export function EventEntry(): ReactNode {
  const { config, state } = useMatch();
  const { playerId } = useLocalSearchParams<SheetParams>();
  const { submitCommand } = useMatchCommands();
  const clockControl = useClockControl();
  const [raiderId, setRaiderId] = useState(() => getInitialRaiderId(state, playerId));
  const [draft, setDraft] = useState(EMPTY_RAID_DRAFT);
  if (validateRaidAvailability(state)) return <CloseScreen />;

  const canStartClock = clockControl?.label === 'Start' && !clockControl.disabled;
  return (
    <RaidForm
      title={`${formatTeamName(config, state.raidingTeam)} raid`}
      trailing={
        <>
          {canStartClock && (
            <Button label="Start clock" variant="secondary" size="small" onPress={clockControl.onPress} />
          )}
          <RaidClock />
        </>
      }
      state={state}
      raiderId={raiderId}
      draft={draft}
      onRaiderChange={setRaiderId}
      onDraftChange={setDraft}
      confirmLabel="Confirm"
      onConfirm={submitCommand}
    />
  );
}
