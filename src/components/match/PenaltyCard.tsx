import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CardColor } from '@/logic/match/events';
import { useTheme } from '@/store/ThemeContext';
import type { ColorToken } from '@/theme/palette';

const CARD_TOKENS: Record<CardColor, ColorToken> = {
  GREEN: 'greenCard',
  YELLOW: 'yellowCard',
  RED: 'redCard',
};

export function PenaltyCard({ color, height }: { color: CardColor; height: number }): ReactNode {
  const { palette } = useTheme();
  return (
    <View
      style={{
        width: height * 0.72,
        height,
        borderRadius: height / 7,
        borderWidth: 1,
        borderColor: palette.textOnFill,
        backgroundColor: palette[CARD_TOKENS[color]],
        transform: [{ rotate: '10deg' }],
      }}
    />
  );
}
