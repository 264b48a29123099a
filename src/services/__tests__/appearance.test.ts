import { Appearance } from 'react-native';

import { appearance } from '../appearance';

test.each([
  ['SYSTEM', 'unspecified'],
  ['LIGHT', 'light'],
  ['DARK', 'dark'],
] as const)('theme %s sets the native colour scheme to "%s"', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  appearance.applyTheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
