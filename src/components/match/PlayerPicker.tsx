import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { STARTER_COUNT } from '@/logic/match/constants';
import { getPlayer, getSquad } from '@/logic/match/side';
import { getChipText } from '@/logic/text/names';
import { describePlayerInMatch } from '@/logic/text/playerStatus';
import { useMatch } from '@/store/MatchContext';

import { Row } from '../ui/Flex';
import { Caption } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

import { PlayerChip } from './PlayerChip';

const MAX_CHIP_SIZE = 46;
const CHIP_GAP = 5;

interface PlayerPickerProps {
  /** Starts each player's accessibility label. */
  label: string;
  role: 'radio' | 'checkbox';
  /** At most seven. */
  playerIds: readonly string[];
  selectedIds: readonly (string | null)[];
  enabledIds: readonly string[];
  onToggle: (playerId: string) => void;
}

export function PlayerPicker({
  label,
  role,
  playerIds,
  selectedIds,
  enabledIds,
  onToggle,
}: PlayerPickerProps): ReactNode {
  const { config, state } = useMatch();
  const { contentWidth, safeWidth, isLandscape } = useLayoutSize();
  // A landscape sheet has two columns.
  const rowWidth = isLandscape ? safeWidth / 2 - 24 : contentWidth;
  const players = playerIds.map((playerId) => getPlayer(config, playerId));
  const hasNames = players.some((player) => player.label.replace('#', '') !== getChipText(player));

  return (
    <Row align="flex-start">
      {players.map((player) => {
        const side = state.sides[player.team];
        const isEnabled = enabledIds.includes(player.id);
        const isSelected = selectedIds.includes(player.id);
        return (
          <Touchable
            key={player.id}
            role={role}
            aria-label={`${label}: ${describePlayerInMatch(side, player)}`}
            aria-checked={isSelected}
            disabled={!isEnabled}
            repeatable
            onPress={() => onToggle(player.id)}
            style={[styles.cell, !isEnabled && styles.disabledCell]}
          >
            <PlayerChip
              text={getChipText(player, getSquad(config, player.team))}
              team={player.team}
              size={Math.min(MAX_CHIP_SIZE, rowWidth / STARTER_COUNT - CHIP_GAP)}
              selected={isSelected}
              inactive={!isEnabled}
              sanction={side.sanctions[player.id]}
            />
            {hasNames && (
              <Caption align="center" numberOfLines={1} allowFontScaling={false} style={styles.name}>
                {player.label.split(' ')[0]}
              </Caption>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { width: `${100 / STARTER_COUNT}%`, minHeight: MAX_CHIP_SIZE, alignItems: 'center', gap: 4 },
  disabledCell: { opacity: 0.6 },
  name: { alignSelf: 'stretch', letterSpacing: -0.3 },
});
