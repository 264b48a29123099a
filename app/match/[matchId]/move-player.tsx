import type { ReactNode } from 'react';

import { MatchSheetGate } from '@/components/match/MatchGate';
import { MovePlayerSheet } from '@/components/officiating/MovePlayerSheet';

export default function MovePlayerRoute(): ReactNode {
  return (
    <MatchSheetGate>
      <MovePlayerSheet />
    </MatchSheetGate>
  );
}
