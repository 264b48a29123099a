import fc from 'fast-check';

import { getMatchOverview } from '@/logic/match/overview';
import type { Match } from '@/logic/match/types';
import { calculatePlayerStatistics } from '@/logic/statistics/playerStatistics';

import { matchArbitrary } from '../../../test/matchArbitrary';
import {
  createBackupText,
  getMatchRecord,
  launchStores,
  readMatch,
  relaunchStores,
  restoreBackupText,
  unwrapResult,
  waitUntilIdle,
  type TestStores,
} from '../../../test/storeBuilders';

const PROPERTY_PARAMETERS = { seed: 2027, numRuns: 50 };

async function launchAfterSaving(match: Match): Promise<TestStores> {
  const stores = await launchStores();
  stores.matchStore.saveMatch(match);
  await waitUntilIdle();
  return relaunchStores(stores);
}

async function expectStoredMatch(stores: TestStores, expectedMatch: Match) {
  const { config, progress, state } = expectedMatch;
  const match = await readMatch(stores, config.id);
  const statistics = unwrapResult(await stores.matchStore.readPlayerStatistics(config.id));

  expect(getMatchRecord(match)).toEqual(getMatchRecord(expectedMatch));
  expect(match.state).toEqual(state);
  expect(statistics).toEqual(calculatePlayerStatistics(expectedMatch));
  expect(stores.matchStore.getSnapshot().overviews).toEqual(
    progress.ending ? [getMatchOverview(expectedMatch)] : [],
  );
}

test('a save followed by a load changes nothing', async () => {
  const property = fc.asyncProperty(matchArbitrary, async (match) => {
    await expectStoredMatch(await launchAfterSaving(match), match);
  });

  await fc.assert(property, PROPERTY_PARAMETERS);
});

test('the backup of any match restores it unchanged', async () => {
  const property = fc.asyncProperty(matchArbitrary, async (match) => {
    const stores = await launchStores();

    await restoreBackupText(stores, await createBackupText(await launchAfterSaving(match)));

    await expectStoredMatch(await relaunchStores(stores), match);
  });

  await fc.assert(property, PROPERTY_PARAMETERS);
});
