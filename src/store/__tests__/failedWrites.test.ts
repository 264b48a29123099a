import { createTouchRaid, FINISH_FROM_FIRST_HALF, TEST_TEAMS } from '../../../test/matchBuilders';
import {
  addMatch,
  dispatchCommands,
  hasUnsavedData,
  launchPopulatedStores,
  readScores,
  readScoresAfterRelaunch,
  relaunchStores,
  unwrapResult,
  waitUntilIdle,
  type TestStores,
} from '../../../test/storeBuilders';

const HAWKS_RAID = createTouchRaid('B2', ['A1']);

let stores: TestStores;

beforeEach(async () => {
  stores = await launchPopulatedStores();
});

test('a successful save never sets hasUnsavedData', async () => {
  const listener = jest.fn();
  stores.writeQueue.subscribe(listener);

  await dispatchCommands(stores, 'live', HAWKS_RAID);

  expect(listener).not.toHaveBeenCalled();
});

describe('after the write of a raid fails', () => {
  beforeEach(async () => {
    stores.storage.failWrites();
    await dispatchCommands(stores, 'live', HAWKS_RAID);
  });

  test('hasUnsavedData is true', () => {
    expect(hasUnsavedData(stores)).toBe(true);
  });

  test('scoring continues in memory', async () => {
    await dispatchCommands(stores, 'live', createTouchRaid('A2', ['B3']));

    expect(await readScores(stores)).toHaveProperty('live', '2–1');
  });

  test('a flush that also fails keeps hasUnsavedData true', async () => {
    await stores.writeQueue.flushJobs();

    expect(hasUnsavedData(stores)).toBe(true);
  });

  test('the next event saves both raids', async () => {
    stores.storage.clearFault();

    await dispatchCommands(stores, 'live', createTouchRaid('A2', ['B3']));

    expect(hasUnsavedData(stores)).toBe(false);
    expect(await readScoresAfterRelaunch(stores)).toHaveProperty('live', '2–1');
  });

  test('an event of another match saves the raid', async () => {
    stores.storage.clearFault();

    await addMatch(stores, 'other');

    expect(await readScoresAfterRelaunch(stores)).toHaveProperty('live', '1–1');
  });
});

test('a flush retries every failed match, deletion, team and setting', async () => {
  stores.storage.failWrites();
  stores.matchStore.deleteMatch('abandoned');
  stores.teamStore.deleteTeam('hawks');
  stores.teamStore.saveTeams([{ ...TEST_TEAMS.A, name: 'Lions' }]);
  stores.settingsStore.updateSettings({ theme: 'LIGHT' });
  await addMatch(stores, 'other', ...FINISH_FROM_FIRST_HALF);
  stores.storage.clearFault();

  await stores.writeQueue.flushJobs();

  const relaunched = await relaunchStores(stores);
  expect(hasUnsavedData(stores)).toBe(false);
  expect(await readScores(relaunched)).toEqual({ finished: '2–0', live: '1–0', other: '0–0' });
  expect(relaunched.teamStore.getSnapshot().teams).toMatchObject([{ name: 'Lions' }]);
  expect(relaunched.settingsStore.getSnapshot().settings.theme).toBe('LIGHT');
});

test('a key that keeps failing does not block other saves, and keeps hasUnsavedData true', async () => {
  stores.storage.failOperations(({ key }) => key === 'settings');
  stores.settingsStore.updateSettings({ theme: 'LIGHT' });

  await dispatchCommands(stores, 'live', HAWKS_RAID);

  expect(hasUnsavedData(stores)).toBe(true);
  expect(await readScoresAfterRelaunch(stores)).toHaveProperty('live', '1–1');
});

describe.each(['events:live', 'match:live', 'matchIndex'])(
  'after the last write of %s fails and other matches are opened',
  (failingKey) => {
    beforeEach(async () => {
      stores.storage.failOperations(({ method, key }) => method === 'set' && key === failingKey);
      await dispatchCommands(stores, 'live', HAWKS_RAID, ...FINISH_FROM_FIRST_HALF);
      await stores.matchStore.loadMatch('finished');
      await stores.matchStore.loadMatch('abandoned');
    });

    test('the final score and the player figures are read from memory', async () => {
      const statistics = unwrapResult(await stores.matchStore.readPlayerStatistics('live'));

      expect(await readScores(stores)).toHaveProperty('live', '1–1');
      expect(statistics.find(({ player }) => player.id === 'B2')?.figures.raidPoints).toBe(1);
    });

    test('a flush stores the finished match', async () => {
      stores.storage.clearFault();

      await stores.writeQueue.flushJobs();

      const { matchStore } = await relaunchStores(stores);
      expect(matchStore.getSnapshot().overviews).toContainEqual(
        expect.objectContaining({ id: 'live', status: 'FINISHED', score: { A: 1, B: 1 } }),
      );
    });
  },
);

test('a match reopens as unfinished although a rejected index write stored its result', async () => {
  stores.storage.failAfterStoring('matchIndex');
  await dispatchCommands(stores, 'live', ...FINISH_FROM_FIRST_HALF);
  stores.storage.clearFault();

  await dispatchCommands(stores, 'live', { type: 'REOPEN' }, HAWKS_RAID);

  const { matchStore } = await relaunchStores(stores);
  expect(matchStore.findLoadedMatch('live')?.progress.ending).toBeNull();
});

describe('when the store is full', () => {
  test('a raid is unsaved and the stored match stays readable', async () => {
    stores.storage.limitCapacity();

    await dispatchCommands(stores, 'live', HAWKS_RAID);

    expect(hasUnsavedData(stores)).toBe(true);
    expect(await readScoresAfterRelaunch(stores)).toHaveProperty('live', '1–0');
  });

  test.each([
    ['match', () => stores.matchStore.deleteMatch('finished')],
    ['team', () => stores.teamStore.deleteTeam('tigers')],
  ])('deleting a %s saves the unsaved raid', async (_recordKind, deleteRecord) => {
    stores.storage.limitCapacity();
    await dispatchCommands(stores, 'live', HAWKS_RAID);

    deleteRecord();
    await waitUntilIdle();

    expect(hasUnsavedData(stores)).toBe(false);
    expect(await readScoresAfterRelaunch(stores)).toHaveProperty('live', '1–1');
  });

  test('a match is deleted although even a smaller index does not fit', async () => {
    stores.storage.limitCapacity(-1000);

    stores.matchStore.deleteMatch('finished');
    await waitUntilIdle();

    expect(hasUnsavedData(stores)).toBe(false);
    expect(await readScoresAfterRelaunch(stores)).toEqual({ abandoned: '3–0', live: '1–0' });
  });
});
