import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';

import type { MatchCommand } from '@/logic/match/commands';
import { getMatchOverview } from '@/logic/match/overview';
import { DEFAULT_MATCH_OPTIONS } from '@/logic/setup/matchOptions';
import { createBlankSetup } from '@/logic/setup/matchSetup';
import { calculatePlayerStatistics } from '@/logic/statistics/playerStatistics';

import { createFailedRaid, createTouchRaid, START_SECOND_HALF } from '../../../test/matchBuilders';
import {
  addMatch,
  createBackupText,
  dispatchCommands,
  getSortedMatchIds,
  launchPopulatedStores,
  launchStores,
  parseStoredValue,
  readMatch,
  readMatches,
  readMatchRecords,
  readScores,
  relaunchStores,
  restoreBackupText,
  unwrapResult,
  waitUntilIdle,
  type TestStores,
} from '../../../test/storeBuilders';
import { deleteAllData, startMatch } from '../stores';

/** Checks the list, the stored index and the cached player figures against the event logs. */
async function expectConsistentData(stores: TestStores) {
  const endedMatches = (await readMatches(stores)).filter(({ progress }) => progress.ending);
  const expectedOverviews = endedMatches.map(getMatchOverview);
  expect(sortBy(stores.matchStore.getSnapshot().overviews, 'id')).toEqual(expectedOverviews);
  expect(sortBy(parseStoredValue(stores, 'matchIndex')?.overviews, 'id')).toEqual(expectedOverviews);

  // After another launch no ended match is in memory, so its figures come from the cache.
  const { matchStore } = await relaunchStores(stores);
  for (const match of endedMatches) {
    const statistics = unwrapResult(await matchStore.readPlayerStatistics(match.config.id));
    expect(statistics).toEqual(calculatePlayerStatistics(match));
  }
}

/**
 * Runs `operation` and returns one launch per write, on the data that a kill after that write leaves. Each
 * launch must be consistent, also when its own repair is killed.
 */
async function launchAfterEachWrite(
  { storage }: TestStores,
  operation: () => unknown,
): Promise<TestStores[]> {
  storage.clearRecording();
  await operation();
  await waitUntilIdle();

  const launches = await Promise.all(storage.snapshots.map(launchStores));
  expect(launches).not.toHaveLength(0);
  for (const launch of launches) {
    await expectConsistentData(launch);
    for (const values of launch.storage.snapshots) await expectConsistentData(await launchStores(values));
  }
  return launches;
}

function readScoreOfEachLaunch(launches: TestStores[], matchId: string) {
  return Promise.all(launches.map(async (launch) => (await readScores(launch))[matchId]));
}

/** Changes the first raid to one touch. */
async function createFirstRaidEdit(stores: TestStores, matchId: string): Promise<MatchCommand> {
  const { events } = await readMatch(stores, matchId);
  return { type: 'EDIT_RAID', eventId: events[0]!.id, raid: createTouchRaid('A1', ['B1']) };
}

test('a kill at any write of a new match never leaves the match without its teams', async () => {
  const stores = await launchStores();
  const setup = { ...createBlankSetup(DEFAULT_MATCH_OPTIONS), teamNames: { A: 'Tigers', B: 'Hawks' } };

  const launches = await launchAfterEachWrite(stores, () => startMatch(stores, setup));

  expect(launches.map(({ teamStore }) => teamStore.getSnapshot().teams.length)).toEqual([
    1, 2, 2, 2, 2, 2, 2,
  ]);
  expect(launches.map((launch) => getSortedMatchIds(launch).length)).toEqual([0, 0, 1, 1, 1, 1, 1]);
});

test('a kill at any write of a first save with a raid opens the match', async () => {
  const stores = await launchStores();

  const launches = await launchAfterEachWrite(stores, () =>
    addMatch(stores, 'new', createTouchRaid('A1', ['B1'])),
  );

  expect(await readScoreOfEachLaunch(launches, 'new')).toEqual(['0–0', '1–0', '1–0', '1–0']);
});

