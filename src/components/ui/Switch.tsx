import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { RADII } from '@/theme/layout';

import { ListRow, type ListRowProps } from './ListRow';

/** The drawing of a switch. The control around it has the role and handles the press. */
export function SwitchIndicator({ value }: { value: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <View style={[styles.thumb, value && styles.checkedThumb]} />
    </View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'caption' | 'icon' | 'disabledReason'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactNode {
  return (
    <ListRow role="switch" aria-checked={value} repeatable onPress={() => onChange(!value)} {...props}>
      <SwitchIndicator value={value} />
    </ListRow>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    width: 48,
    padding: 2,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surfaceRaised,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: palette.accentFill },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: palette.textSecondary },
  checkedThumb: { backgroundColor: palette.textOnFill },
}));
