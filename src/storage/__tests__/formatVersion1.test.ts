/** The fixture is data that phones already hold. When a test here fails, add a migration; never change the fixture. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import countBy from 'lodash/countBy';

import type { MatchEvent } from '@/logic/match/events';
import { calculateTeamStatistics } from '@/logic/statistics/teamStatistics';

import {
  dispatchCommands,
  launchStores,
  readMatch,
  readMatches,
  readScores,
  readScoresAfterRelaunch,
  relaunchStores,
  restoreBackupText,
  unwrapResult,
  type TestStores,
} from '../../../test/storeBuilders';

function readFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, '../../../test/fixtures/formatVersion1', fileName), 'utf8');
}

function launchFromStoredValues(): Promise<TestStores> {
  return launchStores(new Map(Object.entries<string>(JSON.parse(readFixture('storedValues.json')))));
}

async function launchFromBackup(): Promise<TestStores> {
  const stores = await launchStores();
  await restoreBackupText(stores, readFixture('backup.json'));
  return relaunchStores(stores);
}

describe.each([
  ['the stored values', launchFromStoredValues],
  ['the backup file', launchFromBackup],
])('from %s of format version 1', (_source, launchFromFixture) => {
  let stores: TestStores;

  beforeEach(async () => {
    stores = await launchFromFixture();
  });

  test('every event type is read', async () => {
    const events = (await readMatches(stores)).flatMap((match) => match.events);

    expect(countBy(events, 'type')).toEqual({
      RAID: 19,
      LONA: 1,
      TIMEOUT: 2,
      OFFICIAL_TIMEOUT: 1,
      SUBSTITUTION: 1,
      PERIOD_END: 5,
      CARD: 3,
      SUSPENSION_END: 1,
      TECHNICAL_POINT: 2,
      SCORE_CORRECTION: 1,
      COURT_CORRECTION: 1,
      TURN_CORRECTION: 1,
      CLOCK_CORRECTION: 1,
      TOSS: 1,
    } satisfies Record<MatchEvent['type'], number>);
  });

  test('every match replays to its score', async () => {
    expect(await readScores(stores)).toEqual({
      league: '11–4',
      'tie-break': '0–0',
      abandoned: '0–0',
      unfinished: '2–0',
    });
  });

  test('the ended matches are listed newest first', () => {
    expect(stores.matchStore.getSnapshot().overviews).toMatchObject([
      { id: 'abandoned', status: 'ABANDONED' },
      { id: 'tie-break', tieBreak: { winner: 'B', method: 'GOLDEN_RAID', score: { A: 5, B: 6 } } },
      { id: 'league', status: 'FINISHED', teamAName: 'Tigers', teamBName: 'बाज़', score: { A: 11, B: 4 } },
    ]);
  });

  test('the league match has its team statistics', async () => {
    const match = await readMatch(stores, 'league');

    expect([calculateTeamStatistics(match, 'A'), calculateTeamStatistics(match, 'B')]).toMatchObject([
      { raidPoints: 6, bonusPoints: 1, tacklePoints: 1, superTackleCount: 0, lonaCount: 1 },
      { raidPoints: 0, bonusPoints: 0, tacklePoints: 2, superTackleCount: 1, lonaCount: 0 },
    ]);
  });

  test('the league match has its cached player figures', async () => {
    const statistics = unwrapResult(await stores.matchStore.readPlayerStatistics('league'));

    expect(statistics).toHaveLength(15);
    expect(statistics[0]).toMatchObject({
      player: { label: 'Arjun', jersey: 1, savedPlayerId: 'player-1' },
      figures: { raidCount: 2, raidPoints: 6, bonusPoints: 1, superRaidCount: 2 },
    });
  });

  test('the unfinished match resumes with its clock, timeout and out queue', () => {
    expect(stores.matchStore.findLoadedMatch('unfinished')).toMatchObject({
      progress: {
        periodStartEpochMs: null,
        elapsedInPeriodMs: 10_000,
        activeTimeout: { team: 'B', startEpochMs: 1_799_503_430_000, wasClockRunning: true },
        sidesSwapped: true,
      },
      state: { raidingTeam: 'B', sides: { B: { outQueue: ['B4', 'B2'] } } },
    });
  });

  test('Redo restores the undone technical point of the unfinished match', async () => {
    await dispatchCommands(stores, 'unfinished', { type: 'REDO' });

    expect(await readScoresAfterRelaunch(stores)).toHaveProperty('unfinished', '2–1');
  });

  test('the teams have their squads', () => {
    const [tigers, hawks] = stores.teamStore.getSnapshot().teams;

    expect(tigers?.players).toHaveLength(8);
    expect(tigers?.players[2]).toEqual({ id: 'player-3', name: 'रवि', jersey: 3, starter: true });
    expect(hawks).toEqual({ id: 'hawks', name: 'बाज़', players: [] });
  });
});

test('the settings of format version 1 are read', async () => {
  const { settingsStore } = await launchFromStoredValues();

  expect(settingsStore.getSnapshot().settings).toMatchObject({
    theme: 'DARK',
    reminderOn: true,
    reminderTime: '07:30',
    haptics: false,
    lastMatchOptions: { format: 'WOMEN_INTL' },
  });
});

test('the matchIndex of format version 1 is used without a rebuild', async () => {
  const { storage } = await launchFromStoredValues();

  expect(storage.getRecordedKeys('get').filter((key) => key.startsWith('events:'))).toEqual([
    'events:unfinished',
  ]);
});
