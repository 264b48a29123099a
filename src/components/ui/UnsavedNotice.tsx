import { useIsFocused } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHasUnsavedData, useStores } from '@/store/StoresContext';
import { useShowToast } from '@/store/ToastContext';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

import { Pill } from './Pill';
import { Touchable } from './Touchable';

/** Renders `fallback` while everything is saved. */
export function UnsavedNotice({ fallback = null }: { fallback?: ReactNode }): ReactNode {
  const { writeQueue } = useStores();
  const hasUnsavedData = useHasUnsavedData();
  const showToast = useShowToast();
  useAnnouncement(useIsFocused() && hasUnsavedData ? 'Not saved' : null);

  async function retryWrites(): Promise<void> {
    await writeQueue.flushJobs();
    if (writeQueue.getSnapshot().hasUnsavedData) {
      showToast('Still not saved. Keep Raidbook open and free some space on your phone.');
    }
  }

  if (!hasUnsavedData) return fallback;
  return (
    <Touchable
      accessibilityHint="Tries to save again"
      onPress={() => void retryWrites()}
      style={styles.button}
    >
      <Pill label="Not saved" tone="danger" leadingIcon={TriangleAlert} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, alignSelf: 'center', justifyContent: 'center' },
});
