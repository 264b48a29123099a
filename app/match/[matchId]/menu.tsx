import type { ReactNode } from 'react';

import { MatchSheetGate } from '@/components/match/MatchGate';
import { MatchMenu } from '@/components/officiating/MatchMenu';

export default function MenuRoute(): ReactNode {
  return (
    <MatchSheetGate>
      <MatchMenu />
    </MatchSheetGate>
  );
}
