import range from 'lodash/range';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TIE_BREAK_RAIDS_PER_TEAM } from '@/logic/match/constants';
import type { Team } from '@/logic/match/team';
import { canTeamRaid } from '@/logic/match/validateRaid';
import { formatTeamName } from '@/logic/text/matchText';
import { useMatch } from '@/store/MatchContext';
import { useTheme } from '@/store/ThemeContext';

import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';

/** One circle per tie-break raid, with the points that the raid scored. The next raid has a ring. */
export function TieBreakTally({ team }: { team: Team }): ReactNode {
  const { config, state } = useMatch();
  const { palette } = useTheme();
  const raidPoints = (state.tieBreak?.raids ?? [])
    .filter((raid) => raid.team === team)
    .map(({ points }) => points[team]);
  const nextRaidIndex = canTeamRaid(state, team) ? raidPoints.length : -1;
  const circleCount = Math.max(TIE_BREAK_RAIDS_PER_TEAM, raidPoints.length, nextRaidIndex + 1);
  return (
    <Row
      accessible
      role="img"
      aria-label={`${formatTeamName(config, team)} tie-break raids: ${raidPoints.join(', ') || 'none yet'}`}
      gap={4}
    >
      {range(circleCount).map((raidIndex) => {
        const points = raidPoints[raidIndex];
        return (
          <View
            key={raidIndex}
            style={[
              styles.circle,
              {
                borderColor: palette.border,
                backgroundColor: points ? palette[`team${team}Fill`] : palette.surfaceRaised,
              },
              raidIndex === nextRaidIndex && { borderWidth: 2, borderColor: palette[`team${team}Text`] },
            ]}
          >
            <Text
              variant="captionStrong"
              color={points ? 'textOnFill' : 'textSecondary'}
              allowFontScaling={false}
            >
              {points}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
