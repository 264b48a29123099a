import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import { RouteErrorBoundary } from '@/components/shell/RouteErrorBoundary';
import { MATCH_SHEET_NAMES } from '@/hooks/routes';
import { useLayoutSize } from '@/hooks/useLayoutSize';

/** Sheets animate themselves, because a native transition would block taps while it runs. */
const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'none',
  orientation: 'default',
} as const;

/** The iOS back swipe is off, because leaving pauses the clock and a thumb on the court could start it. */
const LIVE_OPTIONS = { orientation: 'default', gestureEnabled: false } as const;

/** Puts the tabs underneath a deep link, so that Back always has a destination. */
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const orientation = useLayoutSize().isTablet ? 'default' : 'portrait_up';
  return (
    <AppProviders>
      <Stack
        screenOptions={{ headerShown: false, orientation }}
        screenLayout={({ children }) => <RouteErrorBoundary>{children}</RouteErrorBoundary>}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="match/[matchId]/live" options={LIVE_OPTIONS} />
        {MATCH_SHEET_NAMES.map((sheetName) => (
          <Stack.Screen key={sheetName} name={`match/[matchId]/${sheetName}`} options={SHEET_OPTIONS} />
        ))}
      </Stack>
    </AppProviders>
  );
}
