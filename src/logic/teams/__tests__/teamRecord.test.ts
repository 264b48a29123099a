import { FINISH_FROM_FIRST_HALF, playMatch } from '../../../../test/matchBuilders';
import { HAWKS_WIN_FIVE_RAIDS } from '../../match/__tests__/scenarios';
import { getMatchOverview, type MatchOverview } from '../../match/overview';
import {
  calculateTeamRecord,
  describeTeamRecord,
  getHeadToHeads,
  groupResultsByTeamId,
  type TeamResult,
} from '../teamRecord';

const TIE = getMatchOverview(playMatch(...FINISH_FROM_FIRST_HALF));
const TIGERS_WIN = { ...TIE, score: { A: 30, B: 20 } };
const LIONS_WIN = {
  ...TIE,
  teamAId: 'lions',
  teamAName: 'Lions',
  teamBId: 'tigers',
  score: { A: 25, B: 22 },
};

function getTigersResults(...overviews: MatchOverview[]): TeamResult[] {
  return groupResultsByTeamId(overviews).tigers ?? [];
}

describe('a team record', () => {
  test('counts the matches played on either side', () => {
    expect(calculateTeamRecord(getTigersResults(TIGERS_WIN, TIE, LIONS_WIN))).toEqual({
      playedCount: 3,
      wonCount: 1,
      tiedCount: 1,
      lostCount: 1,
      pointDifference: 7,
    });
  });

  test('omits abandoned matches', () => {
    expect(getTigersResults({ ...TIGERS_WIN, status: 'ABANDONED' })).toEqual([]);
  });

  test('counts a tie-break as a win without a point difference', () => {
    const overview = getMatchOverview(playMatch(...HAWKS_WIN_FIVE_RAIDS, { type: 'FINISH' }));
    expect(groupResultsByTeamId([overview])).toMatchObject({
      hawks: [{ outcome: 'WON', pointDifference: 0 }],
      tigers: [{ outcome: 'LOST' }],
    });
  });

  test.each([
    ['Won 2 · Lost 1', [TIGERS_WIN, TIGERS_WIN, LIONS_WIN]],
    ['No finished matches', []],
  ])('is described as "%s"', (expectedText, overviews) => {
    expect(describeTeamRecord(calculateTeamRecord(getTigersResults(...overviews)))).toBe(expectedText);
  });
});

describe('getHeadToHeads', () => {
  test('lists the most-played opponent first', () => {
    const headToHeads = getHeadToHeads(getTigersResults(LIONS_WIN, TIE, TIGERS_WIN), []);
    expect(headToHeads.map(({ opponentName, results }) => [opponentName, results.length])).toEqual([
      ['Hawks', 2],
      ['Lions', 1],
    ]);
  });

  test('uses the current name of a renamed opponent', () => {
    expect(getHeadToHeads(getTigersResults(TIE), [{ id: 'hawks', name: 'Falcons' }])).toMatchObject([
      { opponentName: 'Falcons' },
    ]);
  });
});
