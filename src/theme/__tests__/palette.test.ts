import { hex as getContrastRatio } from 'wcag-contrast';

import { PALETTES, type ColorToken } from '../palette';

const TEXT_TOKENS: ColorToken[] = [
  'textPrimary',
  'textSecondary',
  'accentText',
  'teamAText',
  'teamBText',
  'danger',
];
const SURFACE_TOKENS: ColorToken[] = ['background', 'backgroundGradient', 'surface', 'surfaceRaised'];

const COLOR_PAIRS: ColorToken[][] = [
  ...TEXT_TOKENS.flatMap((text) => SURFACE_TOKENS.map((surface) => [text, surface])),
  ['accentText', 'accentTint'],
  ['teamAText', 'teamATint'],
  ['teamBText', 'teamBTint'],
  ['danger', 'dangerTint'],
  ['textPrimary', 'dangerTint'],
  ['accentText', 'dangerTint'],
  ['textOnFill', 'accentFill'],
  ['textOnFill', 'teamAFill'],
  ['textOnFill', 'teamBFill'],
  ['textOnFill', 'dangerFill'],
];

describe.each(Object.entries(PALETTES))('the %s palette', (_, palette) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5:1', (text, background) => {
    expect(getContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(4.5);
  });
});
