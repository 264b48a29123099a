import { createContext, use } from 'react';

import { PALETTES, type ColorScheme, type Palette } from '@/theme/palette';

export const ThemeContext = createContext<ColorScheme>('dark');

export function useTheme(): { colorScheme: ColorScheme; palette: Palette } {
  const colorScheme = use(ThemeContext);
  return { colorScheme, palette: PALETTES[colorScheme] };
}
