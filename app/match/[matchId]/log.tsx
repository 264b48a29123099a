import type { ReactNode } from 'react';

import { LogSheet } from '@/components/log/LogSheet';
import { MatchSheetGate } from '@/components/match/MatchGate';

export default function LogRoute(): ReactNode {
  return (
    <MatchSheetGate>
      <LogSheet />
    </MatchSheetGate>
  );
}
