import { createCard, createTouchRaid, playMatch, START_SECOND_HALF } from '../../../../test/matchBuilders';
import { reduceCourt } from '../../match/__tests__/scenarios';
import { getPlayer } from '../../match/side';
import { calculateTimeline } from '../../statistics/timeline';
import { describePlayerInMatch } from '../playerStatus';
import { describeTimeline } from '../timelineText';

describe('describePlayerInMatch', () => {
  const { config, state } = playMatch(
    ...reduceCourt('A', 5),
    createCard('A6', 'YELLOW'),
    createCard('A2', 'YELLOW'),
    createCard('A3', 'RED'),
  );

  test.each([
    ['A1', 'A1'],
    ['A2', 'A2, suspended'],
    ['A3', 'A3, sent off'],
    ['A7', 'A7, out, 1st in the queue'],
    ['A6', 'A6, out, 2nd in the queue, yellow card'],
  ])('describes %s as "%s"', (playerId, expectedText) => {
    expect(describePlayerInMatch(state.sides.A, getPlayer(config, playerId))).toBe(expectedText);
  });
});

describe('describeTimeline', () => {
  test('gives the scores and the largest lead of each team', () => {
    const match = playMatch(
      createTouchRaid('A1', ['B6', 'B7']),
      ...START_SECOND_HALF,
      createTouchRaid('B1', ['A1']),
    );
    expect(describeTimeline(match, calculateTimeline(match))).toBe(
      'Scoring timeline. Half time: Tigers 2, Hawks 0. Final score: Tigers 2, Hawks 1. ' +
        'Tigers led by up to 2, with 0 lonas. Hawks never led, with 0 lonas.',
    );
  });

  test('says when nobody scored', () => {
    expect(describeTimeline(playMatch(), calculateTimeline(playMatch()))).toBe(
      'Scoring timeline. No points were scored.',
    );
  });
});
