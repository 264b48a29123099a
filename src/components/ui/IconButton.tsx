import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADII } from '@/theme/layout';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  variant?: 'plain' | 'raised' | 'primary';
}

export function IconButton({ icon, label, variant = 'plain', style, ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.plain, styles[variant], props.disabled && styles.disabled, style]}
      {...props}
    >
      <Icon
        icon={icon}
        color={variant === 'primary' ? 'textOnFill' : 'textPrimary'}
        size={variant === 'plain' ? 22 : 18}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  plain: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  raised: { backgroundColor: palette.surfaceRaised, borderWidth: 1, borderColor: palette.border },
  primary: { backgroundColor: palette.accentFill },
  disabled: { opacity: DISABLED_OPACITY },
}));
