import {
  createEmptyRaid,
  createTouchRaid,
  playMatch,
  runCommandsAt,
  START_EPOCH_MS,
} from '../../../../test/matchBuilders';
import { getMatchClockMs, getMatchStatus, getRemainingMs, hasPeriodExpired } from '../clock';

import { getRuleError } from './scenarios';

const runningMatch = playMatch({ type: 'START_CLOCK' });

describe('the match clock', () => {
  test('waits at 20:00 until it is started', () => {
    expect(getRemainingMs(playMatch(), START_EPOCH_MS + 60_000)).toBe(1_200_000);
  });

  test('runs from its stored timestamp without further commands', () => {
    expect(getRemainingMs(runningMatch, START_EPOCH_MS + 60_000)).toBe(1_140_000);
  });

  test('makes the match LIVE while running and PAUSED otherwise', () => {
    expect([runningMatch, playMatch()].map(getMatchStatus)).toEqual(['LIVE', 'PAUSED']);
  });

  test('excludes the time for which it was paused', () => {
    const pausedMatch = runCommandsAt(10_000, runningMatch, { type: 'PAUSE_CLOCK' });
    const match = runCommandsAt(70_000, pausedMatch, { type: 'START_CLOCK' });
    expect(getRemainingMs(match, START_EPOCH_MS + 75_000)).toBe(1_185_000);
  });

  test('loses no time when started twice', () => {
    const match = runCommandsAt(10_000, runningMatch, { type: 'START_CLOCK' });
    expect(getRemainingMs(match, START_EPOCH_MS + 20_000)).toBe(1_180_000);
  });

  test('stamps events with playing time, without the break', () => {
    const breakMatch = runCommandsAt(600_000, runningMatch, { type: 'PERIOD_END', nextPeriod: 'BREAK' });
    const match = runCommandsAt(
      900_000,
      breakMatch,
      { type: 'PERIOD_END', nextPeriod: 'H2' },
      { type: 'START_CLOCK' },
    );
    expect(runCommandsAt(930_000, match, createEmptyRaid('B1')).events.at(-1)?.matchClockMs).toBe(630_000);
  });
});

describe('a period that expired while the app was away', () => {
  const match = runCommandsAt(5_000_000, runningMatch, { type: 'SYNCHRONIZE_CLOCK' });

  test('pauses at 0:00', () => {
    expect(match.progress).toMatchObject({ periodStartEpochMs: null, elapsedInPeriodMs: 1_200_000 });
  });

  test('waits for the scorer to end it', () => {
    expect([match.state.period, hasPeriodExpired(match)]).toEqual(['H1', true]);
  });

  test('accepts the last raid', () => {
    const { events } = runCommandsAt(5_000_000, match, createTouchRaid('A1', ['B1']));
    expect(events).toMatchObject([{ pointsA: 1, matchClockMs: 1_200_000 }]);
  });

  test('cannot be restarted', () => {
    expect(getRuleError(match, { type: 'START_CLOCK' }, 5_000_000)).toEqual({ code: 'CLOCK_EXPIRED' });
  });
});

describe('a system clock change', () => {
  test('never makes elapsed time negative', () => {
    expect(getMatchClockMs(runningMatch, START_EPOCH_MS - 3_600_000)).toBe(0);
  });

  test('continues from the last sampled time after a move back', () => {
    const sampledMatch = runCommandsAt(60_000, runningMatch, createEmptyRaid('A1'));
    const match = runCommandsAt(-3_600_000, sampledMatch, { type: 'SYNCHRONIZE_CLOCK' });
    expect(getMatchClockMs(match, START_EPOCH_MS - 3_590_000)).toBe(70_000);
  });

  test('stops at 0:00 after a move forward', () => {
    expect(getRemainingMs(runningMatch, START_EPOCH_MS + 86_400_000)).toBe(0);
  });

  test('ends a timeout within 30 seconds of a move back', () => {
    const match = runCommandsAt(-3_600_000, playMatch({ type: 'TIMEOUT', team: 'A' }), {
      type: 'SYNCHRONIZE_CLOCK',
    });
    expect(runCommandsAt(-3_570_000, match, { type: 'SYNCHRONIZE_CLOCK' }).progress.activeTimeout).toBeNull();
  });
});
