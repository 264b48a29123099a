import type { ReactNode } from 'react';

import { MatchSheetGate } from '@/components/match/MatchGate';
import { CardSheet } from '@/components/officiating/CardSheet';

export default function CardRoute(): ReactNode {
  return (
    <MatchSheetGate>
      <CardSheet />
    </MatchSheetGate>
  );
}
