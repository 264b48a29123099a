import { expect, type Locator } from '@playwright/test';

import { SCENE_MATCHES } from '../scripts/screenshots/sceneData';

import { openMatch, test } from './fixtures';

/** Returns the labels of the controls that are smaller than 44 points or partly off screen. */
function findUnreachableControls(controls: Locator) {
  return controls.evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { width, height, left, right, top, bottom } = element.getBoundingClientRect();
        return (
          Math.round(Math.min(width, height)) < 44 ||
          left < 0 ||
          top < 0 ||
          right > innerWidth ||
          bottom > innerHeight
        );
      })
      .map((element) => element.ariaLabel ?? element.textContent),
  );
}

for (const viewport of [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
]) {
  test.describe(`at ${viewport.width} x ${viewport.height} with long names and three-digit scores`, () => {
    test.use({ viewport });
    test.beforeEach(({ driver }) => openMatch(driver, SCENE_MATCHES.longNamesLive));

    test('every control of Live Scoreboard is on screen and large enough', async ({ driver, page }) => {
      await driver.getControl('button', /^Raid/).waitFor();

      await expect.poll(() => findUnreachableControls(page.getByRole('button'))).toEqual([]);
    });

    test('every control of Event Entry is on screen and large enough', async ({ driver, page }) => {
      await driver.tapButtons(/^Raid/);

      await expect(driver.getControl('switch', 'Bonus')).toBeInViewport({ ratio: 1 });
      const controls = page.getByRole('dialog').locator('[role=button], [role=radio], [role=checkbox]');
      await expect.poll(() => findUnreachableControls(controls)).toEqual([]);
    });
  });
}
