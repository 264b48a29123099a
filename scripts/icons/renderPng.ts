import type { Page, ViewportSize } from '@playwright/test';

/** Rasterizes `svg` at `size` pixels. Unpainted areas stay transparent. */
export async function renderPng(page: Page, svg: string, size: ViewportSize): Promise<Buffer> {
  await page.setViewportSize(size);
  await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
  return page.screenshot({ omitBackground: true });
}
