import {
  createCard,
  createFailedRaid,
  createTouchRaid,
  playMatch,
  runCommandsAt,
} from '../../../../test/matchBuilders';
import type { MatchCommand } from '../commands';
import { getScore } from '../periods';
import { getActivePlayerIds } from '../side';
import type { SideState } from '../types';

import { createSubstitution, getRuleError, reduceCourt } from './scenarios';

/** Returns side B after `earlierCommands` at 0 ms of playing time and `command` at 60,000 ms. */
function getSideAfter(earlierCommands: MatchCommand[], command: MatchCommand): SideState {
  return runCommandsAt(60_000, playMatch({ type: 'START_CLOCK' }, ...earlierCommands), command).state.sides.B;
}

const B7_AND_B6_OUT = reduceCourt('B', 5);
const YELLOW_CARD = createCard('B7', 'YELLOW');
const RED_CARD = createCard('B7', 'RED');

describe('a technical point', () => {
  test('scores 1 with no revival and no change of turn', () => {
    const { state } = playMatch(...reduceCourt('A', 6), { type: 'TECHNICAL_POINT', team: 'A' });
    expect(state).toMatchObject({ raidingTeam: 'A', sides: { A: { score: 1, outQueue: ['A7'] } } });
  });

  test.each([
    ['YELLOW', true, 1],
    ['YELLOW', false, 0],
    ['RED', true, 1],
    ['RED', false, 0],
  ] as const)(
    'a %s card with technicalPoint %s gives the opponents %i',
    (color, technicalPoint, expectedPoints) => {
      expect(getScore(playMatch(createCard('B1', color, technicalPoint)).state)).toEqual({
        A: expectedPoints,
        B: 0,
      });
    },
  );
});

describe('a green card', () => {
  test('is recorded only', () => {
    const match = playMatch(createCard('B7', 'GREEN'));
    expect(match.events).toMatchObject([{ type: 'CARD', color: 'GREEN' }]);
    expect(match.state).toEqual(playMatch().state);
  });
});

describe('a yellow card', () => {
  test('suspends a player on court', () => {
    expect(getSideAfter([], YELLOW_CARD).sanctions.B7).toEqual({ type: 'SUSPENDED', startClockMs: 60_000 });
  });

  test('keeps the queue position of an out player', () => {
    expect(getSideAfter(B7_AND_B6_OUT, YELLOW_CARD)).toMatchObject({
      outQueue: ['B7', 'B6'],
      sanctions: { B7: { type: 'SUSPENSION_PENDING' } },
    });
  });

  test.each([
    ['revival', createFailedRaid('A1')],
    ['lona', createTouchRaid('A1', ['B1', 'B2', 'B3', 'B4', 'B5'])],
  ])('suspends an out player from the %s that returns that player', (_, raid) => {
    expect(getSideAfter([...B7_AND_B6_OUT, YELLOW_CARD], raid).sanctions.B7).toEqual({
      type: 'SUSPENDED',
      startClockMs: 60_000,
    });
  });

  test('restarts the 2 minutes of a suspended player', () => {
    expect(getSideAfter([YELLOW_CARD], YELLOW_CARD).sanctions.B7).toEqual({
      type: 'SUSPENDED',
      startClockMs: 60_000,
    });
  });

  test('leaves the full 2 minutes to a player who is waiting to be suspended', () => {
    expect(getSideAfter([...B7_AND_B6_OUT, YELLOW_CARD], YELLOW_CARD).sanctions.B7).toEqual({
      type: 'SUSPENSION_PENDING',
    });
  });

  test('is recorded only for a reserve', () => {
    expect(playMatch(createCard('B8', 'YELLOW')).state).toEqual(playMatch().state);
  });
});

describe('a red card', () => {
  test.each([
    ['on court', []],
    ['out', B7_AND_B6_OUT],
    ['suspended', [YELLOW_CARD]],
    ['waiting to be suspended', [...B7_AND_B6_OUT, YELLOW_CARD]],
  ])('sends off a player who is %s', (_, commands) => {
    expect(getSideAfter(commands, RED_CARD).sanctions.B7).toEqual({ type: 'SENT_OFF' });
  });

  test('brings on no replacement', () => {
    expect(getActivePlayerIds(getSideAfter([], RED_CARD))).toEqual(['B1', 'B2', 'B3', 'B4', 'B5', 'B6']);
  });

  test('removes an out player from the queue', () => {
    expect(getSideAfter(B7_AND_B6_OUT, RED_CARD).outQueue).toEqual(['B6']);
  });

  test('prevents a reserve from coming on', () => {
    expect(getRuleError(playMatch(createCard('B8', 'RED')), createSubstitution('B', 'B1', 'B8'))).toEqual({
      code: 'PLAYER_SENT_OFF',
      playerId: 'B8',
    });
  });

  test('cannot be followed by another card', () => {
    expect(getRuleError(playMatch(RED_CARD), YELLOW_CARD)).toEqual({
      code: 'PLAYER_SENT_OFF',
      playerId: 'B7',
    });
  });
});
