import type { ReactNode } from 'react';

import { MatchSheetGate } from '@/components/match/MatchGate';
import { TossSheet } from '@/components/officiating/TeamChoiceSheet';

export default function TossRoute(): ReactNode {
  return (
    <MatchSheetGate>
      <TossSheet />
    </MatchSheetGate>
  );
}
