import type { ReactNode } from 'react';

import { getScore } from '@/logic/match/periods';
import { getHalfTimeScore } from '@/logic/statistics/periodScores';
import { formatScore } from '@/logic/text/format';
import { useMatch } from '@/store/MatchContext';

import { ScoreLine } from '../match/ScoreLine';
import { Caption, Text } from '../ui/Text';

export function FinalScore({ fontSize }: { fontSize?: number }): ReactNode {
  const match = useMatch();
  const halfTimeScore = getHalfTimeScore(match);
  return (
    <ScoreLine names={match.config} score={getScore(match.state)} fontSize={fontSize}>
      <Caption align="center">{halfTimeScore ? 'Half time' : 'Ended in'}</Caption>
      <Text variant="number">{halfTimeScore ? formatScore(halfTimeScore) : 'H1'}</Text>
    </ScoreLine>
  );
}
