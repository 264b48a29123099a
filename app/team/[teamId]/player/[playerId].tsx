import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PlayerPage } from '@/components/teams/PlayerPage';
import { TeamGate } from '@/components/teams/TeamGate';

export default function PlayerRoute(): ReactNode {
  const { playerId } = useLocalSearchParams<{ playerId: string }>();
  return <TeamGate>{(team) => <PlayerPage team={team} playerId={playerId} />}</TeamGate>;
}
