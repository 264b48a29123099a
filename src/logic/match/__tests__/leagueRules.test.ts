import {
  createEmptyRaid,
  createFailedRaid,
  createTouchRaid,
  playMatch,
  START_SECOND_HALF,
} from '../../../../test/matchBuilders';
import type { MatchCommand } from '../commands';
import { getScore } from '../periods';
import { isDoOrDieRaid } from '../raidRules';

import { createEmptyRaids, getStep, playLeagueMatch, reduceCourt } from './scenarios';

describe('super tackle', () => {
  test.each([
    [4, 1],
    [3, 2],
    [1, 2],
  ])('a tackle by %i defenders scores %i', (defenderCount, expectedPoints) => {
    const match = playLeagueMatch(...reduceCourt('B', defenderCount), createFailedRaid('A1'));
    expect(match.state.sides.B.score).toBe(expectedPoints);
  });

  test('does not apply while the switch is off', () => {
    expect(playMatch(...reduceCourt('B', 3), createFailedRaid('A1')).state.sides.B.score).toBe(1);
  });

  test('revives one player', () => {
    const match = playLeagueMatch(...reduceCourt('B', 3), createFailedRaid('A1'));
    expect(getStep(match, -1).revived).toEqual(['B7']);
  });

  test('includes a raider self-out', () => {
    const match = playLeagueMatch(...reduceCourt('B', 3), createFailedRaid('A1', { raiderSelfOut: true }));
    expect(match.state.sides.B.score).toBe(2);
  });

  test('counts the defenders at the start of the raid', () => {
    const raid = createFailedRaid('A1', { defendersOut: ['B1'], selfOutIds: ['B1'] });
    expect(playLeagueMatch(...reduceCourt('B', 4), raid).state.sides.B.score).toBe(1);
  });
});

describe('do-or-die', () => {
  function isNextRaidDoOrDie(...commands: MatchCommand[]): boolean {
    const { config, state } = playLeagueMatch(...commands);
    return isDoOrDieRaid(config, state);
  }

  test('puts the raider out on a third consecutive empty raid', () => {
    expect(playLeagueMatch(...createEmptyRaids(5)).state.sides).toMatchObject({
      A: { outQueue: ['A3'] },
      B: { score: 1 },
    });
  });

  test('stores that raid as entered and rules it a raider self-out', () => {
    expect(getStep(playLeagueMatch(...createEmptyRaids(5)), -1)).toMatchObject({
      event: { outcome: 'EMPTY' },
      ruling: { outcome: 'FAIL', raiderSelfOut: true, doOrDie: true },
    });
  });

  test('concedes a super tackle when empty against 3 defenders', () => {
    expect(playLeagueMatch(...reduceCourt('B', 3), ...createEmptyRaids(5)).state.sides.B.score).toBe(2);
  });

  test('is satisfied by a bonus alone', () => {
    const match = playLeagueMatch(...createEmptyRaids(4), createTouchRaid('A1', [], { bonus: true }));
    expect(getScore(match.state)).toEqual({ A: 1, B: 0 });
  });

  test('does not apply while the switch is off', () => {
    expect(getScore(playMatch(...createEmptyRaids(6)).state)).toEqual({ A: 0, B: 0 });
  });

  test('counts each team separately', () => {
    expect(isNextRaidDoOrDie(...createEmptyRaids(3))).toBe(false);
  });

  test.each([
    ['a successful raid', createTouchRaid('A1', ['B7'])],
    ['a failed raid', createFailedRaid('A1')],
    ['an empty do-or-die raid', createEmptyRaid('A1')],
  ])('is reset by %s', (_, raid) => {
    expect(isNextRaidDoOrDie(...createEmptyRaids(4), raid, createFailedRaid('B1'))).toBe(false);
  });

  test('is reset by the end of a period', () => {
    expect(isNextRaidDoOrDie(...createEmptyRaids(4), ...START_SECOND_HALF)).toBe(false);
  });

  test.each<[string, MatchCommand[]]>([
    ['a tackle', [createFailedRaid('B1')]],
    ['a lona', [...reduceCourt('A', 1), createTouchRaid('B1', ['A1'])]],
    ['a technical point', [createEmptyRaid('B1'), { type: 'TECHNICAL_POINT', team: 'A' }]],
    ['a timeout', [createEmptyRaid('B1'), { type: 'TIMEOUT', team: 'A' }]],
  ])('is not reset by %s', (_, commands) => {
    expect(isNextRaidDoOrDie(...createEmptyRaids(3), ...commands)).toBe(true);
  });
});
