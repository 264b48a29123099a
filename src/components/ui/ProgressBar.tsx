import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { RADII } from '@/theme/layout';

import { Row } from './Flex';
import { Text } from './Text';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      gap={12}
      style={styles.row}
    >
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percentage}%` }]} />
      </View>
      <Text variant="number" align="right" style={styles.percentage}>{`${percentage}%`}</Text>
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { paddingVertical: 16 },
  track: { flex: 1, borderRadius: RADII.pill, backgroundColor: palette.surfaceRaised },
  bar: { height: 8, borderRadius: RADII.pill, backgroundColor: palette.accentFill },
  percentage: { minWidth: 44 },
}));
