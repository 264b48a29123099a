import {
  createCard,
  createEmptyRaid,
  createFailedRaid,
  createTouchRaid,
  playMatch,
} from '../../../../test/matchBuilders';
import {
  createEmptyRaids,
  getStep,
  playLeagueMatch,
  reduceCourt,
  START_TIE_BREAK,
} from '../../match/__tests__/scenarios';
import type { MatchAction } from '../../match/events';
import { describeAction, describeEffects, getEventBadges } from '../eventText';

describe('describeAction', () => {
  const { config, state } = playMatch();

  test.each<[string, MatchAction]>([
    ['A1: empty raid', createEmptyRaid('A1')],
    ['A1: bonus', createTouchRaid('A1', [], { bonus: true })],
    ['A1 touched B3, B1 and B2, with a bonus', createTouchRaid('A1', ['B3', 'B1', 'B2'], { bonus: true })],
    ['A1 raided', createTouchRaid('A1', ['B1'], { selfOutIds: ['B1'] })],
    ['A1 was tackled', createFailedRaid('A1')],
    ['B2 tackled A1 after a bonus', createFailedRaid('A1', { tacklerId: 'B2', bonus: true })],
    ['A1 stepped out', createFailedRaid('A1', { raiderSelfOut: true })],
    ['Timeout: Hawks', { type: 'TIMEOUT', team: 'B' }],
    ['Official timeout', { type: 'OFFICIAL_TIMEOUT' }],
    ['A8 on for A1', { type: 'SUBSTITUTION', team: 'A', outgoingId: 'A1', incomingId: 'A8' }],
    ['First half ended', { type: 'PERIOD_END', nextPeriod: 'BREAK' }],
    ['Technical point: Tigers', { type: 'TECHNICAL_POINT', team: 'A' }],
    ['Yellow card: B1', createCard('B1', 'YELLOW')],
    ['B1 returned from suspension', { type: 'SUSPENSION_END', team: 'B', playerId: 'B1' }],
    ['Point removed: Tigers', { type: 'SCORE_CORRECTION', team: 'A', delta: -1 }],
    ['A1 moved to the out queue', { type: 'COURT_CORRECTION', team: 'A', playerId: 'A1', role: 'OUT' }],
    ['Raid given to Hawks', { type: 'TURN_CORRECTION', team: 'B' }],
    ['Clock set to 1:30', { type: 'CLOCK_CORRECTION', remainingMs: 90_000 }],
    ['Hawks won the toss', { type: 'TOSS', team: 'B' }],
  ])('writes "%s"', (expectedText, action) => {
    expect(describeAction(config, state, action)).toBe(expectedText);
  });

  test('isolates a right-to-left name', () => {
    expect(describeAction({ ...config, teamAName: 'تهران' }, state, { type: 'TOSS', team: 'A' })).toBe(
      '\u200E\u2068تهران\u2069 won the toss',
    );
  });
});

describe('describeEffects', () => {
  test.each([
    ['', [createEmptyRaid('A1')]],
    [
      'B2 stepped out · A7 and A6 back',
      [...reduceCourt('A', 5), createTouchRaid('A1', ['B1', 'B2'], { selfOutIds: ['B2'] })],
    ],
    ['Do-or-die: A3 out', createEmptyRaids(5)],
    ['Point to Hawks', [...START_TIE_BREAK, createEmptyRaid('A1')]],
    ['Warning only', [createCard('B1', 'GREEN')]],
    ['Suspended for 2 minutes · Technical point to Tigers', [createCard('B1', 'YELLOW', true)]],
    ['Suspended for 2 minutes once revived', [...reduceCourt('B', 6), createCard('B7', 'YELLOW')]],
    ['Sent off · 1 technical point with the lona', [...reduceCourt('B', 1), createCard('B1', 'RED')]],
  ])('writes "%s"', (expectedText, commands) => {
    const match = playLeagueMatch(...commands);
    expect(describeEffects(match.config, getStep(match, -1))).toBe(expectedText);
  });
});

describe('getEventBadges', () => {
  test('gives a lona and a super raid to the raiding team', () => {
    const match = playMatch(...reduceCourt('B', 3), createTouchRaid('A1', ['B1', 'B2', 'B3']));
    expect(getEventBadges(getStep(match, -1))).toEqual([
      { label: 'Lona +2', team: 'A' },
      { label: 'Super raid', team: 'A' },
    ]);
  });

  test('gives a super tackle to the defending team', () => {
    const match = playLeagueMatch(...reduceCourt('B', 3), createFailedRaid('A1'));
    expect(getEventBadges(getStep(match, -1))).toEqual([{ label: 'Super tackle', team: 'B' }]);
  });
});
