import path from 'node:path';

import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '../paths';
import { runExpoExport } from '../runExpoExport';

/** Concurrent runs set PREVIEW_DIRECTORY, because an export first deletes its output directory. */
export const PREVIEW_DIRECTORY = path.resolve(
  process.env.PREVIEW_DIRECTORY ?? path.join(BUILD_DIRECTORY, 'preview'),
);

/** Exports the dev entry for the browser as a release build. */
export function exportPreview(): void {
  runExpoExport(path.join(ROOT_DIRECTORY, 'dev'), PREVIEW_DIRECTORY, ['--platform', 'web']);
}
