import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../paths';
import { launchChromium } from '../preview/chromium';

import { ICON_VARIANTS } from './iconVariants';
import { renderPng } from './renderPng';

async function writeIcons(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage();
  for (const { fileName, sizePx, svg } of ICON_VARIANTS) {
    const png = await renderPng(page, svg, { width: sizePx, height: sizePx });
    await writeFile(path.join(ROOT_DIRECTORY, 'assets', fileName), png);
    console.log(`assets/${fileName}: ${sizePx} x ${sizePx}`);
  }
  await browser.close();
}

void writeIcons();
