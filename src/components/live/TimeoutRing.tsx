import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useCountdownMs } from '@/hooks/useTimeValue';
import { getTimeoutRemainingMs } from '@/logic/match/clock';
import { SECOND_MS, TIMEOUT_DURATION_MS } from '@/logic/match/constants';
import type { ActiveTimeout } from '@/logic/match/types';
import { formatCount } from '@/logic/text/format';
import { useTheme } from '@/store/ThemeContext';

import { Column } from '../ui/Flex';
import { Caption, Text } from '../ui/Text';

const STROKE_WIDTH = 10;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function TimeoutRing({ timeout, size }: { timeout: ActiveTimeout; size: number }): ReactNode {
  const { palette } = useTheme();
  const remainingMs = useCountdownMs((epochMs) => getTimeoutRemainingMs(timeout, epochMs));
  const remainingFraction = useSharedValue(remainingMs / TIMEOUT_DURATION_MS);
  const seconds = remainingMs / SECOND_MS;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - STROKE_WIDTH) / 2,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;

  useEffect(() => {
    const nextFraction = Math.max(0, remainingMs - SECOND_MS) / TIMEOUT_DURATION_MS;
    remainingFraction.set(withTiming(nextFraction, { duration: SECOND_MS, easing: Easing.linear }));
  }, [remainingMs, remainingFraction]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - remainingFraction.get()),
  }));

  return (
    <Column
      accessible
      role="timer"
      aria-label={`${formatCount(seconds, 'second')} of the timeout left`}
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <View style={[StyleSheet.absoluteFill, styles.ring]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={palette.surfaceRaised} />
          <AnimatedCircle
            {...circle}
            stroke={palette[`team${timeout.team}Fill`]}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <Text variant="score" allowFontScaling={false} style={{ fontSize: size * 0.38 }}>
        {seconds}
      </Text>
      <Caption>{seconds === 1 ? 'second' : 'seconds'}</Caption>
    </Column>
  );
}

const styles = StyleSheet.create({ ring: { transform: [{ rotate: '-90deg' }] } });
