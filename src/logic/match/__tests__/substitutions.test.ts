import { createCard, playMatch } from '../../../../test/matchBuilders';
import type { MatchCommand } from '../commands';
import { getPlayerIdsWithRole, getPlayerRole } from '../side';

import { createSubstitution, getRuleError, reduceCourt } from './scenarios';

describe('a substitution', () => {
  const substitution = createSubstitution('A', 'A6', 'A8');

  test('gives the incoming player the court position', () => {
    expect(playMatch(substitution).state.sides.A.lineup).toEqual(['A1', 'A2', 'A3', 'A4', 'A5', 'A8', 'A7']);
  });

  test('gives the incoming player the queue position of an out player', () => {
    expect(playMatch(...reduceCourt('A', 4), substitution).state.sides.A.outQueue).toEqual([
      'A7',
      'A8',
      'A5',
    ]);
  });

  test('makes the outgoing player a reserve', () => {
    const { config, state } = playMatch(substitution);
    expect(getPlayerIdsWithRole(config, state, 'A', 'RESERVE')).toEqual(['A6', 'A9']);
  });

  test('lets a substituted player return', () => {
    const match = playMatch(substitution, createSubstitution('A', 'A1', 'A6'));
    expect(getPlayerRole(match.state.sides.A, 'A6')).toBe('COURT');
  });

  test('is refused while the clock runs', () => {
    expect(getRuleError(playMatch({ type: 'START_CLOCK' }), substitution)).toEqual({ code: 'CLOCK_RUNNING' });
  });

  test.each<[string, MatchCommand]>([
    ['a timeout', { type: 'TIMEOUT', team: 'B' }],
    ['the break', { type: 'PERIOD_END', nextPeriod: 'BREAK' }],
  ])('is accepted during %s', (_, command) => {
    expect(getRuleError(playMatch({ type: 'START_CLOCK' }, command), substitution)).toBeNull();
  });

  test.each([
    ['is suspended', [createCard('A6', 'YELLOW')], 'PLAYER_SUSPENDED'],
    ['is waiting to be suspended', [...reduceCourt('A', 5), createCard('A6', 'YELLOW')], 'PLAYER_SUSPENDED'],
    ['is sent off', [createCard('A6', 'RED')], 'PLAYER_SENT_OFF'],
  ])('is refused for a player who %s', (_, commands, code) => {
    expect(getRuleError(playMatch(...commands), substitution)).toEqual({ code, playerId: 'A6' });
  });

  test('is accepted once the suspension is served', () => {
    const match = playMatch(createCard('A6', 'YELLOW'), {
      type: 'SUSPENSION_END',
      team: 'A',
      playerId: 'A6',
    });
    expect(getRuleError(match, substitution)).toBeNull();
  });
});
