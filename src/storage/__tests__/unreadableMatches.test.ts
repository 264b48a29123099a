import { FINISH_FROM_FIRST_HALF } from '../../../test/matchBuilders';
import {
  addMatch,
  createBackupText,
  launchPopulatedStores,
  parseStoredValue,
  readScores,
  readScoresAfterRelaunch,
  relaunchStores,
  restoreBackupText,
} from '../../../test/storeBuilders';
import { CORRUPTIONS, launchWithDefect, MISSING_VALUE, NEWER_VALUE } from '../../../test/storeDefects';

const INTACT_SCORES = { finished: '2–0', abandoned: '3–0', live: '1–0' };

describe.each([
  { key: 'match:finished', matchId: 'finished' },
  { key: 'events:finished', matchId: 'finished' },
  { key: 'match:live', matchId: 'live' },
  { key: 'events:live', matchId: 'live' },
])('$key', ({ key, matchId }) => {
  describe.each([...CORRUPTIONS, MISSING_VALUE, NEWER_VALUE])('is $description', (defect) => {
    test(`the match is reported as ${defect.error} and the other matches open`, async () => {
      const stores = await launchWithDefect(key, defect);

      expect(await readScores(stores)).toEqual({ ...INTACT_SCORES, [matchId]: defect.error });
    });

    test('the match is still listed after another launch', async () => {
      const stores = await launchWithDefect(key, defect);

      expect(await readScoresAfterRelaunch(stores)).toHaveProperty(matchId, defect.error);
    });

    test('a launch, another match and a restore write neither of its keys', async () => {
      const backupText = await createBackupText(await launchPopulatedStores());
      const stores = await launchWithDefect(key, defect);

      await addMatch(stores, 'other', ...FINISH_FROM_FIRST_HALF);
      await restoreBackupText(stores, backupText);

      expect(new Set(stores.storage.getRecordedKeys('set'))).toEqual(
        new Set(['match:other', 'events:other', 'matchIndex']),
      );
      expect(stores.storage.getRecordedKeys('remove')).toEqual([]);
    });
  });
});

test('an event log that breaks the rules is CORRUPT', async () => {
  const stores = await launchWithDefect('events:live', {
    transformValue: (text) => text.replace('"raiderId":"A1"', '"raiderId":"A9"'),
  });

  expect(stores.matchStore.getSnapshot().unreadableMatches).toEqual([{ id: 'live', error: 'CORRUPT' }]);
});

test('a match value with the id of another match is CORRUPT', async () => {
  const stores = await launchWithDefect('match:live', {
    transformValue: (text) => text.replace('"id":"live"', '"id":"finished"'),
  });

  expect(stores.matchStore.getSnapshot().unreadableMatches).toEqual([{ id: 'live', error: 'CORRUPT' }]);
});

test('an unreadable match can be deleted and then restored from a backup', async () => {
  const backupText = await createBackupText(await launchPopulatedStores());
  const stores = await launchWithDefect('events:live', MISSING_VALUE);

  stores.matchStore.deleteMatch('live');
  await restoreBackupText(stores, backupText);

  expect(await readScoresAfterRelaunch(stores)).toEqual(INTACT_SCORES);
});

test.each([...CORRUPTIONS, MISSING_VALUE])('a matchIndex that is $description is rebuilt', async (defect) => {
  const stores = await launchWithDefect('matchIndex', defect);

  const expectedOverviews = [
    { id: 'finished', status: 'FINISHED', score: { A: 2, B: 0 } },
    { id: 'abandoned', status: 'ABANDONED', score: { A: 3, B: 0 } },
  ];
  expect(stores.matchStore.getSnapshot().overviews).toMatchObject(expectedOverviews);
  expect(parseStoredValue(stores, 'matchIndex')).toMatchObject({
    overviews: expectedOverviews,
    idsWithoutOverview: ['live'],
  });
});

test('an index entry is dropped when both values of its match are missing', async () => {
  const stores = await launchPopulatedStores();
  stores.storage.values.delete('match:finished');
  stores.storage.values.delete('events:finished');

  const relaunched = await relaunchStores(stores);

  expect(parseStoredValue(relaunched, 'matchIndex').overviews).toMatchObject([{ id: 'abandoned' }]);
});

test('a matchIndex of a newer format is reported, and the matches open', async () => {
  const stores = await launchWithDefect('matchIndex', NEWER_VALUE);

  expect(stores.matchStore.getSnapshot().isIndexNewerFormat).toBe(true);
  expect(await readScores(stores)).toEqual(INTACT_SCORES);
});

test('matches are saved and deleted without overwriting a matchIndex of a newer format', async () => {
  const stores = await launchWithDefect('matchIndex', NEWER_VALUE);

  stores.matchStore.deleteMatch('abandoned');
  await addMatch(stores, 'other', ...FINISH_FROM_FIRST_HALF);

  expect(parseStoredValue(stores, 'matchIndex').formatVersion).toBe(2);
  expect(await readScoresAfterRelaunch(stores)).toEqual({ finished: '2–0', live: '1–0', other: '0–0' });
});
