import { setImmediate } from 'node:timers/promises';

import noop from 'lodash/noop';

import type { MatchCommand } from '@/logic/match/commands';
import type { Match, MatchRecord } from '@/logic/match/types';
import type { Result } from '@/logic/result';
import { readBackupFile } from '@/storage/backupFile';
import { createBackup, planRestore, restoreBackup, type RestorePlan } from '@/store/backup';
import { getMatchIds } from '@/store/MatchStore';
import { createStores, loadStores, type Stores } from '@/store/stores';

import {
  createTestMatch,
  createTouchRaid,
  FINISH_FROM_FIRST_HALF,
  START_EPOCH_MS,
  TEST_TEAMS,
} from './matchBuilders';
import { FaultyKeyValueStore, type StoredValues } from './storeFaults';

export interface TestStores extends Stores {
  storage: FaultyKeyValueStore;
}

let idCount = 0;

/** Waits until every write has completed, failed or blocked. Unlike `flushJobs`, it retries nothing. */
export function waitUntilIdle(): Promise<void> {
  return setImmediate();
}

/** Creates unloaded stores over a copy of `values`. Their clock stays at `START_EPOCH_MS`. */
export function createTestStores(values?: StoredValues): TestStores {
  const storage = new FaultyKeyValueStore(values);
  const createId = () => `id-${++idCount}`;
  return { ...createStores({ keyValueStore: storage, createId, getEpochMs: () => START_EPOCH_MS }), storage };
}

/** Simulates a launch on a copy of `values`, with the repairs that follow it. */
export async function launchStores(values?: StoredValues): Promise<TestStores> {
  const stores = createTestStores(values);
  await loadStores(stores);
  await waitUntilIdle();
  return stores;
}

export function relaunchStores({ storage }: TestStores): Promise<TestStores> {
  return launchStores(storage.values);
}

export function unwrapResult<Value>(result: Result<Value, unknown>): Value {
  if (!result.ok) throw new Error(`result has error ${JSON.stringify(result.error)}; expected a value`);
  return result.value;
}

/** Dispatches `commands` in one tick, so that they share one save. */
export async function dispatchCommands(stores: Stores, matchId: string, ...commands: MatchCommand[]) {
  for (const command of commands) unwrapResult(stores.matchStore.dispatchCommand(matchId, command));
  await waitUntilIdle();
}

export async function addMatch(stores: Stores, matchId: string, ...commands: MatchCommand[]) {
  stores.matchStore.saveMatch(createTestMatch({ id: matchId }));
  await dispatchCommands(stores, matchId, ...commands);
}

/**
 * Launches with Tigers, Hawks, the dark theme and three matches: "finished" at 2–0, "abandoned" at 3–0, and
 * "live" at 1–0 with Hawks to raid.
 */
export async function launchPopulatedStores(): Promise<TestStores> {
  const stores = await launchStores();
  stores.teamStore.saveTeams([TEST_TEAMS.A, TEST_TEAMS.B]);
  stores.settingsStore.updateSettings({ theme: 'DARK' });
  await addMatch(stores, 'finished', createTouchRaid('A1', ['B1', 'B2']), ...FINISH_FROM_FIRST_HALF);
  await addMatch(stores, 'abandoned', createTouchRaid('A1', ['B1', 'B2', 'B3']), { type: 'ABANDON' });
  await addMatch(stores, 'live', createTouchRaid('A1', ['B1']));
  return relaunchStores(stores);
}

export function getSortedMatchIds({ matchStore }: Stores): string[] {
  return [...getMatchIds(matchStore.getSnapshot())].sort();
}

export function hasUnsavedData({ writeQueue }: Stores): boolean {
  return writeQueue.getSnapshot().hasUnsavedData;
}

export function parseStoredValue({ storage }: TestStores, key: string) {
  return JSON.parse(storage.values.get(key) ?? 'null');
}

export async function readMatch({ matchStore }: Stores, matchId: string): Promise<Match> {
  return unwrapResult(await matchStore.readMatch(matchId));
}

export function readMatches(stores: Stores): Promise<Match[]> {
  return Promise.all(getSortedMatchIds(stores).map((matchId) => readMatch(stores, matchId)));
}

export function getMatchRecord({ config, progress, events }: Match): MatchRecord {
  return { config, progress, events };
}

export async function readMatchRecords(stores: Stores): Promise<MatchRecord[]> {
  return (await readMatches(stores)).map(getMatchRecord);
}

/** Maps each match id to its score, such as "2–0", or to its `ReadError`. */
export async function readScores(stores: Stores): Promise<Record<string, string>> {
  const scores: Record<string, string> = {};
  for (const matchId of getSortedMatchIds(stores)) {
    const result = await stores.matchStore.readMatch(matchId);
    scores[matchId] = result.ok
      ? `${result.value.state.sides.A.score}–${result.value.state.sides.B.score}`
      : result.error;
  }
  return scores;
}

export async function readScoresAfterRelaunch(stores: TestStores): Promise<Record<string, string>> {
  return readScores(await relaunchStores(stores));
}

export async function createBackupText(stores: Stores): Promise<string> {
  return (await createBackup(stores, noop)).text;
}

/** Validates, plans and restores a file, as Settings does. */
export async function restoreBackupText(stores: Stores, text: string): Promise<RestorePlan> {
  const file = { byteCount: Buffer.byteLength(text), readText: async () => text };
  const plan = planRestore(stores, await readBackupFile(file, noop));
  await restoreBackup(stores, plan, noop);
  return plan;
}
