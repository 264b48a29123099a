import type { ReactNode } from 'react';

import { PeriodEndSheet } from '@/components/live/PeriodEndSheet';
import { MatchSheetGate } from '@/components/match/MatchGate';

export default function PeriodEndRoute(): ReactNode {
  return (
    <MatchSheetGate>
      <PeriodEndSheet />
    </MatchSheetGate>
  );
}
