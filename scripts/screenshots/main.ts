import path from 'node:path';

import type { Browser, Page } from '@playwright/test';

import { createStoredValues } from '../../dev/sample/sampleData';
import { BUILD_DIRECTORY } from '../paths';
import { AppDriver } from '../preview/AppDriver';
import { launchChromium, PHONE_CONTEXT_OPTIONS } from '../preview/chromium';
import { seedStorage } from '../preview/seedStorage';
import { startPreview } from '../preview/startPreview';

import { LIVE_SCENES } from './liveScenes';
import { REVIEW_SCENES } from './reviewScenes';
import type { Scene } from './scene';
import { SCENE_EPOCH_MS } from './sceneData';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots');
const COLOR_SCHEMES = ['dark', 'light'] as const;
const KEYBOARD_HEIGHT = 290;
const ANIMATION_TIMEOUT_MS = 450;
const VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  'phone-landscape': { width: 844, height: 390 },
  'small-landscape': { width: 640, height: 360 },
  'tablet-landscape': { width: 1180, height: 820 },
};

interface Capture {
  fileName: string;
  scene: Scene;
  viewport: { width: number; height: number };
  colorScheme: 'dark' | 'light';
}

/** Reserves room for a status bar and a home bar, or for a notch at each side of a phone in landscape. */
async function emulateSafeArea(page: Page, { width, height }: Capture['viewport']): Promise<void> {
  const hasNotch = Math.min(width, height) === VIEWPORTS.phone.width;
  const notchInsets = width > height ? { left: 47, right: 47, bottom: 21 } : { top: 47, bottom: 34 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? notchInsets : { top: 24, bottom: 16 },
  });
}

/** Scales all body text alike. A phone scales less where the app sets a lower limit. */
async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.locator('[dir="auto"]').evaluateAll((elements: HTMLElement[], scale) => {
    const fontSizes = elements.map((element) => parseFloat(getComputedStyle(element).fontSize));
    fontSizes.forEach((fontSize, index) => {
      if (fontSize < 24) elements[index]?.style.setProperty('font-size', `${fontSize * scale}px`);
    });
  }, fontScale);
}

async function captureScene(
  browser: Browser,
  baseURL: string,
  { fileName, scene, viewport, colorScheme }: Capture,
): Promise<void> {
  const page = await browser.newPage({
    ...PHONE_CONTEXT_OPTIONS,
    baseURL,
    viewport,
    colorScheme,
    deviceScaleFactor: 1.5,
  });
  await emulateSafeArea(page, viewport);
  const values = await createStoredValues(scene.data ?? { teams: [], matches: [] });
  await seedStorage(page, new Map([...values, ...Object.entries(scene.storedValues ?? {})]));
  if (scene.initScript) await page.addInitScript(scene.initScript);
  await page.clock.setSystemTime(SCENE_EPOCH_MS);
  await page.goto(scene.path);
  await page.getByRole('heading').first().waitFor();
  await scene.prepare?.(new AppDriver(page));
  if (scene.keyboard) {
    await page.addStyleTag({
      content: `#root { height: calc(100% - ${KEYBOARD_HEIGHT}px); overflow: hidden }`,
    });
  }
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  if (scene.fontScale) await scaleText(page, scene.fontScale);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
  await page.close();
}

function listCaptures(): Capture[] {
  return Object.entries({ ...LIVE_SCENES, ...REVIEW_SCENES }).flatMap(([sceneName, scene]) =>
    Object.entries(VIEWPORTS)
      .filter(([, { width, height }]) => width < height || scene.landscape)
      .flatMap(([viewportName, viewport]) =>
        COLOR_SCHEMES.map((colorScheme) => ({
          fileName: `${viewportName}/${sceneName}.${colorScheme}.png`,
          scene,
          viewport,
          colorScheme,
        })),
      ),
  );
}

/** `filter` is matched against file names such as "phone/live-running.dark.png". */
async function captureScreenshots(filter: RegExp): Promise<void> {
  const preview = await startPreview();
  const browser = await launchChromium();
  const pendingCaptures = listCaptures().filter(({ fileName }) => filter.test(fileName));
  console.log(`Capturing ${pendingCaptures.length} screenshots into ${OUTPUT_DIRECTORY}`);

  async function runWorker(): Promise<void> {
    for (let capture = pendingCaptures.shift(); capture; capture = pendingCaptures.shift()) {
      try {
        await captureScene(browser, preview.url, capture);
      } catch (error) {
        process.exitCode = 1;
        console.error(`${capture.fileName}: ${String(error)}`);
      }
    }
  }

  await Promise.all([runWorker(), runWorker(), runWorker()]);
  await browser.close();
  preview.stop();
}

void captureScreenshots(new RegExp(process.argv[2] ?? ''));
