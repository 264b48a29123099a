export type ColorScheme = 'light' | 'dark';

const FILL_COLORS = {
  accentFill: '#F5C24B',
  teamAFill: '#F5C24B',
  teamBFill: '#55CCD6',
  dangerFill: '#FF8073',
  textOnFill: '#191305',
  greenCard: '#5FCB84',
  yellowCard: '#FFE14D',
  redCard: '#FF6B5C',
};

const DARK_PALETTE = {
  ...FILL_COLORS,
  background: '#0D0C0B',
  surface: '#181511',
  surfaceRaised: '#252017',
  border: 'rgba(226,184,92,0.2)',
  scrim: 'rgba(0,0,0,0.68)',
  textPrimary: '#F7F0DF',
  textSecondary: '#B5A888',
  accentText: '#F5C24B',
  accentTint: '#3B311A',
  teamAText: '#F5C24B',
  teamATint: '#3B311A',
  teamACourt: '#251F14',
  teamBText: '#55CCD6',
  teamBTint: '#223231',
  teamBCourt: '#1C201D',
  danger: '#FF8073',
  dangerTint: '#3D2621',
  /** The centre of the radial gradient at the top edge, which fades to `background`. */
  backgroundGradient: '#2B2413',
};

export type Palette = typeof DARK_PALETTE;
export type ColorToken = keyof Palette;

const LIGHT_PALETTE: Palette = {
  ...FILL_COLORS,
  background: '#FAF6EC',
  surface: '#FFFFFF',
  surfaceRaised: '#F2E9D5',
  border: 'rgba(140,98,16,0.26)',
  scrim: 'rgba(0,0,0,0.6)',
  textPrimary: '#211C13',
  textSecondary: '#675A42',
  accentText: '#855600',
  accentTint: '#FDF3DC',
  teamAText: '#855600',
  teamATint: '#FDF3DC',
  teamACourt: '#FEFBF3',
  teamBText: '#006670',
  teamBTint: '#E2F6F8',
  teamBCourt: '#F4FCFC',
  danger: '#B3261E',
  dangerTint: '#F8DFDB',
  backgroundGradient: '#F9E7BF',
};

export const PALETTES: Record<ColorScheme, Palette> = { dark: DARK_PALETTE, light: LIGHT_PALETTE };
