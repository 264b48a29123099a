import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToastMessage } from '@/store/ToastContext';
import { CONTENT_COLUMN } from '@/theme/layout';

import { Panel } from './Panel';
import { Text } from './Text';

/** Each route draws its own toast, because iOS presents sheets above anything that the root layout draws. */
export function Toast(): ReactNode {
  const message = useToastMessage();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  useAnnouncement(isFocused ? message : null);
  if (message === null || !isFocused) return null;
  return (
    <View style={[styles.overlay, { top: insets.top + 8 }]}>
      <View style={CONTENT_COLUMN}>
        <Panel highlighted>
          <Text variant="smallStrong" align="center">
            {message}
          </Text>
        </Panel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
