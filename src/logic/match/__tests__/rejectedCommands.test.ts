import cloneDeep from 'lodash/cloneDeep';

import {
  createCard,
  createEmptyRaid,
  createFailedRaid,
  createTouchRaid,
  playMatch,
  runCommands,
  START_SECOND_HALF,
} from '../../../../test/matchBuilders';
import type { MatchCommand } from '../commands';
import type { RuleError } from '../ruleError';

import { createEdit, createSubstitution, getRuleError, reduceCourt, START_TIE_BREAK } from './scenarios';

describe('an impossible command', () => {
  const match = playMatch(...reduceCourt('A', 6), ...reduceCourt('B', 6));

  test.each<[string, RuleError['code'], MatchCommand]>([
    ['a raid out of turn', 'WRONG_RAIDING_TEAM', createEmptyRaid('B1')],
    ['a raid by an out player', 'PLAYER_OUT', createEmptyRaid('A7')],
    ['a raid by a reserve', 'PLAYER_NOT_IN_LINEUP', createEmptyRaid('A8')],
    ['a touch on an out player', 'PLAYER_OUT', createTouchRaid('A1', ['B7'])],
    ['a touch on a teammate', 'PLAYER_NOT_IN_LINEUP', createTouchRaid('A1', ['A2'])],
    ['a tackle by an out player', 'PLAYER_OUT', createFailedRaid('A1', { tacklerId: 'B7' })],
    ['a defender touched twice', 'INCONSISTENT_RAID', createTouchRaid('A1', ['B1', 'B1'])],
    ['a touch in a failed raid', 'INCONSISTENT_RAID', createFailedRaid('A1', { defendersOut: ['B1'] })],
    [
      'a tackler in a successful raid',
      'INCONSISTENT_RAID',
      createTouchRaid('A1', ['B1'], { tacklerId: 'B2' }),
    ],
    [
      'a tackler with a raider self-out',
      'INCONSISTENT_RAID',
      createFailedRaid('A1', { tacklerId: 'B1', raiderSelfOut: true }),
    ],
    [
      'a self-out missing from defendersOut',
      'INCONSISTENT_RAID',
      createFailedRaid('A1', { selfOutIds: ['B1'] }),
    ],
    ['a bonus in an empty raid', 'INCONSISTENT_RAID', { ...createEmptyRaid('A1'), bonus: true }],
    ['a substitution of two reserves', 'PLAYER_NOT_IN_LINEUP', createSubstitution('A', 'A8', 'A9')],
    ['a substitution of two starters', 'PLAYER_NOT_RESERVE', createSubstitution('A', 'A1', 'A2')],
    ['a substitute from the other squad', 'UNKNOWN_PLAYER', createSubstitution('A', 'A1', 'B8')],
    ['a card for an unknown player', 'UNKNOWN_PLAYER', createCard('A99', 'RED')],
    [
      'a return without a suspension',
      'PLAYER_NOT_SUSPENDED',
      { type: 'SUSPENSION_END', team: 'A', playerId: 'A1' },
    ],
    [
      'a move to the court from the court',
      'PLAYER_NOT_OUT',
      { type: 'COURT_CORRECTION', team: 'A', playerId: 'A1', role: 'COURT' },
    ],
    ['a skipped break', 'PERIOD_UNAVAILABLE', { type: 'PERIOD_END', nextPeriod: 'H2' }],
    ['a toss outside a tie-break', 'TOSS_NOT_REQUIRED', { type: 'TOSS', team: 'A' }],
    ['reopening an open match', 'MATCH_NOT_ENDED', { type: 'REOPEN' }],
    ['removing an unknown event', 'EVENT_NOT_EDITABLE', { type: 'REMOVE_EVENT', eventId: 'unknown' }],
  ])('%s fails with %s and changes nothing', (_, expectedCode, command) => {
    const originalMatch = cloneDeep(match);
    expect(getRuleError(match, command)?.code).toBe(expectedCode);
    expect(match).toEqual(originalMatch);
  });

  test.each<MatchCommand>([
    createEmptyRaid('A1'),
    { type: 'UNDO' },
    { type: 'START_CLOCK' },
    { type: 'ABANDON' },
  ])('$type fails after the match has ended', (command) => {
    expect(getRuleError(runCommands(match, { type: 'ABANDON' }), command)).toEqual({ code: 'MATCH_ENDED' });
  });

  test.each<MatchCommand>([
    { type: 'START_CLOCK' },
    { type: 'TIMEOUT', team: 'A' },
    { type: 'TURN_CORRECTION', team: 'B' },
    ...reduceCourt('A', 6),
  ])('$type fails in the tie-break', (command) => {
    expect(getRuleError(playMatch(...START_TIE_BREAK), command)).toEqual({ code: 'IN_TIE_BREAK' });
  });
});

describe('a log of 2,000 events', () => {
  const officialTimeouts = Array<MatchCommand>(1997).fill({ type: 'OFFICIAL_TIMEOUT' });
  const match = playMatch(createEmptyRaid('A1'), ...START_SECOND_HALF, ...officialTimeouts);

  test('refuses another event', () => {
    expect(getRuleError(match, createEmptyRaid('B1'))).toEqual({ code: 'EVENT_LIMIT_REACHED' });
  });

  test('can still be corrected by an edit that adds a lona event', () => {
    const raid = createTouchRaid('A1', ['B1', 'B2', 'B3', 'B4', 'B5', 'B6', 'B7']);
    expect(runCommands(match, createEdit(match, 0, raid)).events).toHaveLength(2001);
  });

  test.each(['FINISH', 'ABANDON', 'UNDO'] as const)('accepts %s', (type) => {
    expect(getRuleError(match, { type })).toBeNull();
  });
});
