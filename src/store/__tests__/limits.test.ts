import range from 'lodash/range';

import type { MatchCommand } from '@/logic/match/commands';
import type { MatchRecord } from '@/logic/match/types';

import { createTestMatch, createTouchRaid } from '../../../test/matchBuilders';
import {
  addMatch,
  createBackupText,
  getMatchRecord,
  getSortedMatchIds,
  launchPopulatedStores,
  launchStores,
  readMatch,
  readScores,
  readScoresAfterRelaunch,
  relaunchStores,
  restoreBackupText,
  waitUntilIdle,
  type TestStores,
} from '../../../test/storeBuilders';
import { planRestore, restoreBackup } from '../backup';

function createRecords(matchCount: number): MatchRecord[] {
  const record = getMatchRecord(createTestMatch());
  return range(matchCount).map((index) => ({ ...record, config: { ...record.config, id: `copy-${index}` } }));
}

/** The match "long" has 2,000 events and stands at 6–1999. */
async function launchWithFullEventLog(): Promise<TestStores> {
  const stores = await launchStores();
  const technicalPoints = Array<MatchCommand>(1999).fill({ type: 'TECHNICAL_POINT', team: 'B' });
  await addMatch(
    stores,
    'long',
    createTouchRaid('A1', ['B1', 'B2', 'B3', 'B4', 'B5', 'B6']),
    ...technicalPoints,
  );
  return stores;
}

test('a restore may bring the match count to 3,000', async () => {
  const plan = planRestore(await launchPopulatedStores(), { teams: [], matches: createRecords(2997) });

  expect(plan.matches).toHaveLength(2997);
});

test('a restore that would bring the match count to 3,001 is TOO_MANY_MATCHES', async () => {
  const stores = await launchPopulatedStores();

  expect(() => planRestore(stores, { teams: [], matches: createRecords(2998) })).toThrow('TOO_MANY_MATCHES');
});

test('a restore of several batches stores every match and reports progress after each batch', async () => {
  const stores = await launchStores();
  const onProgress = jest.fn();

  await restoreBackup(stores, planRestore(stores, { teams: [], matches: createRecords(35) }), onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  expect(getSortedMatchIds(await relaunchStores(stores))).toHaveLength(35);
});

test('a match with 2,000 events is backed up and restored', async () => {
  const stores = await launchStores();

  await restoreBackupText(stores, await createBackupText(await launchWithFullEventLog()));

  expect(await readScoresAfterRelaunch(stores)).toEqual({ long: '6–1999' });
});

test('a match with 2,000 events stays readable after an edit that would add a LONA event', async () => {
  const stores = await launchWithFullEventLog();
  const { events } = await readMatch(stores, 'long');
  const raid = createTouchRaid('A1', ['B1', 'B2', 'B3', 'B4', 'B5', 'B6', 'B7']);

  stores.matchStore.dispatchCommand('long', { type: 'EDIT_RAID', eventId: events[0]!.id, raid });
  await waitUntilIdle();

  expect(await readScoresAfterRelaunch(stores)).toEqual(await readScores(stores));
});

test('team names of 30 characters with combining marks are backed up and restored', async () => {
  const name = 'किं'.repeat(30);
  const source = await launchStores();
  source.teamStore.saveTeams([{ id: 'tigers', name, players: [] }]);
  source.matchStore.saveMatch(createTestMatch({ teamAName: name }));

  const plan = await restoreBackupText(await launchStores(), await createBackupText(source));

  expect(plan).toMatchObject({ teams: [{ name }], matches: [{ config: { teamAName: name } }] });
});
