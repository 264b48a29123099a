import { test as baseTest } from '@playwright/test';

import type { Match } from '@/logic/match/types';

import { createStoredValues } from '../dev/sample/sampleData';
import { AppDriver } from '../scripts/preview/AppDriver';
import { seedStorage } from '../scripts/preview/seedStorage';

export const test = baseTest.extend<{ driver: AppDriver }>({
  driver: ({ page }, provideFixture) => provideFixture(new AppDriver(page)),
});

export async function openMatch({ page }: AppDriver, match: Match, path = `/match/${match.config.id}/live`) {
  await seedStorage(page, await createStoredValues({ teams: [], matches: [match] }));
  await page.goto(path);
}

/** Taps a button that shares a file, which the preview downloads. */
export async function shareFile(driver: AppDriver, buttonName: string) {
  const [download] = await Promise.all([driver.page.waitForEvent('download'), driver.tapButtons(buttonName)]);
  return { name: download.suggestedFilename(), path: await download.path() };
}
