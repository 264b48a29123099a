import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADII } from '@/theme/layout';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends TouchableProps {
  label: string;
  /** Lighter text after the label. */
  detail?: string;
  icon?: LucideIcon;
  variant?: 'primary' | 'secondary' | 'danger' | 'teamA' | 'teamB';
  size?: 'small' | 'regular' | 'large';
  /** The flex factor within a row. */
  flex?: number;
}

export function Button({
  label,
  detail,
  icon,
  variant = 'primary',
  size = 'regular',
  flex,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = variant === 'secondary' ? 'textPrimary' : 'textOnFill';
  return (
    <Touchable
      style={[styles.base, styles[variant], styles[size], { flex }, props.disabled && styles.disabled, style]}
      {...props}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text
        variant={size === 'small' ? 'smallStrong' : 'button'}
        color={color}
        align="center"
        numberOfLines={2}
        shrink
      >
        {label}
        {detail ? <Text color={color}>{` · ${detail}`}</Text> : null}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: RADII.card,
  },
  primary: { backgroundColor: palette.accentFill },
  secondary: { backgroundColor: palette.surfaceRaised, borderWidth: 1, borderColor: palette.border },
  danger: { backgroundColor: palette.dangerFill },
  teamA: { backgroundColor: palette.teamAFill },
  teamB: { backgroundColor: palette.teamBFill },
  small: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADII.input, gap: 6 },
  regular: { minHeight: 56 },
  large: { minHeight: 64 },
  disabled: { opacity: DISABLED_OPACITY },
}));
