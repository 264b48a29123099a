import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/store/ThemeContext';
import type { ColorToken } from '@/theme/palette';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the control that contains an icon carries the label. */
export function Icon({ icon: Glyph, color = 'textPrimary', size = 20 }: IconProps): ReactNode {
  const { palette } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} />
    </View>
  );
}
