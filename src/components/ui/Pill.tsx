import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/store/ThemeContext';
import { RADII } from '@/theme/layout';

import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone?: 'accent' | 'teamA' | 'teamB' | 'danger';
  filled?: boolean;
  large?: boolean;
  leadingIcon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Pill({
  label,
  tone = 'accent',
  filled = false,
  large = false,
  leadingIcon,
  trailingIcon,
}: PillProps): ReactNode {
  const { palette } = useTheme();
  const textColor = tone === 'danger' ? tone : (`${tone}Text` as const);
  const color = filled ? 'textOnFill' : textColor;
  const backgroundColor = filled ? palette[`${tone}Fill`] : palette[`${tone}Tint`];
  return (
    <Row gap={4} style={[styles.pill, large && styles.large, { backgroundColor }]}>
      {leadingIcon && <Icon icon={leadingIcon} color={color} size={13} />}
      <Text variant={large ? 'button' : 'captionStrong'} color={color} numberOfLines={1} shrink>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={13} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
  large: { paddingHorizontal: 16, paddingVertical: 7 },
});
