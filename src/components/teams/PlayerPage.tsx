import type { ReactNode } from 'react';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { hasHigh5, hasSuper10 } from '@/logic/statistics/playerStatistics';
import { getPlayerPoints, getRaidSuccessRate } from '@/logic/statistics/raidFigures';
import type { PlayerSeason } from '@/logic/teams/playerSeason';
import type { SavedTeam } from '@/logic/teams/savedTeam';
import { formatCount, formatPercentage } from '@/logic/text/format';
import { getChipText } from '@/logic/text/names';

import { PointsPerMatchChart } from '../charts/PointsPerMatchChart';
import { PlayerChip } from '../match/PlayerChip';
import { NotFound } from '../shell/NotFound';
import { Card, CARD_HORIZONTAL_INSET, ListCard } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { Caption, SectionLabel, Text } from '../ui/Text';
import { Title } from '../ui/Title';

import { FigureRow } from './FigureRow';
import { PlayerSeasonsLoader } from './PlayerSeasonsLoader';

const CHART_MATCH_COUNT = 15;

function createDetailRows({
  totals,
  appearances,
}: PlayerSeason): { label: string; note?: string; value: string | number }[] {
  const { doOrDieSuccessCount, doOrDieRaidCount } = totals;
  return [
    {
      label: 'Raid success rate',
      note: 'Without empty raids',
      value: formatPercentage(getRaidSuccessRate(totals)),
    },
    {
      label: 'Do-or-die raids won',
      value: doOrDieRaidCount === 0 ? '—' : `${doOrDieSuccessCount} of ${doOrDieRaidCount}`,
    },
    { label: 'Raid points', value: totals.raidPoints },
    { label: 'Bonus points', value: totals.bonusPoints },
    { label: 'Super raids', value: totals.superRaidCount },
    { label: 'Super tackles', value: totals.superTackleCount },
    { label: 'Super 10s', value: appearances.filter(({ figures }) => hasSuper10(figures)).length },
    { label: 'High 5s', value: appearances.filter(({ figures }) => hasHigh5(figures)).length },
  ];
}

function SeasonDetails({ season }: { season: PlayerSeason }): ReactNode {
  const { contentWidth } = useLayoutSize();
  const { totals, appearances } = season;
  const recentPoints = appearances
    .slice(0, CHART_MATCH_COUNT)
    .map(({ figures }) => getPlayerPoints(figures))
    .reverse();
  return (
    <>
      <Panel gap={12}>
        <Row gap={12}>
          <PlayerChip text={getChipText(season)} team="A" size={48} />
          <Title fill>{season.label}</Title>
        </Row>
        <FigureRow
          figures={{
            Played: appearances.length,
            Raids: totals.raidCount,
            Tackles: totals.tacklePoints,
            Points: getPlayerPoints(totals),
          }}
          highlightedLabel="Points"
        />
      </Panel>
      {recentPoints.length > 0 && (
        <Card gap={4}>
          <SectionLabel>Points per match</SectionLabel>
          <PointsPerMatchChart points={recentPoints} width={contentWidth - CARD_HORIZONTAL_INSET} />
          <Caption align="center">{`Last ${formatCount(recentPoints.length, 'match', 'matches')}, oldest first`}</Caption>
        </Card>
      )}
      <ListCard>
        {createDetailRows(season).map(({ label, note, value }) => (
          <Row
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            gap={8}
            style={{ paddingVertical: 12 }}
          >
            <Column fill>
              <Text>{label}</Text>
              {note ? <Caption>{note}</Caption> : null}
            </Column>
            <Text variant="number">{value}</Text>
          </Row>
        ))}
      </ListCard>
    </>
  );
}

export function PlayerPage({ team, playerId }: { team: SavedTeam; playerId: string }): ReactNode {
  return (
    <Screen title={team.name}>
      <ScrollContent gap={12}>
        <PlayerSeasonsLoader team={team}>
          {(seasons) => {
            const season = seasons.find((candidate) => candidate.playerId === playerId);
            return season ? <SeasonDetails season={season} /> : <NotFound subject="Player" />;
          }}
        </PlayerSeasonsLoader>
      </ScrollContent>
    </Screen>
  );
}
