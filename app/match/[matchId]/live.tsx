import type { ReactNode } from 'react';

import { LiveScoreboard } from '@/components/live/LiveScoreboard';
import { MatchGate } from '@/components/match/MatchGate';

export default function LiveRoute(): ReactNode {
  return (
    <MatchGate ended={false}>
      <LiveScoreboard />
    </MatchGate>
  );
}
