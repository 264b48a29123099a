import { createEmptyRaid, TEST_TEAMS } from '../../../test/matchBuilders';
import {
  dispatchCommands,
  launchPopulatedStores,
  unwrapResult,
  waitUntilIdle,
} from '../../../test/storeBuilders';

test('a launch reads neither value of an ended match', async () => {
  const { storage } = await launchPopulatedStores();

  expect(storage.getRecordedKeys('get').sort()).toEqual([
    'events:live',
    'match:live',
    'matchIndex',
    'settings',
    'team:hawks',
    'team:tigers',
  ]);
});

test('a launch writes nothing when the stored data is consistent', async () => {
  const { storage } = await launchPopulatedStores();

  expect(storage.snapshots).toEqual([]);
});

test('a raid writes the event log and then the match, but not matchIndex', async () => {
  const stores = await launchPopulatedStores();

  await dispatchCommands(stores, 'live', createEmptyRaid('B2'));

  expect(stores.storage.getRecordedKeys('set')).toEqual(['events:live', 'match:live']);
});

test('a rejected command writes nothing', async () => {
  const { matchStore, storage } = await launchPopulatedStores();

  const result = matchStore.dispatchCommand('live', { type: 'REDO' });
  await waitUntilIdle();

  expect(result).toEqual({ ok: false, error: { code: 'NOTHING_TO_REDO' } });
  expect(storage.snapshots).toEqual([]);
});

test('saving teams writes only the changed ones', async () => {
  const { teamStore, storage } = await launchPopulatedStores();

  teamStore.saveTeams([TEST_TEAMS.A, { ...TEST_TEAMS.B, name: 'Eagles' }]);
  await waitUntilIdle();

  expect(storage.getRecordedKeys('set')).toEqual(['team:hawks']);
});

test('the player figures of a finished match are read without its event log', async () => {
  const { matchStore, storage } = await launchPopulatedStores();
  storage.clearRecording();

  const statistics = unwrapResult(await matchStore.readPlayerStatistics('finished'));

  expect(statistics[0]).toMatchObject({ player: { id: 'A1' }, figures: { raidCount: 1, raidPoints: 2 } });
  expect(storage.getRecordedKeys('get')).toEqual(['match:finished']);
});

test('opening an ended match evicts the previous ended match from memory', async () => {
  const { matchStore } = await launchPopulatedStores();

  await matchStore.loadMatch('finished');
  await matchStore.loadMatch('abandoned');

  expect(matchStore.getSnapshot().loadedMatches.map(({ config }) => config.id)).toEqual([
    'live',
    'abandoned',
  ]);
});
