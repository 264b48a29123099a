import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/store/ThemeContext';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

const SPINNER_DELAY_MS = 250;

/** Appears after a delay, so that a quick load does not flash it. */
export function LoadingIndicator(): ReactNode {
  const { palette } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isVisible && (
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={palette.accentText}
        style={styles.spinner}
      />
    )
  );
}

export function ReadFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <EmptyState
      icon={TriangleAlert}
      title="Could not read your data"
      message="Your phone’s storage did not answer. Nothing has been changed or deleted."
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { padding: 64 } });
