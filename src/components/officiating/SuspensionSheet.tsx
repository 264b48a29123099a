import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { SheetParams } from '@/hooks/routes';
import { useSuspensionRemainingMs } from '@/hooks/useSuspensionRemainingMs';
import { formatClock, isolateName } from '@/logic/text/format';
import { useMatch } from '@/store/MatchContext';

import { CommandSheet } from '../match/CommandSheet';
import { PenaltyCard } from '../match/PenaltyCard';
import { CloseScreen } from '../shell/CloseScreen';
import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';

function SuspensionStatus({ startClockMs }: { startClockMs: number }): ReactNode {
  const remainingMs = useSuspensionRemainingMs(startClockMs);
  return (
    <Text color="textSecondary" fill>
      {remainingMs === 0
        ? 'The 2 minutes have been served.'
        : `${formatClock(remainingMs)} of playing time is still to be served.`}
    </Text>
  );
}

export function SuspensionSheet(): ReactNode {
  const { config, state } = useMatch();
  const { playerId } = useLocalSearchParams<SheetParams>();
  const player = config.players.find(({ id }) => id === playerId);
  const sanction = player && state.sides[player.team].sanctions[player.id];
  if (!player || sanction?.type !== 'SUSPENDED') return <CloseScreen />;
  return (
    <CommandSheet
      title={`${isolateName(player.label)} is suspended`}
      confirmLabel="Return to court"
      cancelLabel="Not yet"
      command={{ type: 'SUSPENSION_END', team: player.team, playerId: player.id }}
    >
      <Row gap={16} style={{ padding: 8 }}>
        <PenaltyCard color="YELLOW" height={40} />
        <SuspensionStatus startClockMs={sanction.startClockMs} />
      </Row>
    </CommandSheet>
  );
}