test('a kill at any write of a whole match keeps every command whose event log was written', async () => {
  const stores = await launchPopulatedStores();
  await addMatch(stores, 'whole', createTouchRaid('A1', ['B1'], { bonus: true }));
  const commands: MatchCommand[] = [
    { type: 'START_CLOCK' },
    createFailedRaid('B2', { tacklerId: 'A4' }),
    createTouchRaid('A2', ['B3', 'B4', 'B5', 'B6', 'B7']),
    { type: 'TIMEOUT', team: 'B' },
    { type: 'END_TIMEOUT' },
    createTouchRaid('B1', ['A1']),
    { type: 'UNDO' },
    ...START_SECOND_HALF,
    createTouchRaid('B3', ['A5', 'A6']),
    { type: 'FINISH' },
    { type: 'REOPEN' },
    await createFirstRaidEdit(stores, 'whole'),
    { type: 'FINISH' },
  ];

  for (const command of commands) {
    const recordsBefore = await readMatchRecords(stores);
    const launches = await launchAfterEachWrite(stores, () => dispatchCommands(stores, 'whole', command));
    const recordsAfter = await readMatchRecords(stores);

    const logWriteIndex = stores.storage.getRecordedKeys('set').indexOf('events:whole');
    for (const [writeIndex, launch] of launches.entries()) {
      expect(await readMatchRecords(launch)).toEqual(
        writeIndex < logWriteIndex ? recordsBefore : recordsAfter,
      );
    }
  }
  expect(await readScores(stores)).toHaveProperty('whole', '9–2');
});

test('a kill in one save that reopens, edits and finishes a match gives the old or the new result', async () => {
  const stores = await launchPopulatedStores();
  await stores.matchStore.loadMatch('finished');
  const edit = await createFirstRaidEdit(stores, 'finished');

  const launches = await launchAfterEachWrite(stores, () =>
    dispatchCommands(stores, 'finished', { type: 'REOPEN' }, edit, { type: 'FINISH' }),
  );

  expect(await readScoreOfEachLaunch(launches, 'finished')).toEqual(['2–0', '1–0', '1–0', '1–0']);
});

test.each([
  { matchId: 'finished', otherScores: { abandoned: '3–0', live: '1–0' } },
  { matchId: 'live', otherScores: { finished: '2–0', abandoned: '3–0' } },
])(
  'a kill while deleting the $matchId match leaves it complete or deleted',
  async ({ matchId, otherScores }) => {
    const stores = await launchPopulatedStores();

    const launches = await launchAfterEachWrite(stores, () => stores.matchStore.deleteMatch(matchId));

    expect(await Promise.all(launches.map(readScores))).toEqual([
      { finished: '2–0', abandoned: '3–0', live: '1–0' },
      otherScores,
      otherScores,
    ]);
  },
);

describe('a kill at any write of Delete all data', () => {
  test('leaves each match complete or deleted', async () => {
    const stores = await launchPopulatedStores();
    const records = await readMatchRecords(stores);

    const launches = await launchAfterEachWrite(stores, () => deleteAllData(stores, noop));

    const remainingRecords = await Promise.all(launches.map(readMatchRecords));
    expect(remainingRecords.map(({ length }) => length)).toEqual([3, 2, 1, 0, 0, 0, 0, 0, 0, 0]);
    expect(records).toEqual(expect.arrayContaining(remainingRecords.flat()));
  });

  test('is completed by deleting again', async () => {
    const stores = await launchPopulatedStores();

    for (const launch of await launchAfterEachWrite(stores, () => deleteAllData(stores, noop))) {
      await deleteAllData(launch, noop);

      expect(launch.storage.values.size).toBe(0);
    }
  });
});

describe('a kill at any write of a restore', () => {
  async function killRestore() {
    const source = await launchPopulatedStores();
    const backupText = await createBackupText(source);
    const stores = await launchStores();
    const launches = await launchAfterEachWrite(stores, () => restoreBackupText(stores, backupText));
    return { backupText, launches, records: await readMatchRecords(source) };
  }

  test('leaves each match complete or absent', async () => {
    const { launches, records } = await killRestore();

    const restoredRecords = await Promise.all(launches.map(readMatchRecords));
    expect(restoredRecords.map(({ length }) => length)).toEqual([0, 0, 0, 1, 1, 2, 2, 3, 3]);
    expect(records).toEqual(expect.arrayContaining(restoredRecords.flat()));
  });

  test('is completed by restoring the same file', async () => {
    const { backupText, launches, records } = await killRestore();

    for (const launch of launches) {
      await restoreBackupText(launch, backupText);

      const relaunched = await relaunchStores(launch);
      expect(await readMatchRecords(relaunched)).toEqual(records);
      expect(relaunched.teamStore.getSnapshot().teams).toMatchObject([{ name: 'Tigers' }, { name: 'Hawks' }]);
    }
  });
});
