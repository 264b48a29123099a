import {
  createFailedRaid,
  createTestMatch,
  createTouchRaid,
  playMatch,
  runCommands,
  START_SECOND_HALF,
} from '../../../../test/matchBuilders';
import {
  createEmptyRaids,
  HAWKS_WIN_FIVE_RAIDS,
  LEVEL_FIVE_RAIDS,
  START_OVERTIME,
} from '../../match/__tests__/scenarios';
import type { MatchCommand } from '../../match/commands';
import { getMatchOverview } from '../../match/overview';
import { describeResult, getPeriodLabel } from '../matchText';

describe('describeResult', () => {
  const tigersWinToss: MatchCommand[] = [...LEVEL_FIVE_RAIDS, { type: 'TOSS', team: 'A' }];

  test.each<[string, MatchCommand[]]>([
    ['Hawks win by 1', [createFailedRaid('A1'), ...START_SECOND_HALF]],
    ['Match tied', START_SECOND_HALF],
    ['Hawks win 6–4 on five raids', HAWKS_WIN_FIVE_RAIDS],
    ['Tigers win on the golden raid', [...tigersWinToss, createTouchRaid('A1', ['B1'])]],
    ['Hawks win on the toss', [...tigersWinToss, ...createEmptyRaids(2), { type: 'TOSS', team: 'B' }]],
  ])('writes "%s"', (expectedText, commands) => {
    expect(describeResult(getMatchOverview(playMatch(...commands, { type: 'FINISH' })))).toBe(expectedText);
  });

  test('names no winner for an abandoned match', () => {
    expect(describeResult(getMatchOverview(playMatch(createFailedRaid('A1'), { type: 'ABANDON' })))).toBe(
      'Match abandoned',
    );
  });
});

describe('getPeriodLabel', () => {
  test.each([
    [2, 'OT 1'],
    [1, 'OT'],
  ])('labels the first of %i overtime periods "%s"', (overtimePeriodCount, expectedLabel) => {
    const { config, state } = runCommands(createTestMatch({ overtimePeriodCount }), ...START_OVERTIME);
    expect(getPeriodLabel(config, state)).toBe(expectedLabel);
  });
});
