import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '../paths';
import { runExpoExport } from '../runExpoExport';

import { findDevSources } from './findDevSources';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'bundles');

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform: Platform): void {
  const bundlePath = readJson<ExportMetadata>('metadata.json').fileMetadata[platform].bundle;
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const devSources = findDevSources(sources);
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development modules: ${devSources.join(', ')}`);
  }
  const sizeMb = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB, ${sources.length} modules, none from dev/ or test/`);
}

const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
runExpoExport(ROOT_DIRECTORY, OUTPUT_DIRECTORY, [
  ...platformFlags,
  ...process.argv.slice(2),
  '--source-maps',
]);
PLATFORMS.forEach(checkBundle);
