export type Spacing = 0 | 4 | 8 | 12 | 16 | 24 | 32;

export const RADII = { input: 14, card: 16, sheet: 22, pill: 999 };
export const SCREEN_PADDING = 16;
export const MAX_CONTENT_WIDTH = 640;
export const MIN_TOUCH_SIZE = 44;
export const DISABLED_OPACITY = 0.45;

/** Centres a screen's content and caps its width on tablets. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_PADDING,
} as const;
