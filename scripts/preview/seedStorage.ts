import type { Page } from '@playwright/test';

/** Fills the preview's storage before the app first loads. A reload keeps what the app has written since. */
export async function seedStorage(page: Page, values: Map<string, string>): Promise<void> {
  await page.addInitScript(
    (entries) => {
      if (localStorage.length === 0) for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    [...values],
  );
}
