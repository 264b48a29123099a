import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { getOutOrder, isPlayerActive } from '@/logic/match/side';
import type { Player, SideState } from '@/logic/match/types';
import { formatOrdinal } from '@/logic/text/format';
import { describePlayerInMatch } from '@/logic/text/playerStatus';
import { RADII } from '@/theme/layout';

import { PlayerChip } from '../match/PlayerChip';
import { MaxFontScaleContext, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

import { SuspensionBadge } from './SuspensionBadge';

const EMPTY_RAID_ACTIONS = [{ name: 'longpress', label: 'Log an empty raid' }];

interface CourtPlayerProps {
  player: Player;
  chipText: string;
  side: SideState;
  canRaid: boolean;
  width: number;
  height: number;
  onPress: () => void;
  onEmptyRaid: () => void;
}

export function CourtPlayer({
  player,
  chipText,
  side,
  canRaid,
  width,
  height,
  onPress,
  onEmptyRaid,
}: CourtPlayerProps): ReactNode {
  const styles = useStyles();
  const sanction = side.sanctions[player.id];
  const outOrder = getOutOrder(side, player.id);
  const isActive = isPlayerActive(side, player.id);
  return (
    <Touchable
      aria-label={describePlayerInMatch(side, player)}
      disabled={!canRaid && sanction?.type !== 'SUSPENDED'}
      onPress={onPress}
      onLongPress={canRaid ? onEmptyRaid : undefined}
      accessibilityActions={canRaid ? EMPTY_RAID_ACTIONS : undefined}
      onAccessibilityAction={onEmptyRaid}
      style={[styles.cell, { width, height }]}
    >
      <PlayerChip
        text={chipText}
        team={player.team}
        size={Math.floor(Math.min(width, height) * 0.88)}
        inactive={!isActive}
        sanction={sanction}
      />
      {!isActive && (
        <View style={styles.badge}>
          <MaxFontScaleContext value={1}>
            {sanction?.type === 'SUSPENDED' ? (
              <SuspensionBadge startClockMs={sanction.startClockMs} />
            ) : (
              <Text variant="captionStrong">{outOrder === null ? 'Off' : formatOrdinal(outOrder)}</Text>
            )}
          </MaxFontScaleContext>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  cell: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    bottom: -1,
    paddingHorizontal: 5,
    borderRadius: RADII.pill,
    backgroundColor: palette.surfaceRaised,
  },
}));
