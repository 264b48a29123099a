import type { AdCreative } from '@/services/types';

const BANNER_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 50" font-family="sans-serif">
  <rect width="320" height="50" fill="#16324F"/>
  <text x="16" y="31" font-size="15" font-weight="700" fill="#FFFFFF">Gripline kabaddi mat shoes</text>
</svg>`;

export const FAKE_AD_CREATIVE: AdCreative = {
  imageUri: `data:image/svg+xml;base64,${btoa(BANNER_SVG)}`,
  altText: 'Gripline kabaddi mat shoes',
  targetUrl: 'https://example.com/',
};
