import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './Flex';
import { Icon } from './Icon';
import { Caption, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends TouchableProps {
  label: string;
  caption?: string;
  icon?: LucideIcon;
  destructive?: boolean;
  showChevron?: boolean;
  /** Disables the row and replaces its caption. */
  disabledReason?: string;
}

/** A tappable row. Its children are drawn at the trailing edge. */
export function ListRow({
  label,
  caption,
  icon,
  destructive = false,
  showChevron = false,
  disabledReason,
  disabled = false,
  children,
  ...props
}: ListRowProps): ReactNode {
  const isDisabled = disabled || disabledReason !== undefined;
  const description = disabledReason ?? caption;
  const enabledColor = destructive ? 'danger' : undefined;
  const color = isDisabled ? 'textSecondary' : enabledColor;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      disabled={isDisabled}
      style={styles.row}
      {...props}
    >
      {icon && <Icon icon={icon} color={color ?? 'accentText'} />}
      <Column fill>
        <Text color={color}>{label}</Text>
        {description ? <Caption>{description}</Caption> : null}
      </Column>
      {children}
      {showChevron && !isDisabled && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 54, paddingVertical: 8 },
});
