import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  tone?: 'neutral' | 'danger';
  /** Makes the whole notice a button. */
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone = 'neutral', action }: NoticeProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);
  const content = <Text variant="small">{message}</Text>;
  return action ? (
    <Touchable onPress={action.onPress} style={[styles.notice, styles[tone]]}>
      {content}
      <Text variant="smallStrong" color="accentText">
        {action.label}
      </Text>
    </Touchable>
  ) : (
    <View accessible role="alert" style={[styles.notice, styles[tone]]}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: 4,
    padding: 12,
    borderRadius: RADII.input,
  },
  neutral: { backgroundColor: palette.surfaceRaised },
  danger: { backgroundColor: palette.dangerTint },
}));
