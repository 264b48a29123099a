import { startPreview } from './startPreview';

/** Playwright's global setup. Workers inherit PREVIEW_URL, and the returned function is the teardown. */
export default async function setUpPreview(): Promise<() => void> {
  const preview = await startPreview();
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
