import type { ReactNode } from 'react';

import { MatchSheetGate } from '@/components/match/MatchGate';
import { EventEntry } from '@/components/raid/EventEntry';

export default function RaidRoute(): ReactNode {
  return (
    <MatchSheetGate>
      <EventEntry />
    </MatchSheetGate>
  );
}
