import {
  createCard,
  createEmptyRaid,
  createFailedRaid,
  createTouchRaid,
  playMatch,
  runCommands,
  START_SECOND_HALF,
} from '../../../../test/matchBuilders';
import type { MatchCommand } from '../commands';
import { getMatchOverview, getWinningTeam } from '../overview';
import { isBonusAvailable } from '../raidRules';
import { getActivePlayerIds } from '../side';
import { getEligibleRaiderIds, getTieBreakStage, type TieBreakStage } from '../tieBreak';
import { canTeamRaid } from '../validateRaid';

import {
  createEmptyRaids,
  getRuleError,
  HAWKS_WIN_FIVE_RAIDS,
  LEVEL_FIVE_RAIDS,
  playLeagueMatch,
  reduceCourt,
  START_TIE_BREAK,
} from './scenarios';

function getStageAfter(...commands: MatchCommand[]): TieBreakStage | null {
  const { tieBreak } = playMatch(...commands).state;
  return tieBreak && getTieBreakStage(tieBreak);
}

describe('the tie-break', () => {
  test('needs level scores', () => {
    const match = playMatch(createFailedRaid('A1'), ...START_SECOND_HALF);
    expect(getRuleError(match, { type: 'PERIOD_END', nextPeriod: 'TIE_BREAK' })).toEqual({
      code: 'SCORES_NOT_LEVEL',
    });
  });

  test('returns everyone except suspended and sent-off players', () => {
    const match = playMatch(
      ...reduceCourt('B', 4),
      createCard('B1', 'YELLOW'),
      createCard('B2', 'RED'),
      createCard('B7', 'YELLOW'),
      ...START_TIE_BREAK,
    );
    expect(getActivePlayerIds(match.state.sides.B)).toEqual(['B3', 'B4', 'B5', 'B6']);
  });

  test('scores seven touches without an out or a lona', () => {
    const { state } = playMatch(
      ...START_TIE_BREAK,
      createTouchRaid('A1', ['B1', 'B2', 'B3', 'B4', 'B5', 'B6', 'B7']),
    );
    expect(state).toMatchObject({
      tieBreak: { score: { A: 7, B: 0 } },
      sides: { A: { lonaCount: 0 }, B: { outQueue: [] } },
    });
  });

  describe('against three active defenders', () => {
    const cards = ['B4', 'B5', 'B6', 'B7'].map((playerId) => createCard(playerId, 'RED'));
    const match = playLeagueMatch(...cards, ...START_TIE_BREAK);

    test('has no super tackle', () => {
      expect(runCommands(match, createFailedRaid('A1')).state.tieBreak?.score).toEqual({ A: 0, B: 1 });
    });

    test('allows the bonus', () => {
      expect(isBonusAvailable(match.state)).toBe(true);
    });
  });

  test.each<MatchCommand>([
    createTouchRaid('A1', ['B1']),
    { type: 'TECHNICAL_POINT', team: 'A' },
    createCard('B1', 'YELLOW', true),
  ])('keeps the point of a $type out of the match score', (command) => {
    expect(playMatch(...START_TIE_BREAK, command).state).toMatchObject({
      sides: { A: { score: 0 } },
      tieBreak: { score: { A: 1, B: 0 } },
    });
  });

  test('finishes as a tie while undecided', () => {
    const match = playMatch(...START_TIE_BREAK, createTouchRaid('A1', ['B1']), { type: 'FINISH' });
    expect(getWinningTeam(getMatchOverview(match))).toBeNull();
  });
});

describe('five raids', () => {
  test('concede 1 point for an empty raid', () => {
    expect(playMatch(...START_TIE_BREAK, createEmptyRaid('A1')).state.tieBreak?.score).toEqual({
      A: 0,
      B: 1,
    });
  });

  test('alternate between the teams', () => {
    expect(getRuleError(playMatch(...START_TIE_BREAK, createEmptyRaid('A1')), createEmptyRaid('A2'))).toEqual(
      { code: 'WRONG_RAIDING_TEAM' },
    );
  });

  test('refuse a repeated raider while another is eligible', () => {
    expect(
      getRuleError(playMatch(...START_TIE_BREAK, ...createEmptyRaids(2)), createEmptyRaid('A1')),
    ).toEqual({ code: 'RAIDER_REPEATED', playerId: 'A1' });
  });

  test('accept a repeated raider when no other is eligible', () => {
    const cards = ['A3', 'A4', 'A5', 'A6', 'A7'].map((playerId) => createCard(playerId, 'RED'));
    expect(
      getEligibleRaiderIds(playMatch(...cards, ...START_TIE_BREAK, ...createEmptyRaids(4)).state),
    ).toEqual(['A1', 'A2']);
  });

  test('are undecided until the tenth raid', () => {
    expect(getStageAfter(...START_TIE_BREAK, ...createEmptyRaids(9))).toEqual({ type: 'FIVE_RAIDS' });
  });

  test('are won by the team with more points', () => {
    expect(getMatchOverview(playMatch(...HAWKS_WIN_FIVE_RAIDS)).tieBreak).toEqual({
      winner: 'B',
      method: 'FIVE_RAIDS',
      score: { A: 4, B: 6 },
    });
  });

  test('accept no raid once decided', () => {
    expect(getRuleError(playMatch(...HAWKS_WIN_FIVE_RAIDS), createEmptyRaid('A6'))).toEqual({
      code: 'TIE_BREAK_DECIDED',
    });
  });
});

describe('the golden raid', () => {
  const hawksWinToss: MatchCommand[] = [...LEVEL_FIVE_RAIDS, { type: 'TOSS', team: 'B' }];
  const twoEmptyRaids = [createEmptyRaid('B1'), createEmptyRaid('A1')];

  test('needs a toss first', () => {
    expect(getRuleError(playMatch(...LEVEL_FIVE_RAIDS), createEmptyRaid('A6'))).toEqual({
      code: 'TOSS_REQUIRED',
    });
  });

  test('is taken by the winner of the toss', () => {
    expect(playMatch(...hawksWinToss).state.raidingTeam).toBe('B');
  });

  test('scores nothing when empty', () => {
    expect(playMatch(...hawksWinToss, createEmptyRaid('B1')).state.tieBreak?.score).toEqual({ A: 5, B: 5 });
  });

  test.each([
    ['a touch', 'B', [createTouchRaid('B1', ['A1'])]],
    ['a tackle', 'A', [createFailedRaid('B1')]],
    ['a touch in the second raid', 'A', [createEmptyRaid('B1'), createTouchRaid('A1', ['B1'])]],
  ])('is won with %s by team %s', (_, winner, raids) => {
    expect(getStageAfter(...hawksWinToss, ...raids)).toEqual({
      type: 'DECIDED',
      winner,
      method: 'GOLDEN_RAID',
    });
  });

  test('passes to the other team when it scores 1–1', () => {
    expect(canTeamRaid(playMatch(...hawksWinToss, createFailedRaid('B1', { bonus: true })).state, 'A')).toBe(
      true,
    );
  });

  test('leads to a final toss when both raids leave the scores level', () => {
    expect(getStageAfter(...hawksWinToss, ...twoEmptyRaids)).toEqual({ type: 'FINAL_TOSS' });
  });

  test('gives the match to the winner of the final toss', () => {
    expect(getStageAfter(...hawksWinToss, ...twoEmptyRaids, { type: 'TOSS', team: 'A' })).toEqual({
      type: 'DECIDED',
      winner: 'A',
      method: 'TOSS',
    });
  });
});
