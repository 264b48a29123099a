import {
  createCard,
  createEmptyRaid,
  createFailedRaid,
  createTouchRaid,
  playMatch,
  runCommands,
  runCommandsAt,
  START_SECOND_HALF,
} from '../../../../test/matchBuilders';
import type { MatchCommand } from '../commands';
import { isBonusAvailable } from '../raidRules';
import { getActivePlayerIds, getSuspensionRemainingMs, isPlayerActive } from '../side';

import { getRuleError, playLeagueMatch, reduceCourt } from './scenarios';

const B1_RETURNS: MatchCommand = { type: 'SUSPENSION_END', team: 'B', playerId: 'B1' };

describe('a suspension', () => {
  const match = playMatch({ type: 'START_CLOCK' }, createCard('B1', 'YELLOW'));

  test.each([
    [10_000, 120_000],
    [55_000, 75_000],
    [130_000, 0],
    [500_000, 0],
  ])('from 10000 ms has at %i ms of playing time %i ms left', (matchClockMs, expectedMs) => {
    expect(getSuspensionRemainingMs(10_000, matchClockMs)).toBe(expectedMs);
  });

  test('continues past 2 minutes until the scorer confirms the return', () => {
    const { state } = runCommandsAt(300_000, match, createEmptyRaid('A1'));
    expect(isPlayerActive(state.sides.B, 'B1')).toBe(false);
  });

  test.each([120_000, 5_000])('ends when the scorer confirms the return after %i ms', (offsetMs) => {
    expect(isPlayerActive(runCommandsAt(offsetMs, match, B1_RETURNS).state.sides.B, 'B1')).toBe(true);
  });

  test('carries over to the next period', () => {
    const { state } = runCommandsAt(30_000, match, ...START_SECOND_HALF);
    expect(state.sides.B.sanctions.B1).toEqual({ type: 'SUSPENDED', startClockMs: 0 });
  });

  test('restarts from the corrected time when the clock is set back past its start', () => {
    const { state } = runCommandsAt(300_000, match, createCard('B2', 'YELLOW'), {
      type: 'CLOCK_CORRECTION',
      remainingMs: 1_140_000,
    });
    expect(state.sides.B.sanctions.B2).toEqual({ type: 'SUSPENDED', startClockMs: 60_000 });
  });
});

describe.each([
  ['YELLOW', 'PLAYER_SUSPENDED'],
  ['RED', 'PLAYER_SENT_OFF'],
] as const)('a player off the court on a %s card', (color, code) => {
  const card = createCard('B1', color);

  test('cannot raid', () => {
    expect(getRuleError(playMatch(card, createEmptyRaid('A1')), createEmptyRaid('B1'))).toEqual({
      code,
      playerId: 'B1',
    });
  });

  test.each([
    ['tackle', createFailedRaid('A1', { tacklerId: 'B1' })],
    ['be touched', createTouchRaid('A1', ['B1'])],
  ])('cannot %s', (_, raid) => {
    expect(getRuleError(playMatch(card), raid)).toEqual({ code, playerId: 'B1' });
  });

  test('counts toward the 6 defenders of a bonus', () => {
    expect(isBonusAvailable(playMatch(...reduceCourt('B', 6), card).state)).toBe(true);
  });

  test('counts toward the super-tackle threshold', () => {
    expect(playLeagueMatch(...reduceCourt('B', 4), card, createFailedRaid('A1')).state.sides.B.score).toBe(1);
  });

  test('concedes a technical point with a lona', () => {
    const match = playMatch(...reduceCourt('B', 2), card, createTouchRaid('A1', ['B2']));
    expect(match.state.sides.A).toMatchObject({ score: 4, lonaCount: 1 });
  });

  test('stays off after a lona', () => {
    const match = playMatch(...reduceCourt('B', 2), card, createTouchRaid('A1', ['B2']));
    expect(getActivePlayerIds(match.state.sides.B)).toEqual(['B2', 'B3', 'B4', 'B5', 'B6', 'B7']);
  });

  test('concedes a lona and a technical point as the last active player', () => {
    expect(playMatch(...reduceCourt('B', 1), card).state.sides.A).toMatchObject({ score: 3, lonaCount: 1 });
  });
});

describe('a lona', () => {
  test.each([
    ['a suspension that it starts', createCard('B7', 'YELLOW')],
    ['a sent-off reserve', createCard('B8', 'RED')],
  ])('carries no technical point for %s', (_, card) => {
    expect(playMatch(...reduceCourt('B', 1), card, createTouchRaid('A1', ['B1'])).state.sides.A.score).toBe(
      3,
    );
  });
});

describe('a side with every player suspended', () => {
  const match = playMatch(
    ...['B1', 'B2', 'B3', 'B4', 'B5', 'B6', 'B7'].map((playerId) => createCard(playerId, 'YELLOW')),
  );

  test('disables raids', () => {
    expect(getRuleError(match, createEmptyRaid('A1'))).toEqual({ code: 'NO_ACTIVE_PLAYERS' });
  });

  test('enables raids when a player returns', () => {
    expect(getRuleError(runCommands(match, B1_RETURNS), createEmptyRaid('A1'))).toBeNull();
  });

  test('concedes no second lona on a later event', () => {
    expect(runCommands(match, { type: 'OFFICIAL_TIMEOUT' }).state.sides.A).toMatchObject({
      score: 9,
      lonaCount: 1,
    });
  });

  test.each<MatchCommand>([
    { type: 'UNDO' },
    { type: 'PERIOD_END', nextPeriod: 'BREAK' },
    { type: 'ABANDON' },
  ])('still accepts $type', (command) => {
    expect(getRuleError(match, command)).toBeNull();
  });
});
