import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDisplayOrder } from '@/hooks/useDisplayOrder';
import { getOutOrder, getPlayer, getPlayerIdsWithRole, getSquad } from '@/logic/match/side';
import { getTeamName } from '@/logic/match/team';
import type { Player, PlayerRole } from '@/logic/match/types';
import { formatOrdinal } from '@/logic/text/format';
import { formatTeamName } from '@/logic/text/matchText';
import { getChipText } from '@/logic/text/names';
import { describePlayerInMatch } from '@/logic/text/playerStatus';
import { useMatch } from '@/store/MatchContext';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

import { PlayerChip } from '../match/PlayerChip';
import { Column, Row } from '../ui/Flex';
import { TeamStripe } from '../ui/TeamStripe';
import { Caption, SectionLabel, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ROLE_TEXT: Record<PlayerRole, { label: string; emptyText: string }> = {
  COURT: { label: 'Court', emptyText: 'Nobody on court' },
  OUT: { label: 'Out queue', emptyText: 'Nobody out' },
  RESERVE: { label: 'Reserves', emptyText: 'No reserves' },
};
const SANCTION_LABELS = { SUSPENDED: 'Suspended', SUSPENSION_PENDING: 'Yellow card', SENT_OFF: 'Sent off' };
const ALL_ROLES: PlayerRole[] = ['COURT', 'OUT', 'RESERVE'];

interface SelectionProps {
  selectedPlayers: (Player | null)[];
  disabled?: boolean;
  onSelect: (player: Player) => void;
}

function SquadPlayer({
  player,
  selectedPlayers,
  disabled,
  onSelect,
}: SelectionProps & { player: Player }): ReactNode {
  const { config, state } = useMatch();
  const side = state.sides[player.team];
  const sanction = side.sanctions[player.id];
  const outOrder = getOutOrder(side, player.id);
  const isSelected = selectedPlayers.includes(player);
  return (
    <Touchable
      role="checkbox"
      aria-label={describePlayerInMatch(side, player)}
      aria-checked={isSelected}
      disabled={disabled}
      repeatable
      onPress={() => onSelect(player)}
      style={styles.player}
    >
      <PlayerChip
        text={getChipText(player, getSquad(config, player.team))}
        team={player.team}
        size={32}
        selected={isSelected}
        inactive={outOrder !== null || sanction !== undefined}
        sanction={sanction}
      />
      <Column fill>
        <Text variant="small" numberOfLines={2}>
          {player.label}
        </Text>
        {sanction && <Caption>{SANCTION_LABELS[sanction.type]}</Caption>}
      </Column>
      {outOrder !== null && <Caption>{formatOrdinal(outOrder)}</Caption>}
    </Touchable>
  );
}

/** Both squads side by side, grouped by role, for picking players. */
export function SquadLists({
  roles = ALL_ROLES,
  ...selectionProps
}: SelectionProps & { roles?: PlayerRole[] }): ReactNode {
  const { config, state } = useMatch();
  const teams = useDisplayOrder();
  return (
    <Column gap={8}>
      <Row gap={24}>
        {teams.map((team) => (
          <Row key={team} gap={8} fill>
            <TeamStripe team={team} />
            <Text variant="strong" numberOfLines={2} fill>
              {getTeamName(config, team)}
            </Text>
          </Row>
        ))}
      </Row>
      {roles.map((role) => (
        <Row key={role} gap={24} align="flex-start">
          {teams.map((team) => {
            const playerIds = getPlayerIdsWithRole(config, state, team, role);
            const { label, emptyText } = ROLE_TEXT[role];
            return (
              <Column key={team} role="group" aria-label={`${label}: ${formatTeamName(config, team)}`} fill>
                <SectionLabel>{label}</SectionLabel>
                {playerIds.length === 0 && <Caption style={styles.emptyText}>{emptyText}</Caption>}
                {playerIds.map((playerId) => (
                  <SquadPlayer key={playerId} player={getPlayer(config, playerId)} {...selectionProps} />
                ))}
              </Column>
            );
          })}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: MIN_TOUCH_SIZE },
  emptyText: { paddingVertical: 12 },
});
