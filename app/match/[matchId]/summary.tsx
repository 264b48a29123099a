import type { ReactNode } from 'react';

import { MatchGate } from '@/components/match/MatchGate';
import { MatchSummary } from '@/components/summary/MatchSummary';

export default function SummaryRoute(): ReactNode {
  return (
    <MatchGate ended>
      <MatchSummary />
    </MatchGate>
  );
}
