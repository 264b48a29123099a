import { LOGO_CIRCLES } from '@/theme/logoGeometry';

const BACKGROUND_COLOR = '#F5C24B';
const LOGO_COLOR = '#191305';
/** Android reads only the alpha channel of monochrome and notification icons. */
const MASK_COLOR = '#FFFFFF';
/** An adaptive icon shows the central 72 dp of its 108 dp layers. */
const ADAPTIVE_SCALE = 72 / 108;

function drawBackground(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="${BACKGROUND_COLOR}"/>`;
}

function drawLogo(color: string, scale = 1): string {
  const circles = LOGO_CIRCLES.map(({ cx, cy, r }) => `<circle cx="${cx}" cy="${cy}" r="${r}"/>`);
  return `<g fill="${color}" transform="scale(${scale})" transform-origin="50 50">${circles.join('')}</g>`;
}

function createSvg(...layers: string[]): string {
  return `<svg viewBox="0 0 100 100">${layers.join('')}</svg>`;
}

const ROUNDED_ICON_SVG = createSvg(drawBackground(24), drawLogo(LOGO_COLOR));

export const ICON_VARIANTS = [
  { fileName: 'icon.png', sizePx: 1024, svg: createSvg(drawBackground(0), drawLogo(LOGO_COLOR)) },
  { fileName: 'adaptive-icon.png', sizePx: 1024, svg: createSvg(drawLogo(LOGO_COLOR, ADAPTIVE_SCALE)) },
  { fileName: 'monochrome-icon.png', sizePx: 1024, svg: createSvg(drawLogo(MASK_COLOR, ADAPTIVE_SCALE)) },
  { fileName: 'notification-icon.png', sizePx: 96, svg: createSvg(drawLogo(MASK_COLOR, 1.35)) },
  { fileName: 'splash-icon.png', sizePx: 1024, svg: ROUNDED_ICON_SVG },
  { fileName: 'favicon.png', sizePx: 48, svg: ROUNDED_ICON_SVG },
];
