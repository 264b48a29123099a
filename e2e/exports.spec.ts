import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { SCENE_MATCHES } from '../scripts/screenshots/sceneData';

import { openMatch, shareFile, test } from './fixtures';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

test('the result image is 1080 x 1350', async ({ driver }) => {
  await openMatch(driver, SCENE_MATCHES.won);

  await driver.tapButtons('Export', 'Result image');
  const png = readFileSync((await shareFile(driver, 'Share image')).path);

  expect([png.readUInt32BE(PNG_WIDTH_OFFSET), png.readUInt32BE(PNG_HEIGHT_OFFSET)]).toEqual([1080, 1350]);
});

for (const matchName of ['longNamesClose', 'longNamesOneSided', 'wonOnTieBreak'] as const) {
  test(`the score sheet of ${matchName} prints on one A4 page`, async ({ driver, context }) => {
    await openMatch(driver, SCENE_MATCHES[matchName]);
    await driver.tapButtons('Export');
    const html = readFileSync((await shareFile(driver, 'Score sheet')).path, 'utf8');

    const printPage = await context.newPage();
    await printPage.setContent(html);
    const pdf = await printPage.pdf({ preferCSSPageSize: true });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}

test('a backup file restores a match after Delete all data', async ({ driver, page }) => {
  await openMatch(driver, SCENE_MATCHES.tied, '/settings');
  const backup = await shareFile(driver, 'Back up to a file');
  await driver.tapButtons('Delete all data', 'Delete all', 'OK');

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    driver.tapButtons('Restore from a file'),
  ]);
  await fileChooser.setFiles(backup.path);
  await driver.tapButtons('Restore', 'OK');
  await driver.tapControl('tab', 'History');

  await expect(driver.getControl('button', /^Tigers 34, Hawks 34/)).toBeVisible();
});
