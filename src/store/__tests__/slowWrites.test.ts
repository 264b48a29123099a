import { createEmptyRaid, createTouchRaid, FINISH_FROM_FIRST_HALF } from '../../../test/matchBuilders';
import {
  dispatchCommands,
  hasUnsavedData,
  launchPopulatedStores,
  readScores,
  readScoresAfterRelaunch,
  waitUntilIdle,
  type TestStores,
} from '../../../test/storeBuilders';

jest.useFakeTimers();

describe('while the write of a raid is blocked', () => {
  let stores: TestStores;
  let unblockWrites: () => void;

  async function completeWrites() {
    unblockWrites();
    await waitUntilIdle();
  }

  beforeEach(async () => {
    stores = await launchPopulatedStores();
    unblockWrites = stores.storage.blockWrites();
    await dispatchCommands(stores, 'live', createTouchRaid('B2', ['A1']));
  });

  test('scoring continues in memory', async () => {
    await dispatchCommands(stores, 'live', createTouchRaid('A2', ['B3']));

    expect(await readScores(stores)).toHaveProperty('live', '2–1');
  });

  test('hasUnsavedData is false before the slow-write timeout', () => {
    expect(hasUnsavedData(stores)).toBe(false);
  });

  test('hasUnsavedData is true from the slow-write timeout until the write completes', async () => {
    jest.runOnlyPendingTimers();
    expect(hasUnsavedData(stores)).toBe(true);

    await completeWrites();
    expect(hasUnsavedData(stores)).toBe(false);
  });

  test('later raids share one save of the latest state', async () => {
    await dispatchCommands(stores, 'live', createEmptyRaid('A2'));
    await dispatchCommands(stores, 'live', createTouchRaid('B2', ['A3']));

    await completeWrites();

    expect(stores.storage.getRecordedKeys('set')).toEqual([
      'events:live',
      'match:live',
      'events:live',
      'match:live',
    ]);
    expect(await readScoresAfterRelaunch(stores)).toHaveProperty('live', '1–2');
  });

  test('the match stays in memory when it finishes and another match is opened', async () => {
    await dispatchCommands(stores, 'live', ...FINISH_FROM_FIRST_HALF);

    await stores.matchStore.loadMatch('finished');

    expect(await readScores(stores)).toHaveProperty('live', '1–1');
  });

  test('a deletion of the match is undone by neither that write nor a queued one', async () => {
    await dispatchCommands(stores, 'live', createEmptyRaid('A2'));

    stores.matchStore.deleteMatch('live');
    await completeWrites();

    expect([...stores.storage.values.keys()].filter((key) => key.endsWith(':live'))).toEqual([]);
    expect(await readScoresAfterRelaunch(stores)).toEqual({ finished: '2–0', abandoned: '3–0' });
  });

  test('a match whose deletion is queued is not loaded again', async () => {
    stores.matchStore.deleteMatch('finished');

    await stores.matchStore.loadMatch('finished');

    expect(await readScores(stores)).toEqual({ abandoned: '3–0', live: '1–1' });
  });
});
