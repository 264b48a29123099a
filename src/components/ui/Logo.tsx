import type { ReactNode } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useTheme } from '@/store/ThemeContext';
import { LOGO_CIRCLES } from '@/theme/logoGeometry';

export function Logo({ size }: { size: number }): ReactNode {
  const { palette } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={25} fill={palette.accentFill} />
      {LOGO_CIRCLES.map((circle, index) => (
        <Circle key={index} {...circle} fill={palette.textOnFill} />
      ))}
    </Svg>
  );
}
