import type { ReactNode } from 'react';

import { TimeoutOverlay } from '@/components/live/TimeoutOverlay';
import { MatchSheetGate } from '@/components/match/MatchGate';

export default function TimeoutRoute(): ReactNode {
  return (
    <MatchSheetGate>
      <TimeoutOverlay />
    </MatchSheetGate>
  );
}
