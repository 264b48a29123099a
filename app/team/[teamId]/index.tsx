import type { ReactNode } from 'react';

import { TeamGate } from '@/components/teams/TeamGate';
import { TeamPage } from '@/components/teams/TeamPage';

export default function TeamRoute(): ReactNode {
  return <TeamGate>{(team) => <TeamPage team={team} />}</TeamGate>;
}
