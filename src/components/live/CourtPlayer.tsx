import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useMatchCommands } from '@/hooks/useMatchCommands';
import { useSheets } from '@/hooks/useSheets';
import { createRaidAction } from '@/logic/match/raidDraft';
import { doesEmptyRaidFail } from '@/logic/match/raidRules';
import { getOutOrder, getPlayer, isPlayerActive } from '@/logic/match/side';
import { getEligibleRaiderIds } from '@/logic/match/tieBreak';
import { canTeamRaid } from '@/logic/match/validateRaid';
import { formatOrdinal } from '@/logic/text/format';
import { describePlayerInMatch } from '@/logic/text/playerStatus';
import { useMatch } from '@/store/MatchContext';
import { RADII } from '@/theme/layout';

import { SuspensionBadge } from './SuspensionBadge';
import { PlayerChip } from '../match/PlayerChip';
import { MaxFontScaleContext, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const EMPTY_RAID_ACTIONS = [{ name: 'longpress', label: 'Log an empty raid' }];

export function CourtPlayer({
  playerId,
  width,
  height,
}: {
  playerId: string;
  width: number;
  height: number;
}): ReactNode {
  const styles = useStyles();
  const { config, state } = useMatch();
  const { openSheet } = useSheets();
  const { dispatchCommand } = useMatchCommands();
  const player = getPlayer(config, playerId);
  const side = state.sides[player.team];
  const sanction = side.sanctions[playerId];
  const outOrder = getOutOrder(side, playerId);
  const canRaid = canTeamRaid(state, player.team) && getEligibleRaiderIds(state).includes(playerId);

  function logEmptyRaid(): void {
    // An empty raid that concedes a point is confirmed in Event Entry.
    if (doesEmptyRaidFail(config, state)) openSheet('raid', { playerId });
    else dispatchCommand(createRaidAction(player.team, playerId));
  }

  return (
    <Touchable
      aria-label={describePlayerInMatch(side, player)}
      disabled={!canRaid && sanction?.type !== 'SUSPENDED'}
      onPress={() => openSheet(canRaid ? 'raid' : 'suspension', { playerId })}
      onLongPress={canRaid ? logEmptyRaid : undefined}
      accessibilityActions={canRaid ? EMPTY_RAID_ACTIONS : undefined}
      onAccessibilityAction={logEmptyRaid}
      style={[styles.cell, { width, height }]}
    >
      <PlayerChip
        player={player}
        team={player.team}
        size={Math.floor(Math.min(width, height) * 0.88)}
        inactive={!isPlayerActive(side, playerId)}
        sanction={sanction}
      />
      {!isPlayerActive(side, playerId) && (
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
  cell: { alignItems: 'center', justifyContent: 'center', userSelect: 'none' },
  badge: {
    position: 'absolute',
    bottom: -1,
    paddingHorizontal: 5,
    borderRadius: RADII.pill,
    backgroundColor: palette.surfaceRaised,
  },
}));
