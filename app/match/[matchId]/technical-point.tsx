import type { ReactNode } from 'react';

import { MatchSheetGate } from '@/components/match/MatchGate';
import { TechnicalPointSheet } from '@/components/officiating/TeamChoiceSheet';

export default function TechnicalPointRoute(): ReactNode {
  return (
    <MatchSheetGate>
      <TechnicalPointSheet />
    </MatchSheetGate>
  );
}
