import { createFailedRaid, createTouchRaid, playMatch, runCommands } from '../../../../test/matchBuilders';
import { HAWKS_WIN_FIVE_RAIDS, START_OVERTIME } from '../../match/__tests__/scenarios';
import type { Match } from '../../match/types';
import { getHalfTimeScore, getPeriodScores } from '../periodScores';

const breakMatch = playMatch(
  createTouchRaid('A1', ['B1']),
  { type: 'PERIOD_END', nextPeriod: 'BREAK' },
  { type: 'TECHNICAL_POINT', team: 'B' },
);

function listPeriodPoints(match: Match) {
  return getPeriodScores(match).map(({ state, points }) => [state.period, points.A, points.B]);
}

describe('getHalfTimeScore', () => {
  test('is null during the first half', () => {
    expect(getHalfTimeScore(playMatch(createFailedRaid('A1')))).toBeNull();
  });

  test('is the score when the first half ended', () => {
    expect(getHalfTimeScore(breakMatch)).toEqual({ A: 1, B: 0 });
  });
});

describe('getPeriodScores', () => {
  test('lists the points of each playing period', () => {
    const match = playMatch(
      createFailedRaid('A1', { bonus: true }),
      ...START_OVERTIME,
      createTouchRaid('A2', ['B1', 'B2']),
    );
    expect(listPeriodPoints(match)).toEqual([
      ['H1', 1, 1],
      ['H2', 0, 0],
      ['OT', 2, 0],
    ]);
  });

  test('counts a point awarded in the break toward the second half', () => {
    expect(listPeriodPoints(runCommands(breakMatch, { type: 'PERIOD_END', nextPeriod: 'H2' }))).toEqual([
      ['H1', 1, 0],
      ['H2', 0, 1],
    ]);
  });

  test('lists the break when the match was abandoned in it', () => {
    expect(listPeriodPoints(runCommands(breakMatch, { type: 'ABANDON' }))).toEqual([
      ['H1', 1, 0],
      ['BREAK', 0, 1],
    ]);
  });

  test('omits the tie-break', () => {
    expect(listPeriodPoints(playMatch(...HAWKS_WIN_FIVE_RAIDS))).toEqual([
      ['H1', 0, 0],
      ['H2', 0, 0],
    ]);
  });
});
