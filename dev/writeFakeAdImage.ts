import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { renderPng } from '../scripts/icons/renderPng';
import { launchChromium } from '../scripts/preview/chromium';

const BANNER_SVG = `<svg viewBox="0 0 320 50" font-family="Helvetica, Arial, sans-serif">
  <rect width="320" height="50" fill="#16324F"/>
  <path d="M12 35l8-20h5l-8 20zm9 0l8-20h5l-8 20zm9 0l8-20h5l-8 20z" fill="#FF9D5C"/>
  <text x="54" y="23" font-size="14" font-weight="700" fill="#FFFFFF">Kabaddi mat shoes</text>
  <text x="54" y="38" font-size="11" fill="#C3D5E8">Sample ad</text>
  <rect x="222" y="12" width="62" height="26" rx="13" fill="#FF9D5C"/>
  <text x="253" y="29" font-size="12" font-weight="700" fill="#16324F" text-anchor="middle">Shop</text>
</svg>`;

/** Stores the banner as a PNG data URI, which loads offline. React Native's Image cannot decode SVG. */
async function writeFakeAdImage(): Promise<void> {
  const browser = await launchChromium();
  const png = await renderPng(await browser.newPage(), BANNER_SVG, { width: 640, height: 100 });
  await browser.close();
  const dataUri = `data:image/png;base64,${png.toString('base64')}`;
  await writeFile(path.join(__dirname, 'fakeAdImage.json'), `${JSON.stringify({ dataUri }, null, 2)}\n`);
}

void writeFakeAdImage();
