import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Team } from '@/logic/match/team';
import type { Sanction } from '@/logic/match/types';
import { useTheme } from '@/store/ThemeContext';

import { Text } from '../ui/Text';

import { PenaltyCard } from './PenaltyCard';

const MIN_FONT_SIZE = 12;

interface PlayerChipProps {
  text: string;
  team: Team;
  size: number;
  selected?: boolean;
  inactive?: boolean;
  sanction?: Sanction;
}

export function PlayerChip({
  text,
  team,
  size,
  selected = false,
  inactive = false,
  sanction,
}: PlayerChipProps): ReactNode {
  const { palette } = useTheme();
  const unselectedColor = inactive ? 'textSecondary' : (`team${team}Text` as const);
  const fill = palette[`team${team}Fill`];
  return (
    <View
      style={[
        styles.chip,
        { width: size, height: size, borderRadius: size / 2, borderColor: palette[unselectedColor] },
        inactive
          ? { borderWidth: 1, borderStyle: 'dashed', backgroundColor: palette.surface }
          : { borderWidth: size > 36 ? 2 : 1, backgroundColor: palette[`team${team}Tint`] },
        selected && { backgroundColor: fill, borderColor: fill, outlineColor: fill, ...styles.selected },
      ]}
    >
      <Text
        variant="number"
        color={selected ? 'textOnFill' : unselectedColor}
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize: Math.max(MIN_FONT_SIZE, size * (text.length > 2 ? 0.3 : 0.38)) }}
      >
        {text}
      </Text>
      {sanction && (
        <View style={styles.card}>
          <PenaltyCard color={sanction.type === 'SENT_OFF' ? 'RED' : 'YELLOW'} height={size * 0.38} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', justifyContent: 'center' },
  selected: { outlineWidth: 1, outlineOffset: 1.5, outlineStyle: 'solid' },
  card: { position: 'absolute', top: -4, right: -3 },
});
