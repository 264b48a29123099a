import {
  createEmptyRaid,
  createFailedRaid,
  createTouchRaid,
  playMatch,
  runCommands,
  runCommandsAt,
  START_EPOCH_MS,
  START_SECOND_HALF,
} from '../../../../test/matchBuilders';
import { getRemainingMs } from '../clock';
import type { MatchCommand } from '../commands';
import { getRemainingTimeoutCount } from '../periods';

import { createEmptyRaids, getRuleError } from './scenarios';

const UNDO: MatchCommand = { type: 'UNDO' };
const REDO: MatchCommand = { type: 'REDO' };
const LONA_RAID = createTouchRaid('A1', ['B1', 'B2', 'B3', 'B4', 'B5', 'B6', 'B7']);
const runningMatch = playMatch({ type: 'START_CLOCK' });

describe('Undo', () => {
  test('reverts a raid together with its lona', () => {
    expect(playMatch(LONA_RAID, UNDO).state).toEqual(playMatch().state);
  });

  test('marks the events as undone and keeps them', () => {
    expect(playMatch(LONA_RAID, UNDO).events).toMatchObject([
      { type: 'RAID', undone: true },
      { type: 'LONA', undone: true },
    ]);
  });

  test('steps back further when repeated', () => {
    expect(playMatch(...createEmptyRaids(3), UNDO, UNDO).events.map(({ undone }) => undone)).toEqual([
      false,
      true,
      true,
    ]);
  });

  test('stops at the first event', () => {
    expect(getRuleError(playMatch(LONA_RAID, UNDO), UNDO)).toEqual({ code: 'NOTHING_TO_UNDO' });
  });

  test('leaves the clock running after a raid', () => {
    const match = runCommandsAt(20_000, runCommandsAt(10_000, runningMatch, LONA_RAID), UNDO);
    expect(getRemainingMs(match, START_EPOCH_MS + 30_000)).toBe(1_170_000);
  });

  test('gives a timeout back', () => {
    expect(getRemainingTimeoutCount(playMatch({ type: 'TIMEOUT', team: 'A' }, UNDO).state, 'A')).toBe(2);
  });

  test('ends the countdown of a timeout and leaves the clock paused', () => {
    const { progress } = runCommands(runningMatch, { type: 'TIMEOUT', team: 'A' }, UNDO);
    expect(progress).toMatchObject({ activeTimeout: null, periodStartEpochMs: null });
  });

  test('returns to an ended period, paused at the time that it ended', () => {
    const secondHalfMatch = runCommandsAt(100_000, runningMatch, ...START_SECOND_HALF, {
      type: 'START_CLOCK',
    });
    const overtimeMatch = runCommandsAt(
      160_000,
      secondHalfMatch,
      { type: 'PERIOD_END', nextPeriod: 'OT' },
      { type: 'START_CLOCK' },
    );
    expect(runCommandsAt(200_000, overtimeMatch, UNDO)).toMatchObject({
      state: { period: 'H2' },
      progress: { periodStartEpochMs: null, elapsedInPeriodMs: 60_000 },
    });
  });

  test('reverts a clock correction and keeps the time played since', () => {
    const match = runCommandsAt(10_000, runningMatch, { type: 'CLOCK_CORRECTION', remainingMs: 600_000 });
    expect(getRemainingMs(runCommandsAt(15_000, match, UNDO), START_EPOCH_MS + 15_000)).toBe(1_185_000);
  });
});

describe('Redo', () => {
  test('restores several actions in their original order, with their lonas', () => {
    const match = playMatch(LONA_RAID, createFailedRaid('B1'));
    expect(runCommands(match, UNDO, UNDO, REDO, REDO).events).toEqual(match.events);
  });

  test('restores the time played in a period whose start was undone', () => {
    const match = runCommandsAt(40_000, playMatch(...START_SECOND_HALF, { type: 'START_CLOCK' }), UNDO, REDO);
    expect(getRemainingMs(match, START_EPOCH_MS + 40_000)).toBe(1_160_000);
  });

  test('restores a clock correction', () => {
    expect(
      getRemainingMs(
        playMatch({ type: 'CLOCK_CORRECTION', remainingMs: 90_000 }, UNDO, REDO),
        START_EPOCH_MS,
      ),
    ).toBe(90_000);
  });

  test('stays available after the clock is started', () => {
    expect(playMatch(LONA_RAID, UNDO, { type: 'START_CLOCK' }, REDO).state.sides.A.score).toBe(9);
  });

  test('is unavailable after a new action', () => {
    expect(getRuleError(playMatch(LONA_RAID, UNDO, createEmptyRaid('A1')), REDO)).toEqual({
      code: 'NOTHING_TO_REDO',
    });
  });
});
