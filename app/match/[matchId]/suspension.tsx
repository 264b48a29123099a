import type { ReactNode } from 'react';

import { MatchSheetGate } from '@/components/match/MatchGate';
import { SuspensionSheet } from '@/components/officiating/SuspensionSheet';

export default function SuspensionRoute(): ReactNode {
  return (
    <MatchSheetGate>
      <SuspensionSheet />
    </MatchSheetGate>
  );
}
