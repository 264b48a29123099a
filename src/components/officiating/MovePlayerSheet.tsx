import { useState, type ReactNode } from 'react';

import { getPlayerRole } from '@/logic/match/side';
import type { Player } from '@/logic/match/types';
import { isolateName } from '@/logic/text/format';
import { useMatch } from '@/store/MatchContext';

import { ActionButton } from '../match/ActionButton';
import { SquadLists } from '../squads/SquadLists';
import { FooterHint } from '../ui/FooterHint';
import { SheetScreen } from '../ui/SheetScreen';

function MoveButton({ player }: { player: Player }): ReactNode {
  const isOut = getPlayerRole(useMatch().state.sides[player.team], player.id) === 'OUT';
  return (
    <ActionButton
      label={`Move ${isolateName(player.label)} to the ${isOut ? 'court' : 'out queue'}`}
      action={{
        type: 'COURT_CORRECTION',
        team: player.team,
        playerId: player.id,
        role: isOut ? 'COURT' : 'OUT',
      }}
    />
  );
}

export function MovePlayerSheet(): ReactNode {
  const [player, setPlayer] = useState<Player | null>(null);
  return (
    <SheetScreen
      title="Move a player"
      footer={
        player ? (
          <MoveButton player={player} />
        ) : (
          <FooterHint text="Pick the player. The score does not change" />
        )
      }
    >
      <SquadLists roles={['COURT', 'OUT']} selectedPlayers={[player]} onSelect={setPlayer} />
    </SheetScreen>
  );
}
