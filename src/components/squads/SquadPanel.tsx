import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pause from 'lucide-react-native/icons/pause';
import { useState, type ReactNode } from 'react';

import { useMatchCommands } from '@/hooks/useMatchCommands';
import { isClockRunning } from '@/logic/match/clock';
import type { SubstitutionAction } from '@/logic/match/events';
import { getPlayerRole } from '@/logic/match/side';
import type { Player } from '@/logic/match/types';
import { useMatch } from '@/store/MatchContext';

import { ActionButton } from '../match/ActionButton';
import { Button } from '../ui/Button';
import { FooterHint } from '../ui/FooterHint';
import { Pill } from '../ui/Pill';
import { SheetScreen } from '../ui/SheetScreen';

import { SquadLists } from './SquadLists';

interface Selection {
  outgoing: Player | null;
  incoming: Player | null;
}

const NO_SELECTION: Selection = { outgoing: null, incoming: null };

function SubstitutionButton({ outgoing, incoming, onDone }: Selection & { onDone: () => void }): ReactNode {
  const match = useMatch();
  const { dispatchCommand } = useMatchCommands();
  if (match.config.players.every(({ starter }) => starter)) {
    return <FooterHint text="Neither team has reserves" />;
  }
  if (isClockRunning(match)) {
    return (
      <Button
        label="Pause to substitute"
        icon={Pause}
        variant="secondary"
        onPress={() => dispatchCommand({ type: 'PAUSE_CLOCK' })}
      />
    );
  }
  if (!outgoing || !incoming) {
    return <FooterHint text="To substitute, pick a player and a reserve of the same team" />;
  }

  const action: SubstitutionAction = {
    type: 'SUBSTITUTION',
    team: outgoing.team,
    outgoingId: outgoing.id,
    incomingId: incoming.id,
  };
  return (
    <ActionButton
      action={action}
      icon={ArrowLeftRight}
      onPress={() => {
        if (dispatchCommand(action)) onDone();
      }}
    />
  );
}

export function SquadPanel(): ReactNode {
  const match = useMatch();
  const [selection, setSelection] = useState(NO_SELECTION);

  function togglePlayer(player: Player): void {
    const field =
      getPlayerRole(match.state.sides[player.team], player.id) === 'RESERVE' ? 'incoming' : 'outgoing';
    const isSameTeam = (selection.outgoing ?? selection.incoming)?.team === player.team;
    setSelection({
      ...(isSameTeam ? selection : NO_SELECTION),
      [field]: selection[field] === player ? null : player,
    });
  }

  return (
    <SheetScreen
      title="Squads"
      trailing={<Pill label={isClockRunning(match) ? 'Clock running' : 'Clock paused'} />}
      footer={<SubstitutionButton {...selection} onDone={() => setSelection(NO_SELECTION)} />}
    >
      <SquadLists
        selectedPlayers={[selection.outgoing, selection.incoming]}
        disabled={isClockRunning(match)}
        onSelect={togglePlayer}
      />
    </SheetScreen>
  );
}
