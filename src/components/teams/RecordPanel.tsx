import type { ReactNode } from 'react';

import { calculateTeamRecord, type TeamResult } from '@/logic/teams/teamRecord';

import { Row } from '../ui/Flex';
import { Panel } from '../ui/Panel';
import { Caption, SectionLabel } from '../ui/Text';

import { FigureRow } from './FigureRow';
import { RecentForm } from './RecentForm';

export function RecordPanel({ results }: { results: TeamResult[] }): ReactNode {
  const { playedCount, wonCount, tiedCount, lostCount } = calculateTeamRecord(results);
  return (
    <Panel gap={12}>
      <FigureRow
        figures={{ Played: playedCount, Won: wonCount, Tied: tiedCount, Lost: lostCount }}
        highlightedLabel="Won"
      />
      {playedCount === 0 ? (
        <Caption align="center">Finish a match to start this record.</Caption>
      ) : (
        <Row gap={8}>
          <SectionLabel fill>Last five</SectionLabel>
          <RecentForm results={results} />
        </Row>
      )}
    </Panel>
  );
}
