import type { ReactNode } from 'react';

import { DataGate } from '@/components/shell/DataGate';
import { TeamForm } from '@/components/teams/TeamForm';

export default function NewTeamRoute(): ReactNode {
  return (
    <DataGate screenTitle="New team">
      <TeamForm />
    </DataGate>
  );
}
