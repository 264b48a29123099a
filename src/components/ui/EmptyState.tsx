import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { RADII } from '@/theme/layout';

import { Column } from './Flex';
import { Icon } from './Icon';
import { Paragraph } from './Text';
import { Title } from './Title';

interface EmptyStateProps extends PropsWithChildren {
  icon?: LucideIcon;
  title: string;
  message: string;
}

/** Says why there is nothing to show. `children` are the action buttons. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap={24}>
      {icon && (
        <View style={styles.iconCircle}>
          <Icon icon={icon} color="accentText" size={36} />
        </View>
      )}
      <Column gap={8} style={styles.text}>
        <Title align="center">{title}</Title>
        <Paragraph align="center">{message}</Paragraph>
      </Column>
      <Column gap={8}>{children}</Column>
    </Column>
  );
}

const useStyles = createThemedStyles((palette) => ({
  iconCircle: {
    alignSelf: 'center',
    marginTop: 64,
    padding: 24,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.accentTint,
  },
  text: { alignSelf: 'center', width: '100%', maxWidth: 330 },
}));
