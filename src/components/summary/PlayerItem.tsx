import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTeamName, TEAMS, type Team } from '@/logic/match/team';
import type { Match } from '@/logic/match/types';
import {
  calculatePlayerStatistics,
  hasHigh5,
  hasSuper10,
  type PlayerStatistics,
} from '@/logic/statistics/playerStatistics';
import { getPlayerPoints, type RaidFigures } from '@/logic/statistics/raidFigures';

import { PlayerTableHeader, PlayerTableRow, type TableColumn } from '../match/PlayerTable';
import { CardSegment } from '../ui/Card';

const COLUMNS: TableColumn<RaidFigures>[] = [
  { label: 'Raids', width: 36, getValue: ({ raidCount }) => raidCount },
  { label: 'Success', width: 58, getValue: ({ successfulRaidCount }) => successfulRaidCount },
  { label: 'Tackles', width: 52, getValue: ({ tacklePoints }) => tacklePoints },
  { label: 'Points', width: 46, getValue: getPlayerPoints },
];

export type PlayerListItem =
  | { type: 'TEAM_HEADER'; key: string; team: Team; teamName: string }
  | ({ type: 'PLAYER'; key: string; isLast: boolean } & PlayerStatistics);

/** Flattens both teams' tables for a virtualized list, most points first. */
export function createPlayerItems(match: Match): PlayerListItem[] {
  const statistics = sortBy(calculatePlayerStatistics(match), ({ figures }) => -getPlayerPoints(figures));
  return TEAMS.flatMap((team): PlayerListItem[] => {
    const entries = statistics.filter(({ player }) => player.team === team);
    return [
      { type: 'TEAM_HEADER', key: team, team, teamName: getTeamName(match.config, team) },
      ...entries.map((entry): PlayerListItem => ({
        ...entry,
        type: 'PLAYER',
        key: entry.player.id,
        isLast: entry === entries.at(-1),
      })),
    ];
  });
}

export function PlayerItem({ item }: { item: PlayerListItem }): ReactNode {
  if (item.type === 'TEAM_HEADER') {
    return (
      <View style={{ paddingTop: 12 }}>
        <CardSegment isFirst isLast={false}>
          <PlayerTableHeader title={item.teamName} team={item.team} columns={COLUMNS} />
        </CardSegment>
      </View>
    );
  }
  const { player, figures, isLast } = item;
  const milestones = compact([hasSuper10(figures) && 'Super 10', hasHigh5(figures) && 'High 5']);
  return (
    <CardSegment isFirst={false} isLast={isLast}>
      <PlayerTableRow
        player={player}
        team={player.team}
        entry={figures}
        columns={COLUMNS}
        note={milestones.join(', ')}
      />
    </CardSegment>
  );
}
