import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { RADII } from '@/theme/layout';

import { Text } from './Text';

/** Occupies the space of a sheet's button until that button applies, and says what is missing. */
export function FooterHint({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <View style={styles.hint}>
      <Text variant="small" color="textSecondary" align="center">
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  hint: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.border,
  },
}));
