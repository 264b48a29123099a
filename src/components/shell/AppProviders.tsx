import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useReminder } from '@/hooks/useReminder';
import { DoubleTapFilter } from '@/logic/DoubleTapFilter';
import { resolveColorScheme } from '@/logic/settings';
import { DoubleTapContext } from '@/store/DoubleTapContext';
import { useServices } from '@/store/ServicesContext';
import { StoresProvider, useSettings, useStores } from '@/store/StoresContext';
import { ThemeContext } from '@/store/ThemeContext';
import { ToastProvider } from '@/store/ToastContext';
import { FONT_ASSETS } from '@/theme/fonts';
import { PALETTES } from '@/theme/palette';

function ForegroundTasks(): ReactNode {
  const { writeQueue } = useStores();
  const { synchronizeReminder } = useReminder();
  useForegroundEffect(() => {
    void writeQueue.flushJobs();
    synchronizeReminder();
  });
  return null;
}

/** Keeps the splash screen up until the fonts and the stored theme are known, so that no wrong theme flashes. */
function ThemedRoot({ children }: PropsWithChildren): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { appearance } = useServices();
  const { status, settings } = useSettings();
  const colorScheme = resolveColorScheme(settings.theme, useColorScheme() === 'dark');
  const { background } = PALETTES[colorScheme];
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'LOADING';

  useEffect(() => {
    if (!isReady) return;
    void setBackgroundColorAsync(background);
    SplashScreen.hide();
  }, [isReady, background]);

  useEffect(() => appearance.applyTheme(settings.theme), [appearance, settings.theme]);

  if (!isReady) return null;
  const systemBarStyle = colorScheme === 'dark' ? 'light' : 'dark';
  const navigationTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeContext value={colorScheme}>
      <ThemeProvider value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background } }}>
        <StatusBar style={systemBarStyle} />
        <NavigationBar style={systemBarStyle} />
        <ForegroundTasks />
        {children}
      </ThemeProvider>
    </ThemeContext>
  );
}

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  const [doubleTapFilter] = useState(() => new DoubleTapFilter());
  return (
    <GestureHandlerRootView>
      <StoresProvider>
        <DoubleTapContext value={doubleTapFilter}>
          <ToastProvider>
            <ThemedRoot>{children}</ThemedRoot>
          </ToastProvider>
        </DoubleTapContext>
      </StoresProvider>
    </GestureHandlerRootView>
  );
}
