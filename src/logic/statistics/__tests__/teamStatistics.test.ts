import {
  createCard,
  createEmptyRaid,
  createFailedRaid,
  createTouchRaid,
  playMatch,
  START_SECOND_HALF,
} from '../../../../test/matchBuilders';
import {
  createEmptyRaids,
  playLeagueMatch,
  reduceCourt,
  START_TIE_BREAK,
} from '../../match/__tests__/scenarios';
import type { MatchCommand } from '../../match/commands';
import type { Team } from '../../match/team';
import type { Match } from '../../match/types';
import { getComparisonRows } from '../teamComparison';
import { calculateTeamStatistics, type TeamStatistics } from '../teamStatistics';

describe('calculateTeamStatistics', () => {
  test.each<[string, MatchCommand[], Team, Partial<TeamStatistics>]>([
    [
      'counts touches as raid points, without the bonus',
      [createTouchRaid('A1', ['B1', 'B2'], { bonus: true })],
      'A',
      { raidPoints: 2, bonusPoints: 1, outCount: 2 },
    ],
    [
      'counts a bonus alone as a successful raid',
      [createTouchRaid('A1', [], { bonus: true })],
      'A',
      { successfulRaidCount: 1, outCount: 0 },
    ],
    [
      'counts a tackle after a bonus as a failed raid',
      [createFailedRaid('A1', { bonus: true })],
      'A',
      { successfulRaidCount: 0, failedRaidCount: 1, bonusPoints: 1 },
    ],
    [
      'counts a tackle without a named tackler',
      [createFailedRaid('A1')],
      'B',
      { tacklePoints: 1, outCount: 1 },
    ],
    [
      'counts both points of a super tackle as tackle points',
      [...reduceCourt('B', 3), createFailedRaid('A1')],
      'B',
      { tacklePoints: 2, superTackleCount: 1, outCount: 1 },
    ],
    [
      'counts a defender self-out as an extra',
      [createTouchRaid('A1', ['B1'], { selfOutIds: ['B1'] })],
      'A',
      { raidPoints: 0, extraPoints: 1, outCount: 1, successfulRaidCount: 1 },
    ],
    [
      'counts a raider self-out as an extra',
      [createFailedRaid('A1', { raiderSelfOut: true })],
      'B',
      { tacklePoints: 0, extraPoints: 1, outCount: 1 },
    ],
    [
      'counts a super tackle by raider self-out as 2 extras',
      [...reduceCourt('B', 3), createFailedRaid('A1', { raiderSelfOut: true })],
      'B',
      { tacklePoints: 0, extraPoints: 2 },
    ],
    [
      'counts technical points and corrections as extras',
      [
        { type: 'TECHNICAL_POINT', team: 'A' },
        createCard('B1', 'RED', true),
        { type: 'SCORE_CORRECTION', team: 'A', delta: 1 },
      ],
      'A',
      { extraPoints: 3, outCount: 0 },
    ],
    [
      'counts the technical point of a lona as an extra',
      [...reduceCourt('B', 1), createCard('B1', 'RED')],
      'A',
      { lonaCount: 1, extraPoints: 1 },
    ],
    [
      'counts an empty do-or-die raid as failed',
      createEmptyRaids(5),
      'A',
      { raidCount: 3, failedRaidCount: 1, doOrDieRaidCount: 1, doOrDieSuccessCount: 0 },
    ],
    [
      'counts 3 touch and bonus points as a super raid',
      [createTouchRaid('A1', ['B1', 'B2'], { bonus: true })],
      'A',
      { superRaidCount: 1 },
    ],
    [
      'excludes self-outs from a super raid',
      [createTouchRaid('A1', ['B1', 'B2', 'B3'], { selfOutIds: ['B3'] })],
      'A',
      { superRaidCount: 0 },
    ],
    [
      'counts team timeouts across periods',
      [
        { type: 'TIMEOUT', team: 'A' },
        ...START_SECOND_HALF,
        { type: 'TIMEOUT', team: 'A' },
        { type: 'OFFICIAL_TIMEOUT' },
      ],
      'A',
      { timeoutCount: 2 },
    ],
    ['excludes undone events', [createTouchRaid('A1', ['B1']), { type: 'UNDO' }], 'A', { raidCount: 0 }],
    [
      'excludes the tie-break',
      [...START_TIE_BREAK, createTouchRaid('A1', ['B1']), { type: 'TECHNICAL_POINT', team: 'A' }],
      'A',
      { raidCount: 0, raidPoints: 0, extraPoints: 0 },
    ],
  ])('%s', (_, commands, team, expected) => {
    expect(calculateTeamStatistics(playLeagueMatch(...commands), team)).toMatchObject(expected);
  });
});

describe('getComparisonRows', () => {
  function getRowTexts(match: Match, label: string) {
    return getComparisonRows(match).find((row) => row.label === label)?.texts;
  }

  test('excludes empty raids from the success rate', () => {
    const match = playMatch(
      ...createEmptyRaids(2),
      createTouchRaid('A1', ['B7']),
      createFailedRaid('B1'),
      createFailedRaid('A1'),
    );
    expect(getRowTexts(match, 'Raid success rate')).toEqual({ A: '50%', B: '0%' });
  });

  test('shows a dash for the success rate when no raid was decided', () => {
    expect(getRowTexts(playMatch(createEmptyRaid('A1')), 'Raid success rate')).toEqual({ A: '—', B: '—' });
  });

  test('omits Extras when both teams have none', () => {
    expect(getRowTexts(playMatch(), 'Extras')).toBeUndefined();
  });

  test('shows Extras when either team has one', () => {
    expect(getRowTexts(playMatch({ type: 'TECHNICAL_POINT', team: 'B' }), 'Extras')).toEqual({
      A: '0',
      B: '1',
    });
  });
});
