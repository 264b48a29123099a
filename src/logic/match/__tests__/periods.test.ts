import {
  createEmptyRaid,
  createTestMatch,
  FINISH_FROM_FIRST_HALF,
  playMatch,
  runCommands,
  runCommandsAt,
  START_EPOCH_MS,
  START_SECOND_HALF,
} from '../../../../test/matchBuilders';
import { getMatchStatus, getRemainingMs } from '../clock';
import type { MatchCommand } from '../commands';
import type { NextPeriod } from '../events';
import { getMatchOverview, getWinningTeam } from '../overview';
import { getNextPeriods } from '../periods';
import type { MatchConfig } from '../types';

import { getRuleError, reduceCourt, START_OVERTIME, START_TIE_BREAK } from './scenarios';

const START_SECOND_OVERTIME: MatchCommand[] = [...START_OVERTIME, { type: 'PERIOD_END', nextPeriod: 'OT' }];
const POINT_FOR_A: MatchCommand = { type: 'TECHNICAL_POINT', team: 'A' };

describe('a new period', () => {
  test.each([
    ['the first half', 'B', []],
    ['the second half', 'A', START_SECOND_HALF],
    ['overtime 1', 'B', START_OVERTIME],
    ['overtime 2', 'A', START_SECOND_OVERTIME],
    ['the tie-break', 'B', START_TIE_BREAK],
  ])('%s is opened by %s when firstRaider is B', (_, expectedTeam, commands) => {
    expect(runCommands(createTestMatch({ firstRaider: 'B' }), ...commands).state.raidingTeam).toBe(
      expectedTeam,
    );
  });

  test.each([
    ['the second half', 1_200_000, START_SECOND_HALF],
    ['overtime', 300_000, START_OVERTIME],
  ])('%s starts paused at %i ms', (_, expectedMs, commands) => {
    const match = runCommandsAt(60_000, playMatch({ type: 'START_CLOCK' }), ...commands);
    expect(getRemainingMs(match, START_EPOCH_MS + 90_000)).toBe(expectedMs);
  });

  test('keeps the out queues', () => {
    expect(playMatch(...reduceCourt('B', 5), ...START_OVERTIME).state.sides.B.outQueue).toEqual(['B7', 'B6']);
  });
});

describe('the break', () => {
  const match = runCommandsAt(60_000, playMatch(), { type: 'PERIOD_END', nextPeriod: 'BREAK' });

  test('has the status BREAK', () => {
    expect(getMatchStatus(match)).toBe('BREAK');
  });

  test.each([
    ['counts down from the end of the first half', 160_000, 200_000],
    ['waits at 0:00', 900_000, 0],
    ['never exceeds its length when the system clock moves back', 0, 300_000],
  ])('%s', (_, offsetMs, expectedMs) => {
    expect(getRemainingMs(match, START_EPOCH_MS + offsetMs)).toBe(expectedMs);
  });

  test.each<MatchCommand>([
    createEmptyRaid('B1'),
    { type: 'TIMEOUT', team: 'A' },
    { type: 'OFFICIAL_TIMEOUT' },
    { type: 'START_CLOCK' },
  ])('refuses $type', (command) => {
    expect(getRuleError(match, command)).toEqual({ code: 'IN_BREAK' });
  });
});

describe('getNextPeriods', () => {
  test.each<[string, Partial<MatchConfig>, MatchCommand[], NextPeriod[]]>([
    ['offers the break after the first half', {}, [], ['BREAK']],
    ['skips a break of length 0', { breakSec: 0 }, [], ['H2']],
    ['offers overtime and a tie-break when level', {}, START_SECOND_HALF, ['OT', 'TIE_BREAK']],
    ['omits overtime when it is disabled', { overtimeEnabled: false }, START_SECOND_HALF, ['TIE_BREAK']],
    ['offers nothing when a team leads', {}, [...START_SECOND_HALF, POINT_FOR_A], []],
    ['requires overtime 2 even when a team leads', {}, [...START_OVERTIME, POINT_FOR_A], ['OT']],
    ['offers a tie-break after a level overtime 2', {}, START_SECOND_OVERTIME, ['TIE_BREAK']],
    [
      'ends a one-period overtime after that period',
      { overtimePeriodCount: 1 },
      START_OVERTIME,
      ['TIE_BREAK'],
    ],
  ])('%s', (_, overrides, commands, expectedPeriods) => {
    const { config, state } = runCommands(createTestMatch(overrides), ...commands);
    expect(getNextPeriods(config, state)).toEqual(expectedPeriods);
  });
});

describe('ending a match', () => {
  test('can finish as a tie although overtime is enabled', () => {
    expect(getMatchStatus(playMatch(...FINISH_FROM_FIRST_HALF))).toBe('FINISHED');
  });

  test.each([
    ['the first half', []],
    ['overtime 1', START_OVERTIME],
  ])('cannot finish in %s', (_, commands) => {
    expect(getRuleError(playMatch(...commands), { type: 'FINISH' })).toEqual({ code: 'PERIODS_REMAIN' });
  });

  test('has no winner when abandoned', () => {
    expect(getWinningTeam(getMatchOverview(playMatch(POINT_FOR_A, { type: 'ABANDON' })))).toBeNull();
  });

  test.each(['FINISH', 'ABANDON'] as const)('reopens paused in the state before %s', (type) => {
    const match = playMatch(POINT_FOR_A, ...START_SECOND_HALF, { type: 'START_CLOCK' });
    const reopenedMatch = runCommandsAt(500_000, runCommandsAt(60_000, match, { type }), { type: 'REOPEN' });
    expect(reopenedMatch).toEqual(runCommandsAt(60_000, match, { type: 'PAUSE_CLOCK' }));
  });
});
