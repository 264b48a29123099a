import {
  createCard,
  createFailedRaid,
  createTouchRaid,
  playMatch,
  runCommands,
  runCommandsAt,
  START_EPOCH_MS,
} from '../../../../test/matchBuilders';
import { getRemainingMs } from '../clock';
import type { MatchCommand } from '../commands';

import { getRuleError, reduceCourt, START_TIE_BREAK } from './scenarios';

describe('a score correction', () => {
  test('adds a point without a revival', () => {
    const match = playMatch(...reduceCourt('A', 6), { type: 'SCORE_CORRECTION', team: 'A', delta: 1 });
    expect(match.state.sides.A).toMatchObject({ score: 1, outQueue: ['A7'] });
  });

  test('removes a point', () => {
    const match = playMatch(createTouchRaid('A1', ['B1', 'B2']), {
      type: 'SCORE_CORRECTION',
      team: 'A',
      delta: -1,
    });
    expect(match.state.sides.A.score).toBe(1);
  });

  test.each([
    ['the match score', []],
    ['the tie-break tally', [createFailedRaid('A1', { bonus: true }), ...START_TIE_BREAK]],
  ])('never takes %s below 0', (_, commands) => {
    expect(getRuleError(playMatch(...commands), { type: 'SCORE_CORRECTION', team: 'A', delta: -1 })).toEqual({
      code: 'NEGATIVE_SCORE',
    });
  });
});

describe('a court correction', () => {
  test('moves a player to the end of the out queue without a point', () => {
    const match = playMatch(createTouchRaid('A1', ['B5']), {
      type: 'COURT_CORRECTION',
      team: 'B',
      playerId: 'B2',
      role: 'OUT',
    });
    expect(match.state.sides).toMatchObject({ A: { score: 1 }, B: { outQueue: ['B5', 'B2'] } });
  });

  test('returns a player from any queue position', () => {
    const match = playMatch(...reduceCourt('B', 4), {
      type: 'COURT_CORRECTION',
      team: 'B',
      playerId: 'B6',
      role: 'COURT',
    });
    expect(match.state.sides.B.outQueue).toEqual(['B7', 'B5']);
  });

  test('never moves the last active player', () => {
    const match = playMatch(...reduceCourt('B', 2), createCard('B2', 'YELLOW'));
    expect(getRuleError(match, { type: 'COURT_CORRECTION', team: 'B', playerId: 'B1', role: 'OUT' })).toEqual(
      { code: 'LAST_ACTIVE_PLAYER', playerId: 'B1' },
    );
  });
});

describe('a turn correction', () => {
  test('switches the raiding team', () => {
    expect(playMatch({ type: 'TURN_CORRECTION', team: 'B' }).state.raidingTeam).toBe('B');
  });
});

describe('a clock correction', () => {
  const correction: MatchCommand = { type: 'CLOCK_CORRECTION', remainingMs: 90_000 };

  test('starts a paused clock from exactly the time set', () => {
    const match = runCommandsAt(45_000, playMatch(correction), { type: 'START_CLOCK' });
    expect(getRemainingMs(match, START_EPOCH_MS + 46_000)).toBe(89_000);
  });

  test('leaves a running clock running', () => {
    const match = runCommandsAt(45_000, playMatch({ type: 'START_CLOCK' }), correction);
    expect(getRemainingMs(match, START_EPOCH_MS + 55_000)).toBe(80_000);
  });

  test('gives an expired period time again, paused', () => {
    const match = runCommandsAt(2_000_000, playMatch({ type: 'START_CLOCK' }), correction);
    expect(getRemainingMs(match, START_EPOCH_MS + 2_010_000)).toBe(90_000);
  });

  test.each([-1, 1_200_001, NaN])('refuses remainingMs %d', (remainingMs) => {
    expect(getRuleError(playMatch(), { type: 'CLOCK_CORRECTION', remainingMs })).toEqual({
      code: 'CLOCK_OUT_OF_RANGE',
    });
  });
});

describe('swapping sides', () => {
  test('changes the display flag only', () => {
    const match = playMatch(createTouchRaid('A1', ['B1']));
    expect(runCommands(match, { type: 'SWAP_SIDES' })).toEqual({
      ...match,
      progress: { ...match.progress, sidesSwapped: true },
    });
  });
});
