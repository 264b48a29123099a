import type { ReactNode } from 'react';

import { MatchGate } from '@/components/match/MatchGate';
import { ResultImageScreen } from '@/components/summary/ResultImageScreen';

export default function ResultImageRoute(): ReactNode {
  return (
    <MatchGate ended>
      <ResultImageScreen />
    </MatchGate>
  );
}
