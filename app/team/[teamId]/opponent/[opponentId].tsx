import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { HeadToHeadPage } from '@/components/teams/HeadToHeadPage';
import { TeamGate } from '@/components/teams/TeamGate';

export default function HeadToHeadRoute(): ReactNode {
  const { opponentId } = useLocalSearchParams<{ opponentId: string }>();
  return <TeamGate>{(team) => <HeadToHeadPage team={team} opponentId={opponentId} />}</TeamGate>;
}
