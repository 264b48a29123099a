import path from 'node:path';

import sumBy from 'lodash/sumBy';

import { AppDriver } from '../preview/AppDriver';
import { launchChromium, PHONE_CONTEXT_OPTIONS } from '../preview/chromium';
import { startPreview } from '../preview/startPreview';
import { runRecordings } from '../replay/runRecordings';

import { replayThroughScreens, type ReplayReport } from './replayThroughScreens';

function formatGestureMean(reports: ReplayReport[]): string {
  const raidCount = sumBy(reports, 'raidCount');
  return `${(sumBy(reports, 'raidGestureCount') / raidCount).toFixed(2)} gestures per raid over ${raidCount} raids`;
}

async function replayFiles(inputPaths: string[]): Promise<void> {
  const preview = await startPreview();
  const browser = await launchChromium();
  const reports: ReplayReport[] = [];
  try {
    await runRecordings(inputPaths, async (recording, filePath) => {
      const page = await browser.newPage(PHONE_CONTEXT_OPTIONS);
      await page.goto(preview.url);
      const report = await replayThroughScreens(new AppDriver(page), recording);
      await page.close();
      reports.push(report);
      console.log(`${path.basename(filePath)}: ${report.finalScore}, ${formatGestureMean([report])}`);
    });
    if (reports.length > 1) console.log(`Pooled: ${formatGestureMean(reports)}`);
  } finally {
    await browser.close();
    preview.stop();
  }
}

void replayFiles(process.argv.slice(2));
