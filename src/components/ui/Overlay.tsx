import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/hooks/createThemedStyles';

import { Touchable } from './Touchable';

interface OverlayProps extends PropsWithChildren {
  label: string;
  onClose: () => void;
  closesOnScrimPress?: boolean;
}

/** The scrim behind a sheet. Its children are inset at the top and at the sides. */
export function Overlay({ label, onClose, closesOnScrimPress = true, children }: OverlayProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="dialog"
      collapsable={false}
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={[styles.scrim, { paddingTop: top + 8, paddingLeft: left, paddingRight: right }]}
    >
      {closesOnScrimPress && (
        <Touchable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({ scrim: { flex: 1, backgroundColor: palette.scrim } }));
