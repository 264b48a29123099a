import type { ReactNode } from 'react';

import { MatchSheetGate } from '@/components/match/MatchGate';
import { AbandonSheet } from '@/components/officiating/AbandonSheet';

export default function AbandonRoute(): ReactNode {
  return (
    <MatchSheetGate>
      <AbandonSheet />
    </MatchSheetGate>
  );
}
