import { Appearance } from 'react-native';

import type { AppearanceService } from './types';

const COLOR_SCHEMES = { SYSTEM: 'unspecified', LIGHT: 'light', DARK: 'dark' } as const;

export const appearance: AppearanceService = {
  applyTheme: (theme) => Appearance.setColorScheme(COLOR_SCHEMES[theme]),
};
