import type { ReactNode } from 'react';

import { EditEventSheet } from '@/components/log/EditEventSheet';
import { MatchSheetGate } from '@/components/match/MatchGate';

export default function EditEventRoute(): ReactNode {
  return (
    <MatchSheetGate>
      <EditEventSheet />
    </MatchSheetGate>
  );
}
