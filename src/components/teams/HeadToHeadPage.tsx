import type { ReactNode } from 'react';

import { useStartOfDay } from '@/hooks/useStartOfDay';
import { useTeamResults } from '@/hooks/useTeamResults';
import type { SavedTeam } from '@/logic/teams/savedTeam';
import { getHeadToHeads } from '@/logic/teams/teamRecord';
import { formatFixture } from '@/logic/text/matchText';
import { useTeamCatalog } from '@/store/StoresContext';

import { MatchListCard } from '../match/MatchListCard';
import { CloseScreen } from '../shell/CloseScreen';
import { List } from '../ui/List';
import { Screen } from '../ui/Screen';

import { RecordPanel } from './RecordPanel';

export function HeadToHeadPage({ team, opponentId }: { team: SavedTeam; opponentId: string }): ReactNode {
  const todayEpochMs = useStartOfDay();
  const headToHead = getHeadToHeads(useTeamResults(team.id), useTeamCatalog().teams).find(
    (entry) => entry.opponentId === opponentId,
  );
  if (!headToHead) return <CloseScreen />;
  return (
    <Screen title={formatFixture({ teamAName: team.name, teamBName: headToHead.opponentName })}>
      <List
        data={headToHead.results.map(({ overview }) => ({ type: 'MATCH', key: overview.id, overview }))}
        ListHeaderComponent={<RecordPanel results={headToHead.results} />}
        renderItem={({ item }) => (
          <MatchListCard overview={item.overview} todayEpochMs={todayEpochMs} style={{ paddingTop: 12 }} />
        )}
      />
    </Screen>
  );
}
