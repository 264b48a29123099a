import { useState, type ReactNode } from 'react';

import type { CardColor } from '@/logic/match/events';
import type { Player } from '@/logic/match/types';

import { ActionButton } from '../match/ActionButton';
import { SquadLists } from '../squads/SquadLists';
import { Column } from '../ui/Flex';
import { FooterHint } from '../ui/FooterHint';
import { SegmentedControl, type SegmentOption } from '../ui/SegmentedControl';
import { SheetScreen } from '../ui/SheetScreen';
import { SwitchRow } from '../ui/Switch';

const COLOR_OPTIONS: SegmentOption<CardColor>[] = [
  { value: 'GREEN', label: 'Green', caption: 'Warning' },
  { value: 'YELLOW', label: 'Yellow', caption: '2 minutes' },
  { value: 'RED', label: 'Red', caption: 'Sent off' },
];

export function CardSheet(): ReactNode {
  const [color, setColor] = useState<CardColor>('GREEN');
  const [player, setPlayer] = useState<Player | null>(null);
  const [isPointSwitchOn, setIsPointSwitchOn] = useState(true);
  const technicalPoint = color !== 'GREEN' && isPointSwitchOn;
  const footer = player ? (
    <ActionButton action={{ type: 'CARD', team: player.team, playerId: player.id, color, technicalPoint }} />
  ) : (
    <FooterHint text="Pick the player" />
  );
  return (
    <SheetScreen title="Show a card" footer={footer}>
      <Column>
        <SegmentedControl label="Card colour" options={COLOR_OPTIONS} value={color} onChange={setColor} />
        <SwitchRow
          label="Technical point to the opponents"
          disabledReason={color === 'GREEN' ? 'Only with a yellow or red card' : undefined}
          value={technicalPoint}
          onChange={setIsPointSwitchOn}
        />
      </Column>
      <SquadLists selectedPlayers={[player]} onSelect={setPlayer} />
    </SheetScreen>
  );
}
