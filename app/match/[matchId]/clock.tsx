import type { ReactNode } from 'react';

import { MatchSheetGate } from '@/components/match/MatchGate';
import { ClockSheet } from '@/components/officiating/ClockSheet';

export default function ClockRoute(): ReactNode {
  return (
    <MatchSheetGate>
      <ClockSheet />
    </MatchSheetGate>
  );
}
