import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';

import { createTouchRaid, TEST_TEAMS } from '../../../test/matchBuilders';
import {
  createBackupText,
  dispatchCommands,
  getSortedMatchIds,
  launchPopulatedStores,
  launchStores,
  readMatch,
  readMatchRecords,
  readScores,
  readScoresAfterRelaunch,
  relaunchStores,
  restoreBackupText,
  waitUntilIdle,
  type TestStores,
} from '../../../test/storeBuilders';
import { launchWithDefect, NEWER_VALUE } from '../../../test/storeDefects';
import { createBackup } from '../backup';
import { deleteAllData } from '../stores';

const BACKUP_SCORES = { finished: '2–0', abandoned: '3–0', live: '1–0' };

let source: TestStores;
let backupText: string;

async function readUserData(stores: TestStores) {
  const { matchStore, teamStore } = stores;
  return {
    records: await readMatchRecords(stores),
    overviews: sortBy(matchStore.getSnapshot().overviews, 'id'),
    statistics: await Promise.all(getSortedMatchIds(stores).map((id) => matchStore.readPlayerStatistics(id))),
    teams: teamStore.getSnapshot().teams,
  };
}

beforeEach(async () => {
  source = await launchPopulatedStores();
  backupText = await createBackupText(source);
});

test('back up, Delete all data and restore give identical matches, teams and statistics', async () => {
  const expectedData = await readUserData(source);
  await deleteAllData(source, noop);

  await restoreBackupText(source, backupText);

  expect(await readUserData(source)).toEqual(expectedData);
  expect(await readUserData(await relaunchStores(source))).toEqual(expectedData);
});

test('a second restore adds nothing and writes nothing', async () => {
  const stores = await launchStores();
  await restoreBackupText(stores, backupText);
  stores.storage.clearRecording();

  const plan = await restoreBackupText(stores, backupText);

  expect(plan).toEqual({ matches: [], teams: [], existingMatchCount: 3, changedTeamNames: [] });
  expect(stores.storage.snapshots).toEqual([]);
});

test('a restore adds a deleted match and keeps the later changes to the others', async () => {
  source.matchStore.deleteMatch('finished');
  await dispatchCommands(source, 'live', createTouchRaid('B2', ['A1']));

  await restoreBackupText(source, backupText);

  expect(await readScoresAfterRelaunch(source)).toEqual({ ...BACKUP_SCORES, live: '1–1' });
});

test('a restore keeps the new name of a renamed team', async () => {
  source.teamStore.saveTeams([{ ...TEST_TEAMS.A, name: 'Lions' }]);

  await restoreBackupText(source, backupText);

  expect(source.teamStore.getSnapshot().teams).toMatchObject([{ name: 'Lions' }, { name: 'Hawks' }]);
});

test('a restored team gets a numbered name when another team has its name', async () => {
  const stores = await launchStores();
  stores.teamStore.saveTeams([{ id: 'local', name: 'tigers', players: [] }]);

  const plan = await restoreBackupText(stores, backupText);

  expect(plan.changedTeamNames).toEqual(['Tigers (2)']);
  expect(stores.teamStore.getSnapshot().teams.map(({ name }) => name)).toEqual([
    'tigers',
    'Tigers (2)',
    'Hawks',
  ]);
});

test('the backup of an empty app restores nothing', async () => {
  const plan = await restoreBackupText(source, await createBackupText(await launchStores()));

  expect(plan).toEqual({ matches: [], teams: [], existingMatchCount: 0, changedTeamNames: [] });
});

test('a backup includes a raid that a full store could not save', async () => {
  source.storage.limitCapacity();
  await dispatchCommands(source, 'live', createTouchRaid('B2', ['A1']));
  const stores = await launchStores();

  await restoreBackupText(stores, await createBackupText(source));

  expect(await readScores(stores)).toHaveProperty('live', '1–1');
});

test.each([
  { key: 'events:finished', matchCount: 2, teamCount: 2 },
  { key: 'match:live', matchCount: 2, teamCount: 2 },
  { key: 'team:tigers', matchCount: 3, teamCount: 1 },
])('a backup omits and counts an unreadable $key', async ({ key, matchCount, teamCount }) => {
  const { text, unreadableCount } = await createBackup(await launchWithDefect(key, NEWER_VALUE), noop);

  const plan = await restoreBackupText(await launchStores(), text);

  expect(unreadableCount).toBe(1);
  expect(plan.matches).toHaveLength(matchCount);
  expect(plan.teams).toHaveLength(teamCount);
});

describe.each(['team:hawks', 'events:live', 'match:live', 'matchIndex'])(
  'a restore that fails to write %s',
  (failingKey) => {
    async function failRestore(): Promise<TestStores> {
      const stores = await launchStores();
      stores.storage.failOperations(({ key }) => key === failingKey);
      await expect(restoreBackupText(stores, backupText)).rejects.toThrow();
      stores.storage.clearFault();
      return stores;
    }

    test('lists exactly the matches that it stored', async () => {
      const stores = await failRestore();

      expect(await readScores(stores)).toEqual(await readScoresAfterRelaunch(stores));
    });

    test('is completed by restoring the same file', async () => {
      const stores = await failRestore();

      await restoreBackupText(stores, backupText);

      expect(await readUserData(await relaunchStores(stores))).toEqual(await readUserData(source));
    });
  },
);

test('the retry of a failed deletion does not remove the match after it is imported again', async () => {
  const match = await readMatch(source, 'finished');
  source.storage.failWrites();
  source.matchStore.deleteMatch('finished');
  await waitUntilIdle();
  source.storage.clearFault();

  await source.matchStore.importMatches([match]);
  await source.writeQueue.flushJobs();

  expect(await readScoresAfterRelaunch(source)).toEqual(BACKUP_SCORES);
});
