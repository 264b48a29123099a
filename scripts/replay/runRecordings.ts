import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { readRecordedMatch, type RecordedMatch } from './recordedMatch';

function listRecordingFiles(inputPath: string): string[] {
  if (!statSync(inputPath, { throwIfNoEntry: false })?.isDirectory()) return [inputPath];
  return readdirSync(inputPath)
    .filter((fileName) => fileName.toLowerCase().endsWith('.json'))
    .sort()
    .map((fileName) => path.join(inputPath, fileName));
}

/** Runs `verify` on every recording in `inputPaths`, prints the failures and the totals, and sets the exit code. */
export async function runRecordings(
  inputPaths: string[],
  verify: (recording: RecordedMatch, filePath: string) => void | Promise<void>,
): Promise<void> {
  const filePaths = inputPaths.flatMap(listRecordingFiles);
  if (filePaths.length === 0) {
    console.error('No recording found; expected one or more paths to .json files or to directories of them');
    process.exitCode = 2;
    return;
  }

  let failedCount = 0;
  for (const filePath of filePaths) {
    try {
      await verify(readRecordedMatch(filePath), filePath);
    } catch (error) {
      failedCount += 1;
      console.log(`FAIL ${filePath}: ${error instanceof Error ? error.message : String(error)}`);
    }
  }
  console.log(`${filePaths.length - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount === 0 ? 0 : 1;
}
