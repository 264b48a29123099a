import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { createStoredValues } from '../dev/sample/sampleData';
import { seedStorage } from '../scripts/preview/seedStorage';
import { SAMPLE_DATA } from '../scripts/screenshots/sceneData';
import { createTestMatch, createTouchRaid, FINISH_FROM_FIRST_HALF, playMatch } from '../test/matchBuilders';

import { openMatch, shareFile, test } from './fixtures';

test('a match is finished, opened from History and shared with the network off', async ({
  driver,
  page,
  context,
}) => {
  await page.goto('/');
  await driver.getControl('button', 'New match').waitFor();
  await context.setOffline(true);

  await driver.startMatch('Tigers', 'Hawks');
  await driver.tapButtons('A1');
  await driver.tapControl('checkbox', 'Touched: B1');
  await driver.tapButtons(/^Confirm/);
  await driver.endFirstHalf();
  await driver.finishMatch();
  await driver.tapButtons('Back');
  await driver.tapControl('tab', 'History');
  await driver.tapButtons(/^Tigers 1, Hawks 0/);
  const file = await shareFile(driver, 'Share');

  expect(file.name).toMatch(/^Tigers v Hawks [\d-]+\.txt$/);
  expect(readFileSync(file.path, 'utf8')).toContain('Tigers 1–0 Hawks');
});

test('a swipe deletes a match after a confirmation', async ({ driver, page }) => {
  await openMatch(driver, playMatch(...FINISH_FROM_FIRST_HALF), '/history');

  await driver.swipeLocatorLeft(driver.getControl('button', /^Tigers 0, Hawks 0/));
  await driver.tapLocator(page.getByText('Delete', { exact: true }));
  await driver.tapButtons('Delete match');

  await expect(page.getByText('Finished matches appear here')).toBeVisible();
});

test('a swiped row closes when the list reuses it for another match', async ({ driver, page }) => {
  await seedStorage(page, await createStoredValues(SAMPLE_DATA));
  await page.goto('/history');
  const firstCard = driver.getControl('button', / win by /).first();
  await driver.swipeLocatorLeft(firstCard);

  await driver.fillField('Search by team name', 'Queens');

  await expect(firstCard).toContainText('Hill Queens');
  await expect(firstCard).toBeInViewport({ ratio: 0.99 });
});

test('a long press logs an empty raid without opening Event Entry', async ({ driver, page }) => {
  await openMatch(driver, createTestMatch());

  await driver.longPressLocator(driver.getControl('button', 'A3'));

  await expect(page.getByText('A3: empty raid')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a double tap on Raid does not reach the Confirm button that opens under the finger', async ({
  driver,
  page,
}) => {
  await page.clock.install();
  await openMatch(driver, playMatch(createTouchRaid('A1', ['B1', 'B2', 'B3', 'B4', 'B5', 'B6'])));
  await driver.getControl('button', 'Raid · Hawks').waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.touchscreen.tap(260, 810);
  await page.clock.runFor(200);
  await driver.getControl('button', /^Confirm/).waitFor();
  await page.touchscreen.tap(260, 810);
  await page.clock.resume();
  await driver.tapButtons('Cancel');

  await expect(driver.getControl('button', 'Raid · Hawks')).toBeVisible();
});

test('going back through the browser history pauses the match', async ({ driver, page }) => {
  await openMatch(driver, createTestMatch(), '/');
  await driver.tapButtons('Resume match', 'Start');

  await page.goBack();

  await driver.getControl('button', 'Resume match').waitFor();
  await expect(page.getByText('Paused')).toBeVisible();
});
