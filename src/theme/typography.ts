import type { TextStyle } from 'react-native';

import type { FONT_ASSETS } from './fonts';

/** The largest system text scale that scrolling content follows. */
export const MAX_FONT_SCALE = 1.6;
/** The same limit for titles, tables and layouts that do not scroll. */
export const MAX_FIXED_LAYOUT_FONT_SCALE = 1.2;

/** No style sets `lineHeight`, which would clip the system font that draws Indic and Arabic names on Android. */
export const TEXT_STYLES = {
  score: { fontFamily: 'Sora_700Bold', fontSize: 56, fontVariant: ['tabular-nums'] },
  title: { fontFamily: 'CormorantGaramond_700Bold', fontSize: 32, fontVariant: ['lining-nums'] },
  smallTitle: { fontFamily: 'CormorantGaramond_700Bold', fontSize: 24, fontVariant: ['lining-nums'] },
  largeNumber: { fontFamily: 'SpaceGrotesk_700Bold', fontSize: 34 },
  mediumNumber: { fontFamily: 'SpaceGrotesk_700Bold', fontSize: 21 },
  number: { fontFamily: 'SpaceGrotesk_700Bold', fontSize: 16 },
  smallNumber: { fontFamily: 'SpaceGrotesk_700Bold', fontSize: 14 },
  button: { fontFamily: 'Sora_700Bold', fontSize: 16 },
  body: { fontFamily: 'Sora_400Regular', fontSize: 15 },
  strong: { fontFamily: 'Sora_600SemiBold', fontSize: 15 },
  small: { fontFamily: 'Sora_400Regular', fontSize: 13 },
  smallStrong: { fontFamily: 'Sora_600SemiBold', fontSize: 13 },
  caption: { fontFamily: 'Sora_400Regular', fontSize: 12 },
  captionStrong: { fontFamily: 'Sora_700Bold', fontSize: 12 },
  sectionLabel: { fontFamily: 'Sora_700Bold', fontSize: 12, letterSpacing: 1.3, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof FONT_ASSETS }>;

export type TextVariant = keyof typeof TEXT_STYLES;
