import { DEFAULT_MATCH_OPTIONS, type MatchOptions } from './setup/matchOptions';

export type ThemePreference = 'SYSTEM' | 'LIGHT' | 'DARK';

export interface Settings {
  theme: ThemePreference;
  reminderOn: boolean;
  /** Local time as "HH:mm". */
  reminderTime: string;
  /** Set when the reminder was turned off because notification permission is missing. */
  reminderPermissionDenied: boolean;
  haptics: boolean;
  /** The options of the last match started, which New Match opens with. */
  lastMatchOptions: MatchOptions;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'SYSTEM',
  reminderOn: false,
  reminderTime: '18:00',
  reminderPermissionDenied: false,
  haptics: true,
  lastMatchOptions: DEFAULT_MATCH_OPTIONS,
};

export function resolveColorScheme(theme: ThemePreference, isSystemDark: boolean): 'light' | 'dark' {
  return theme === 'DARK' || (theme === 'SYSTEM' && isSystemDark) ? 'dark' : 'light';
}
