import mapValues from 'lodash/mapValues';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/store/ThemeContext';
import { PALETTES, type Palette } from '@/theme/palette';

/** Builds one style sheet per palette and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
): () => Styles {
  const styleSheets = mapValues(PALETTES, (palette) => StyleSheet.create<Styles>(defineStyles(palette)));
  return function useStyles(): Styles {
    return styleSheets[useTheme().colorScheme];
  };
}
