import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { useVisibleMatchCatalog } from '@/hooks/useVisibleMatchCatalog';
import { searchTeams, type SavedTeam } from '@/logic/teams/savedTeam';
import {
  calculateTeamRecord,
  describeTeamRecord,
  groupResultsByTeamId,
  type TeamResult,
} from '@/logic/teams/teamRecord';
import { getChipText, getSearchKey } from '@/logic/text/names';
import type { UnreadableRecord } from '@/storage/storedValue';
import { useStores, useTeamCatalog } from '@/store/StoresContext';

import { NewMatchButton } from '../home/NewMatchButton';
import { PlayerChip } from '../match/PlayerChip';
import { UnreadableRow } from '../shell/UnreadableRow';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { ScrollContent } from '../ui/ScrollContent';
import { SearchableList } from '../ui/SearchableList';
import { Caption, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type TeamItem =
  | { type: 'TEAM'; key: string; team: SavedTeam }
  | { type: 'UNREADABLE'; key: string; record: UnreadableRecord };

function TeamCard({ team, results }: { team: SavedTeam; results: TeamResult[] }): ReactNode {
  const record = describeTeamRecord(calculateTeamRecord(results));
  return (
    <Touchable aria-label={`${team.name}. ${record}`} onPress={() => router.navigate(`/team/${team.id}`)}>
      <Card>
        <Row gap={12}>
          <PlayerChip text={getChipText({ label: team.name, jersey: null })} team="A" size={42} />
          <Column fill>
            <Text variant="strong">{team.name}</Text>
            <Caption>{record}</Caption>
          </Column>
          <Icon icon={ChevronRight} color="textSecondary" size={18} />
        </Row>
      </Card>
    </Touchable>
  );
}

export function TeamList(): ReactNode {
  const { teamStore } = useStores();
  const { teams, unreadableTeams } = useTeamCatalog();
  const overviews = useVisibleMatchCatalog('overviews');
  const resultsByTeamId = useMemo(() => groupResultsByTeamId(overviews), [overviews]);
  const sortedTeams = useMemo(() => sortBy(teams, ({ name }) => getSearchKey(name)), [teams]);

  function renderItem({ item }: { item: TeamItem }): ReactElement {
    if (item.type === 'TEAM') {
      return <TeamCard team={item.team} results={resultsByTeamId[item.team.id] ?? []} />;
    }
    return (
      <UnreadableRow
        key={item.key}
        subject="team"
        error={item.record.error}
        onDelete={() => teamStore.deleteTeam(item.record.id)}
      />
    );
  }

  if (teams.length + unreadableTeams.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon={Users}
          title="No teams yet"
          message="Every team that you score is saved here, with its squad and its record."
        >
          <NewMatchButton />
        </EmptyState>
      </ScrollContent>
    );
  }

  const searchItems = (query: string): TeamItem[] => [
    ...unreadableTeams.map((record) => ({ type: 'UNREADABLE' as const, key: record.id, record })),
    ...searchTeams(sortedTeams, query).map((team) => ({ type: 'TEAM' as const, key: team.id, team })),
  ];
  return <SearchableList searchItems={searchItems} renderItem={renderItem} />;
}
