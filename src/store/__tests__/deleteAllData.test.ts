import noop from 'lodash/noop';

import { createEmptyRaid, FINISH_FROM_FIRST_HALF } from '../../../test/matchBuilders';
import {
  addMatch,
  dispatchCommands,
  getSortedMatchIds,
  hasUnsavedData,
  launchPopulatedStores,
  parseStoredValue,
  readScores,
  waitUntilIdle,
  type TestStores,
} from '../../../test/storeBuilders';
import { launchWithDefect, NEWER_VALUE } from '../../../test/storeDefects';
import { deleteAllData } from '../stores';

async function expectNoData(stores: TestStores) {
  await stores.writeQueue.flushJobs();
  expect([...stores.storage.values.keys()]).toEqual([]);
  expect(getSortedMatchIds(stores)).toEqual([]);
  expect(stores.teamStore.getSnapshot()).toEqual({ status: 'READY', teams: [], unreadableTeams: [] });
  expect(stores.settingsStore.getSnapshot()).toMatchObject({
    status: 'READY',
    settings: { theme: 'SYSTEM' },
  });
}

test('removes every match, team and setting from storage and memory', async () => {
  const stores = await launchPopulatedStores();

  await deleteAllData(stores, noop);

  await expectNoData(stores);
});

test.each(['matchIndex', 'events:live', 'team:tigers', 'settings'])(
  'removes an unreadable %s',
  async (key) => {
    const stores = await launchWithDefect(key, NEWER_VALUE);

    await deleteAllData(stores, noop);

    await expectNoData(stores);
  },
);

test('keeps the keys of other libraries', async () => {
  const stores = await launchPopulatedStores();
  stores.storage.values.set('adConsent', 'denied');

  await deleteAllData(stores, noop);

  expect([...stores.storage.values]).toEqual([['adConsent', 'denied']]);
});

test('discards a failed write and clears hasUnsavedData', async () => {
  const stores = await launchPopulatedStores();
  stores.storage.limitCapacity();
  await dispatchCommands(stores, 'live', createEmptyRaid('B2'));

  await deleteAllData(stores, noop);

  expect(hasUnsavedData(stores)).toBe(false);
  await expectNoData(stores);
});

test('is undone by neither a running write nor a queued one', async () => {
  const stores = await launchPopulatedStores();
  const unblockWrites = stores.storage.blockWrites();
  await dispatchCommands(stores, 'live', createEmptyRaid('B2'));
  await addMatch(stores, 'queued');

  const deletion = deleteAllData(stores, noop);
  unblockWrites();
  await deletion;

  await expectNoData(stores);
});

test('is not undone by a change made while it runs', async () => {
  const stores = await launchPopulatedStores();
  const unblockWrites = stores.storage.blockWrites();
  const deletion = deleteAllData(stores, noop);
  await waitUntilIdle();

  stores.settingsStore.updateSettings({ reminderOn: false });
  await dispatchCommands(stores, 'live', { type: 'SYNCHRONIZE_CLOCK' });
  unblockWrites();
  await deletion;

  await expectNoData(stores);
});

test('leaves no deleted match in the next index', async () => {
  const stores = await launchPopulatedStores();
  await deleteAllData(stores, noop);

  await addMatch(stores, 'next', ...FINISH_FROM_FIRST_HALF);

  expect(parseStoredValue(stores, 'matchIndex')).toMatchObject({
    overviews: [{ id: 'next' }],
    idsWithoutOverview: [],
  });
});

test('rejects when a removal fails, and lists the matches that remain', async () => {
  const stores = await launchPopulatedStores();
  stores.storage.failOperations(({ method, key }) => method === 'remove' && key === 'match:abandoned');

  await expect(deleteAllData(stores, noop)).rejects.toThrow('injected failure');

  expect(await readScores(stores)).toEqual({ abandoned: '3–0', live: '1–0' });
});
