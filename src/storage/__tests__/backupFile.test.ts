import noop from 'lodash/noop';
import set from 'lodash/set';

import {
  createBackupText,
  getSortedMatchIds,
  launchPopulatedStores,
  launchStores,
  readScoresAfterRelaunch,
  restoreBackupText,
} from '../../../test/storeBuilders';
import { readBackupFile, type BackupErrorCode } from '../backupFile';

/** Holds "finished", "abandoned" and, at index 2, "live". */
let backupText: string;

beforeAll(async () => {
  backupText = await createBackupText(await launchPopulatedStores());
});

function setBackupField(path: string, value: unknown): string {
  return JSON.stringify(set(JSON.parse(backupText), path, value));
}

async function expectRejectionWithoutChanges(text: string, code: BackupErrorCode) {
  const stores = await launchStores();

  await expect(restoreBackupText(stores, text)).rejects.toMatchObject({ code });

  expect(stores.storage.values.size).toBe(0);
  expect(getSortedMatchIds(stores)).toEqual([]);
  expect(stores.teamStore.getSnapshot().teams).toEqual([]);
}

test.each([30, 1000, -1000, -1])('a file that ends at offset %i is TRUNCATED', async (endOffset) => {
  await expectRejectionWithoutChanges(backupText.slice(0, endOffset), 'TRUNCATED');
});

test.each([
  ['an empty file', ''],
  ['a CSV file', 'Team,Score\r\nTigers,38'],
  ['JSON null', 'null'],
  ['a JSON array', '[]'],
  ['the backup of another app', '{"fileType":"other","formatVersion":1,"teams":[],"matches":[]}'],
])('%s is FOREIGN', async (_description, text) => {
  await expectRejectionWithoutChanges(text, 'FOREIGN');
});

test('a file with a higher formatVersion is NEWER_FORMAT, whatever its other fields', async () => {
  await expectRejectionWithoutChanges('{"fileType":"raidbook-backup","formatVersion":2}', 'NEWER_FORMAT');
});

test.each([
  ['no formatVersion', 'formatVersion', undefined],
  ['no match list', 'matches', undefined],
  ['a raid by a reserve', 'matches[2].events[0].raiderId', 'A9'],
  ['an unknown defender', 'matches[2].events[0].defendersOut', ['B99']],
  ['an unknown event type', 'matches[2].events[0].type', 'PENALTY'],
  ['eight starters', 'matches[2].config.players[7].starter', true],
  ['a negative clock', 'matches[2].progress.elapsedInPeriodMs', -1],
  ['a duplicate match id', 'matches[2].config.id', 'finished'],
  ['a match id with a slash', 'matches[2].config.id', 'a/b'],
  ['a 31-character team name in a match', 'matches[2].config.teamAName', 'T'.repeat(31)],
  ['a 31-character name of a saved team', 'teams[0].name', 'T'.repeat(31)],
  ['a blank team name', 'teams[0].name', ' '],
  ['a duplicate team id', 'teams[1].id', 'tigers'],
  ['a saved squad with six starters', 'teams[0].players[0].starter', false],
  [
    'a match that finished in the first half',
    'matches[2].progress.ending',
    { status: 'FINISHED', finishedAt: '2027-01-09T17:00:00.000Z' },
  ],
])('a file with %s is CORRUPT', async (_description, path, value) => {
  await expectRejectionWithoutChanges(setBackupField(path, value), 'CORRUPT');
});

test('a file with 3,001 matches is TOO_MANY_MATCHES', async () => {
  await expectRejectionWithoutChanges(setBackupField('matches', Array(3001).fill({})), 'TOO_MANY_MATCHES');
});

test('a file over 200 MB is TOO_LARGE and is not read', async () => {
  const file = { byteCount: 200_000_001, readText: jest.fn() };

  await expect(readBackupFile(file, noop)).rejects.toMatchObject({ code: 'TOO_LARGE' });

  expect(file.readText).not.toHaveBeenCalled();
});

test('a file of exactly 200 MB is read', async () => {
  const backup = await readBackupFile({ byteCount: 200_000_000, readText: async () => backupText }, noop);

  expect(backup.matches).toHaveLength(3);
});

function indentJson(text: string): string {
  return `${JSON.stringify(JSON.parse(text), null, 2)}\n`;
}

test.each([
  ['a byte order mark', (text: string) => `\uFEFF${text}`],
  ['indentation', indentJson],
  ['CRLF line endings', (text: string) => indentJson(text).replaceAll('\n', '\r\n')],
])('a file saved again with %s is restored', async (_description, transformText) => {
  const stores = await launchStores();

  await restoreBackupText(stores, transformText(backupText));

  expect(await readScoresAfterRelaunch(stores)).toEqual({ finished: '2–0', abandoned: '3–0', live: '1–0' });
});
