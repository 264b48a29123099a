import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/store/ThemeContext';

/** Fills its parent with the background colour and the radial gradient at the top edge. */
export function Backdrop({ gradientHeight = 320 }: { gradientHeight?: number }): ReactNode {
  const { palette } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: palette.background }]}>
      <Svg width="100%" height={gradientHeight} viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={50}
            cy={0}
            fx={50}
            fy={0}
            r={100}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={palette.backgroundGradient} />
            <Stop offset={1} stopColor={palette.background} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
