import { useLayoutEffect, useRef, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { getRunningScore } from '@/logic/match/periods';
import type { Team } from '@/logic/match/team';
import { formatTeamName } from '@/logic/text/matchText';
import { useMatch } from '@/store/MatchContext';

import { getScoreStyle } from '../match/ScoreLine';
import { Text } from '../ui/Text';

const ROLL_DURATION_MS = 200;

/** A team's live score. A higher value rolls in from below, and a lower one from above. */
export function RollingScore({ team, fontSize }: { team: Team; fontSize: number }): ReactNode {
  const { config, state } = useMatch();
  const score = getRunningScore(state);
  const value = score[team];
  const previousValue = useRef(value);
  const offset = useSharedValue(0);

  useLayoutEffect(() => {
    const direction = Math.sign(value - previousValue.current);
    previousValue.current = value;
    if (direction === 0) return;
    offset.set(
      withSequence(withTiming(direction, { duration: 0 }), withTiming(0, { duration: ROLL_DURATION_MS })),
    );
  }, [value, offset]);

  const rollStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.6 * Math.abs(offset.get()),
    transform: [{ translateY: offset.get() * fontSize * 0.2 }],
  }));

  return (
    <Animated.View style={rollStyle}>
      <Text
        aria-label={`${formatTeamName(config, team)} score ${value}`}
        variant="score"
        color={`team${team}Text`}
        align="center"
        allowFontScaling={false}
        style={getScoreStyle(fontSize, score)}
      >
        {value}
      </Text>
    </Animated.View>
  );
}
