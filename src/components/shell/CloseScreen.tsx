import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { useCloseScreen } from '@/hooks/useCloseScreen';

/** Closes the current route as soon as it is on top. A route renders it when it has nothing to show. */
export function CloseScreen(): ReactNode {
  const { closeScreen } = useCloseScreen();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) closeScreen();
  }, [isFocused, closeScreen]);
  return null;
}
