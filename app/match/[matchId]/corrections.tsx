import type { ReactNode } from 'react';

import { MatchSheetGate } from '@/components/match/MatchGate';
import { CorrectionsSheet } from '@/components/officiating/CorrectionsSheet';

export default function CorrectionsRoute(): ReactNode {
  return (
    <MatchSheetGate>
      <CorrectionsSheet />
    </MatchSheetGate>
  );
}
