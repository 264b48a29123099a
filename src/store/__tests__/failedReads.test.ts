import {
  createBackupText,
  createTestStores,
  launchPopulatedStores,
  readScores,
  waitUntilIdle,
  type TestStores,
} from '../../../test/storeBuilders';
import { loadStores } from '../stores';

let stores: TestStores;

function getStatuses() {
  return {
    matches: stores.matchStore.getSnapshot().status,
    teams: stores.teamStore.getSnapshot().status,
    settings: stores.settingsStore.getSnapshot().status,
  };
}

beforeEach(async () => {
  stores = createTestStores((await launchPopulatedStores()).storage.values);
});

test('every store is LOADING before its first read', () => {
  expect(getStatuses()).toEqual({ matches: 'LOADING', teams: 'LOADING', settings: 'LOADING' });
});

test.each([
  ['matchIndex', 'matches'],
  ['match:live', 'matches'],
  ['events:live', 'matches'],
  ['team:tigers', 'teams'],
  ['settings', 'settings'],
])('a failed read of %s sets the status of %s to ERROR', async (failingKey, storeName) => {
  stores.storage.failOperations(({ key }) => key === failingKey);

  await loadStores(stores);

  expect(getStatuses()).toEqual({
    matches: 'READY',
    teams: 'READY',
    settings: 'READY',
    [storeName]: 'ERROR',
  });
});

test('a failed getAllKeys sets the status of matches and teams to ERROR', async () => {
  stores.storage.failOperations(({ method }) => method === 'getAllKeys');

  await loadStores(stores);

  expect(getStatuses()).toEqual({ matches: 'ERROR', teams: 'ERROR', settings: 'READY' });
});

describe('after a launch whose reads failed', () => {
  beforeEach(async () => {
    stores.storage.failOperations(({ method }) => method === 'get');
    await loadStores(stores);
  });

  test('nothing is written, not even a changed setting', async () => {
    stores.settingsStore.updateSettings({ haptics: false });
    await waitUntilIdle();

    expect(stores.storage.snapshots).toEqual([]);
  });

  test('a retry loads everything', async () => {
    stores.storage.clearFault();

    await loadStores(stores);

    expect(getStatuses()).toEqual({ matches: 'READY', teams: 'READY', settings: 'READY' });
    expect(await readScores(stores)).toEqual({ finished: '2–0', abandoned: '3–0', live: '1–0' });
  });
});

test.each([
  ['loadMatch', () => stores.matchStore.loadMatch('finished')],
  ['readPlayerStatistics', () => stores.matchStore.readPlayerStatistics('finished')],
  ['createBackup', () => createBackupText(stores)],
])('%s rejects when the read of a finished match fails', async (_functionName, readData) => {
  await loadStores(stores);
  stores.storage.failOperations(({ key }) => key === 'match:finished');

  await expect(readData()).rejects.toThrow('injected failure of get("match:finished")');
});
