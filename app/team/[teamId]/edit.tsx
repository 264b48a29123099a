import type { ReactNode } from 'react';

import { TeamForm } from '@/components/teams/TeamForm';
import { TeamGate } from '@/components/teams/TeamGate';

export default function EditTeamRoute(): ReactNode {
  return <TeamGate>{(team) => <TeamForm team={team} />}</TeamGate>;
}
