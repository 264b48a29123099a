import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useTeamResults } from '@/hooks/useTeamResults';
import { getPlayerPoints } from '@/logic/statistics/raidFigures';
import type { PlayerSeason } from '@/logic/teams/playerSeason';
import type { SavedTeam } from '@/logic/teams/savedTeam';
import {
  calculateTeamRecord,
  describeTeamRecord,
  getHeadToHeads,
  type TeamResult,
} from '@/logic/teams/teamRecord';
import { formatSignedNumber } from '@/logic/text/format';
import { useTeamCatalog } from '@/store/StoresContext';

import { PlayerTableHeader, PlayerTableRow, type TableColumn } from '../match/PlayerTable';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { HeaderButton, Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

import { PlayerSeasonsLoader } from './PlayerSeasonsLoader';
import { RecordPanel } from './RecordPanel';

const COLLAPSED_OPPONENT_COUNT = 5;
const SQUAD_COLUMNS: TableColumn<PlayerSeason>[] = [
  { label: 'Played', width: 44, getValue: ({ appearances }) => appearances.length },
  { label: 'Raids', width: 44, getValue: ({ totals }) => totals.raidCount },
  { label: 'Tackles', width: 54, getValue: ({ totals }) => totals.tacklePoints },
  { label: 'Points', width: 48, getValue: ({ totals }) => getPlayerPoints(totals) },
];

function HeadToHeadSection({ teamId, results }: { teamId: string; results: TeamResult[] }): ReactNode {
  const headToHeads = getHeadToHeads(results, useTeamCatalog().teams);
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_OPPONENT_COUNT);
  return (
    <Section label="Head to head">
      <ListCard>
        {headToHeads.slice(0, visibleCount).map((headToHead) => {
          const record = calculateTeamRecord(headToHead.results);
          const pointDifference = formatSignedNumber(record.pointDifference);
          return (
            <ListRow
              key={headToHead.opponentId}
              label={headToHead.opponentName}
              aria-label={`${headToHead.opponentName}, points difference ${pointDifference}`}
              caption={describeTeamRecord(record)}
              showChevron
              onPress={() => router.navigate(`/team/${teamId}/opponent/${headToHead.opponentId}`)}
            >
              <Text variant="number" color={record.pointDifference < 0 ? 'danger' : 'accentText'}>
                {pointDifference}
              </Text>
            </ListRow>
          );
        })}
        {headToHeads.length > visibleCount && (
          <ListRow
            label={`Show all ${headToHeads.length} opponents`}
            onPress={() => setVisibleCount(Infinity)}
          />
        )}
      </ListCard>
    </Section>
  );
}

function SquadTable({ teamId, seasons }: { teamId: string; seasons: PlayerSeason[] }): ReactNode {
  if (seasons.length === 0) {
    return (
      <Notice message="Give your players names or jersey numbers in Edit squad to follow their totals." />
    );
  }
  return (
    <ListCard>
      <PlayerTableHeader title="Squad" team="A" columns={SQUAD_COLUMNS} />
      {seasons.map((season) => (
        <PlayerTableRow
          key={season.playerId}
          player={season}
          team="A"
          entry={season}
          columns={SQUAD_COLUMNS}
          note={season.isInSquad ? undefined : 'Former player'}
          onPress={() => router.navigate(`/team/${teamId}/player/${season.playerId}`)}
        />
      ))}
    </ListCard>
  );
}

export function TeamPage({ team }: { team: SavedTeam }): ReactNode {
  const results = useTeamResults(team.id);
  return (
    <Screen
      title={team.name}
      trailing={<HeaderButton label="Edit squad" onPress={() => router.navigate(`/team/${team.id}/edit`)} />}
    >
      <ScrollContent>
        <RecordPanel results={results} />
        {results.length > 0 && <HeadToHeadSection teamId={team.id} results={results} />}
        <PlayerSeasonsLoader team={team}>
          {(seasons) => <SquadTable teamId={team.id} seasons={seasons} />}
        </PlayerSeasonsLoader>
      </ScrollContent>
    </Screen>
  );
}
