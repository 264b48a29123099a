import {
  createEmptyRaid,
  createFailedRaid,
  createTouchRaid,
  playMatch,
} from '../../../../test/matchBuilders';
import { getScore } from '../periods';
import { getCourtCount } from '../side';
import { mapTeams } from '../team';

import { getRuleError, reduceCourt } from './scenarios';

const B1_SELF_OUT = { defendersOut: ['B1'], selfOutIds: ['B1'] };

describe.each([
  ['two touches', 7, 7, createTouchRaid('A1', ['B1', 'B2']), { A: 2, B: 0 }, { A: 7, B: 5 }],
  [
    'two touches and a bonus',
    5,
    6,
    createTouchRaid('A1', ['B1', 'B2'], { bonus: true }),
    { A: 3, B: 0 },
    { A: 7, B: 4 },
  ],
  ['a bonus alone', 5, 7, createTouchRaid('A1', [], { bonus: true }), { A: 1, B: 0 }, { A: 5, B: 7 }],
  ['a defender self-out', 5, 7, createTouchRaid('A1', ['B1'], B1_SELF_OUT), { A: 1, B: 0 }, { A: 6, B: 6 }],
  ['an empty raid', 5, 5, createEmptyRaid('A1'), { A: 0, B: 0 }, { A: 5, B: 5 }],
  ['a tackle', 7, 5, createFailedRaid('A1'), { A: 0, B: 1 }, { A: 6, B: 6 }],
  [
    'a raider self-out',
    7,
    5,
    createFailedRaid('A1', { raiderSelfOut: true }),
    { A: 0, B: 1 },
    { A: 6, B: 6 },
  ],
  ['a tackle after a bonus', 7, 6, createFailedRaid('A1', { bonus: true }), { A: 1, B: 1 }, { A: 6, B: 7 }],
  ['a tackle after a bonus', 1, 7, createFailedRaid('A1', { bonus: true }), { A: 1, B: 3 }, { A: 7, B: 7 }],
  [
    'a tackle and a defender self-out',
    1,
    7,
    createFailedRaid('A1', B1_SELF_OUT),
    { A: 1, B: 1 },
    { A: 1, B: 6 },
  ],
  [
    'a tackle and a defender self-out',
    7,
    7,
    createFailedRaid('A1', B1_SELF_OUT),
    { A: 1, B: 1 },
    { A: 6, B: 6 },
  ],
])('%s at %i v %i', (_, raiderCount, defenderCount, raid, expectedScore, expectedCourtCounts) => {
  const { state } = playMatch(...reduceCourt('A', raiderCount), ...reduceCourt('B', defenderCount), raid);

  test(`scores ${expectedScore.A}–${expectedScore.B}`, () => {
    expect(getScore(state)).toEqual(expectedScore);
  });

  test(`leaves ${expectedCourtCounts.A} v ${expectedCourtCounts.B} on court`, () => {
    expect(mapTeams((team) => getCourtCount(state.sides[team]))).toEqual(expectedCourtCounts);
  });

  test('passes the turn', () => {
    expect(state.raidingTeam).toBe('B');
  });
});

describe('the out queue', () => {
  test('takes defenders in the order entered', () => {
    const match = playMatch(createTouchRaid('A1', ['B5', 'B2', 'B7'], { selfOutIds: ['B2'] }));
    expect(match.state.sides.B.outQueue).toEqual(['B5', 'B2', 'B7']);
  });

  test('revives the earliest-out players first', () => {
    const match = playMatch(createTouchRaid('A1', ['B5', 'B2', 'B7']), createTouchRaid('B1', ['A1', 'A2']));
    expect(match.state.sides.B.outQueue).toEqual(['B7']);
  });

  test('stores the revived ids on the event', () => {
    const match = playMatch(...reduceCourt('A', 4), createTouchRaid('A1', ['B1', 'B2']));
    expect(match.events.at(-1)?.revived).toEqual(['A7', 'A6']);
  });
});

describe('a lona', () => {
  const match = playMatch(...reduceCourt('A', 3), ...reduceCourt('B', 1), createTouchRaid('A1', ['B1']));

  test('adds 2 points and 1 to the lona count', () => {
    expect(match.state.sides.A).toMatchObject({ score: 3, lonaCount: 1 });
  });

  test('returns the whole conceding side', () => {
    expect(match.state.sides.B.outQueue).toEqual([]);
  });

  test('revives nobody on the scoring side with its 2 points', () => {
    expect(match.state.sides.A.outQueue).toEqual(['A6', 'A5', 'A4']);
  });

  test('is logged as its own event after the raid', () => {
    expect(match.events.slice(-2)).toMatchObject([
      { type: 'RAID', seq: 11, pointsA: 1, pointsB: 0 },
      { type: 'LONA', seq: 12, team: 'A', pointsA: 2, pointsB: 0 },
    ]);
  });
});

describe('the bonus', () => {
  test('is refused against 5 defenders', () => {
    const raid = createTouchRaid('A1', [], { bonus: true });
    expect(getRuleError(playMatch(...reduceCourt('B', 5)), raid)).toEqual({ code: 'BONUS_UNAVAILABLE' });
  });
});

describe('a successful raid without a point', () => {
  test('is stored as an empty raid', () => {
    expect(playMatch(createTouchRaid('A1', [])).events).toMatchObject([{ outcome: 'EMPTY' }]);
  });
});
