import { MINUTE_MS } from '@/logic/match/constants';
import type { Match } from '@/logic/match/types';
import type { SavedTeam } from '@/logic/teams/savedTeam';
import type { KeyValueStore } from '@/services/types';
import { MatchRepository } from '@/storage/MatchRepository';
import { writeTeam } from '@/storage/teamRecords';
import range from 'lodash/range';

import { createMemoryKeyValueStore } from '../memoryKeyValueStore';

import { MatchSimulator, type SimulationSetup } from './MatchSimulator';
import { HAWKS, HILL_QUEENS, LAKE_BOYS, RIVER_STARS, TIGERS } from './sampleTeams';

const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const ROUND_COUNT = 5;

const FIXTURES: Pick<SimulationSetup, 'teams' | 'options'>[] = [
  { teams: { A: TIGERS, B: HAWKS }, options: { superTackleEnabled: true, doOrDieEnabled: true } },
  { teams: { A: HILL_QUEENS, B: RIVER_STARS }, options: { format: 'WOMEN_INTL' } },
  { teams: { A: LAKE_BOYS, B: TIGERS }, options: { format: 'AMATEUR' } },
];

export interface SampleData {
  teams: SavedTeam[];
  matches: Match[];
}

/** Five weeks of results, a tie, an abandoned match and a match in its second half. */
export function generateSampleData(epochMs: number): SampleData {
  const finishedMatches = range(ROUND_COUNT).flatMap((round) =>
    FIXTURES.map((fixture, index) => {
      const startEpochMs = epochMs - 3 * HOUR_MS - (round * 7 + index ** 2) * DAY_MS;
      return new MatchSimulator({ ...fixture, seed: `${round}/${index}`, startEpochMs })
        .playBothHalves()
        .finishMatch();
    }),
  );
  const amateurFixture = { teams: { A: HAWKS, B: LAKE_BOYS }, options: { format: 'AMATEUR' } } as const;
  const tie = new MatchSimulator({ ...amateurFixture, seed: 'tie', startEpochMs: epochMs - 3 * DAY_MS });
  const abandoned = new MatchSimulator({
    ...amateurFixture,
    seed: 'abandoned',
    startEpochMs: epochMs - 5 * DAY_MS,
  });
  const paused = new MatchSimulator({
    teams: { A: TIGERS, B: HAWKS },
    seed: 'paused',
    startEpochMs: epochMs - HOUR_MS,
  });
  return {
    teams: [TIGERS, HAWKS, LAKE_BOYS, HILL_QUEENS, RIVER_STARS],
    matches: [
      ...finishedMatches,
      tie.playBothHalves().correctScore({ A: 19, B: 19 }).finishMatch(),
      abandoned.playPeriod(8 * MINUTE_MS).runCommands({ type: 'ABANDON' }).match,
      paused
        .playPeriod()
        .startSecondHalf()
        .playPeriod(27 * MINUTE_MS).match,
    ],
  };
}

/** Returns the keys and values that the app stores for `data`. */
export async function createStoredValues({ teams, matches }: SampleData): Promise<Map<string, string>> {
  const values = new Map<string, string>();
  const store = createMemoryKeyValueStore(values);
  await Promise.all(teams.map((team) => writeTeam(store, team)));
  await new MatchRepository(store).importMatches(matches);
  return values;
}

/** Holds the samples in memory, so that they never mix with data on the device. */
export function createSampleKeyValueStore(): KeyValueStore {
  const storePromise = createStoredValues(generateSampleData(Date.now())).then(createMemoryKeyValueStore);
  return {
    get: async (key) => (await storePromise).get(key),
    set: async (key, value) => (await storePromise).set(key, value),
    remove: async (key) => (await storePromise).remove(key),
    getAllKeys: async () => (await storePromise).getAllKeys(),
  };
}
