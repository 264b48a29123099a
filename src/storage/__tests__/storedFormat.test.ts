import { DEFAULT_MATCH_OPTIONS } from '@/logic/setup/matchOptions';
import { createBlankSetup } from '@/logic/setup/matchSetup';
import { startMatch } from '@/store/stores';

import { createTouchRaid, START_EPOCH_MS } from '../../../test/matchBuilders';
import {
  dispatchCommands,
  launchPopulatedStores,
  launchStores,
  parseStoredValue,
  readScores,
  relaunchStores,
  waitUntilIdle,
} from '../../../test/storeBuilders';

const START_TIMESTAMP = new Date(START_EPOCH_MS).toISOString();

test('a first launch stores nothing', async () => {
  const { storage } = await launchStores();

  expect(storage.values.size).toBe(0);
});

test('each match has two keys and each team has one, beside matchIndex and settings', async () => {
  const { storage } = await launchPopulatedStores();

  expect([...storage.values.keys()].sort()).toEqual([
    'events:abandoned',
    'events:finished',
    'events:live',
    'match:abandoned',
    'match:finished',
    'match:live',
    'matchIndex',
    'settings',
    'team:hawks',
    'team:tigers',
  ]);
});

test('every stored value has formatVersion 1', async () => {
  const stores = await launchPopulatedStores();

  const versions = [...stores.storage.values.keys()].map(
    (key) => parseStoredValue(stores, key).formatVersion,
  );

  expect(new Set(versions)).toEqual(new Set([1]));
});

test('match:{id} holds the configuration, the status and the totals', async () => {
  const stores = await launchPopulatedStores();

  await dispatchCommands(stores, 'live', { type: 'TIMEOUT', team: 'B' }, { type: 'START_CLOCK' });

  expect(parseStoredValue(stores, 'match:live')).toMatchObject({
    id: 'live',
    teamAName: 'Tigers',
    teamBName: 'Hawks',
    format: 'MEN_INTL',
    halfSec: 1200,
    breakSec: 300,
    overtimeEnabled: true,
    overtimeSec: 300,
    status: 'LIVE',
    period: 'H1',
    periodStartEpochMs: START_EPOCH_MS,
    elapsedInPeriodMs: 0,
    raidingTeam: 'B',
    firstRaider: 'A',
    createdAt: START_TIMESTAMP,
    finishedAt: null,
    scoreA: 1,
    scoreB: 0,
    lonaA: 0,
    lonaB: 0,
    timeoutsUsedA: 0,
    timeoutsUsedB: 1,
  });
});

test.each([
  { id: 'A1', team: 'A', role: 'COURT', outOrder: null },
  { id: 'B1', team: 'B', role: 'OUT', outOrder: 1 },
  { id: 'B8', team: 'B', role: 'RESERVE', outOrder: null },
])('match:{id} holds player $id with role $role and outOrder $outOrder', async (player) => {
  const stores = await launchPopulatedStores();

  expect(parseStoredValue(stores, 'match:live').players).toContainEqual(
    expect.objectContaining({ ...player, matchId: 'live', label: player.id, jersey: null }),
  );
});

test('events:{id} holds each raid with its points and revived players, also after Undo', async () => {
  const stores = await launchPopulatedStores();

  await dispatchCommands(stores, 'live', createTouchRaid('B2', ['A3'], { bonus: true }), { type: 'UNDO' });

  expect(parseStoredValue(stores, 'events:live').events[1]).toEqual({
    id: expect.any(String),
    matchId: 'live',
    seq: 2,
    type: 'RAID',
    team: 'B',
    raiderId: 'B2',
    outcome: 'SUCCESS',
    defendersOut: ['A3'],
    selfOutIds: [],
    bonus: true,
    tacklerId: null,
    raiderSelfOut: false,
    pointsA: 0,
    pointsB: 2,
    revived: ['B1'],
    matchClockMs: 0,
    createdAt: START_TIMESTAMP,
    undone: true,
  });
});

test('settings holds the theme, the reminder and haptics', async () => {
  const stores = await launchPopulatedStores();

  expect(parseStoredValue(stores, 'settings')).toMatchObject({
    theme: 'DARK',
    reminderOn: false,
    reminderTime: '18:00',
    haptics: true,
  });
});

test('starting a match stores the match, both teams and the options', async () => {
  const stores = await launchStores();
  const setup = createBlankSetup({ ...DEFAULT_MATCH_OPTIONS, format: 'AMATEUR' });

  const matchId = startMatch(stores, { ...setup, teamNames: { A: 'Lions', B: 'शेर' } });
  await waitUntilIdle();

  const relaunched = await relaunchStores(stores);
  expect(await readScores(relaunched)).toEqual({ [matchId]: '0–0' });
  expect(relaunched.teamStore.getSnapshot().teams).toMatchObject([{ name: 'Lions' }, { name: 'शेर' }]);
  expect(relaunched.settingsStore.getSnapshot().settings.lastMatchOptions.format).toBe('AMATEUR');
});
