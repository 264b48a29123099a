import { playMatch, runCommandsAt, START_EPOCH_MS, START_SECOND_HALF } from '../../../../test/matchBuilders';
import { getRemainingMs, getTimeoutRemainingMs } from '../clock';
import type { MatchCommand } from '../commands';
import { getRemainingTimeoutCount } from '../periods';
import { mapTeams } from '../team';

import { getRuleError, START_OVERTIME } from './scenarios';

const TIMEOUT_FOR_A: MatchCommand = { type: 'TIMEOUT', team: 'A' };
const COMPLETED_TIMEOUT: MatchCommand[] = [TIMEOUT_FOR_A, { type: 'END_TIMEOUT' }];

describe('a team timeout', () => {
  const match = runCommandsAt(10_000, playMatch({ type: 'START_CLOCK' }), TIMEOUT_FOR_A);

  test('pauses the clock', () => {
    expect(getRemainingMs(match, START_EPOCH_MS + 25_000)).toBe(1_190_000);
  });

  test('counts 30 seconds down from a stored timestamp', () => {
    expect(getTimeoutRemainingMs(match.progress.activeTimeout!, START_EPOCH_MS + 22_000)).toBe(18_000);
  });

  test('uses the allowance of that team only', () => {
    expect(mapTeams((team) => getRemainingTimeoutCount(match.state, team))).toEqual({ A: 1, B: 2 });
  });

  test('restarts on Resume a clock that was running', () => {
    expect(runCommandsAt(20_000, match, { type: 'END_TIMEOUT' }).progress).toMatchObject({
      activeTimeout: null,
      periodStartEpochMs: START_EPOCH_MS + 20_000,
    });
  });

  test('leaves paused on Resume a clock that was paused', () => {
    expect(playMatch(...COMPLETED_TIMEOUT).progress).toMatchObject({
      activeTimeout: null,
      periodStartEpochMs: null,
    });
  });

  test('ends on Resume after the clock was set to 0:00', () => {
    const { progress } = runCommandsAt(
      20_000,
      match,
      { type: 'CLOCK_CORRECTION', remainingMs: 0 },
      { type: 'END_TIMEOUT' },
    );
    expect(progress).toMatchObject({ activeTimeout: null, periodStartEpochMs: null });
  });

  test('ends at zero with the clock still paused', () => {
    const { progress } = runCommandsAt(40_000, match, { type: 'SYNCHRONIZE_CLOCK' });
    expect(progress).toMatchObject({ activeTimeout: null, periodStartEpochMs: null });
  });

  test('cannot start during another', () => {
    expect(getRuleError(match, { type: 'TIMEOUT', team: 'B' }, 20_000)).toEqual({ code: 'TIMEOUT_ACTIVE' });
  });
});

describe('the timeout allowance', () => {
  test.each([
    ['2 in a half', [...COMPLETED_TIMEOUT, ...COMPLETED_TIMEOUT]],
    ['1 in an overtime period', [...START_OVERTIME, ...COMPLETED_TIMEOUT]],
  ])('is exhausted after %s', (_, commands) => {
    expect(getRuleError(playMatch(...commands), TIMEOUT_FOR_A)).toEqual({ code: 'NO_TIMEOUTS_LEFT' });
  });

  test('is 2 again in the second half', () => {
    expect(getRemainingTimeoutCount(playMatch(...COMPLETED_TIMEOUT, ...START_SECOND_HALF).state, 'A')).toBe(
      2,
    );
  });
});

describe('an official timeout', () => {
  const match = playMatch({ type: 'START_CLOCK' }, { type: 'OFFICIAL_TIMEOUT' });

  test('pauses the clock without a countdown', () => {
    expect(match.progress).toMatchObject({ activeTimeout: null, periodStartEpochMs: null });
  });

  test('uses no allowance', () => {
    expect(mapTeams((team) => getRemainingTimeoutCount(match.state, team))).toEqual({ A: 2, B: 2 });
  });
});
