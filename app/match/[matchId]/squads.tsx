import type { ReactNode } from 'react';

import { MatchSheetGate } from '@/components/match/MatchGate';
import { SquadPanel } from '@/components/squads/SquadPanel';

export default function SquadsRoute(): ReactNode {
  return (
    <MatchSheetGate>
      <SquadPanel />
    </MatchSheetGate>
  );
}
