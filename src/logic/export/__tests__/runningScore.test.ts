import {
  createCard,
  createEmptyRaid,
  createFailedRaid,
  createTestMatch,
  createTouchRaid,
  runCommands,
} from '../../../../test/matchBuilders';
import { HAWKS_WIN_FIVE_RAIDS, playLeagueMatch, reduceCourt } from '../../match/__tests__/scenarios';
import type { MatchCommand } from '../../match/commands';
import { calculateRunningScore, type PointKind, type RunningScorePoint } from '../runningScore';
import { getGridColumnCount, renderRunningScoreGrid } from '../runningScoreHtml';

describe('calculateRunningScore', () => {
  test.each<[string, MatchCommand[], PointKind[]]>([
    [
      'a bonus before the touch of the same raid',
      [createTouchRaid('A1', ['B1'], { bonus: true })],
      ['BONUS', 'OUT'],
    ],
    [
      'a lona with its technical point',
      [...reduceCourt('B', 2), createCard('B2', 'RED'), createTouchRaid('A1', ['B1'])],
      ['OUT', 'LONA', 'LONA', 'TECHNICAL'],
    ],
    [
      'a super tackle',
      [...reduceCourt('A', 3), createEmptyRaid('A1'), createFailedRaid('B1')],
      ['OUT', 'SUPER_TACKLE'],
    ],
    ['the technical point of a card', [createCard('B1', 'YELLOW', true)], ['TECHNICAL']],
    ['an added point', [{ type: 'SCORE_CORRECTION', team: 'A', delta: 1 }], ['CORRECTION']],
    [
      'nothing for a removed point',
      [createTouchRaid('A1', ['B1'], { bonus: true }), { type: 'SCORE_CORRECTION', team: 'A', delta: -1 }],
      ['BONUS'],
    ],
    ['nothing for the tie-break', HAWKS_WIN_FIVE_RAIDS, []],
  ])('records %s', (_, commands, expectedKinds) => {
    expect(calculateRunningScore(playLeagueMatch(...commands)).A.map(({ kind }) => kind)).toEqual(
      expectedKinds,
    );
  });

  test('marks the bonus as the first point when both teams score in the first raid', () => {
    const match = runCommands(createTestMatch({ firstRaider: 'B' }), createFailedRaid('B1', { bonus: true }));
    expect(calculateRunningScore(match)).toEqual({
      A: [{ kind: 'OUT', isFirstOfMatch: false }],
      B: [{ kind: 'BONUS', isFirstOfMatch: true }],
    });
  });
});

describe('the running-score grid', () => {
  test.each([
    [[38, 35], 30],
    [[117, 12], 30],
    [[200, 200], 40],
  ])('for the scores %j has %i columns', (pointCounts, expectedCount) => {
    expect(getGridColumnCount(pointCounts)).toBe(expectedCount);
  });

  test('draws a symbol for each of 117 points', () => {
    const points = Array<RunningScorePoint>(117).fill({ kind: 'TECHNICAL', isFirstOfMatch: false });
    expect(renderRunningScoreGrid(points, 30).match(/<circle/g)).toHaveLength(117);
  });
});
