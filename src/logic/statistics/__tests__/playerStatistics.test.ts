import { createFailedRaid, createTouchRaid, playMatch } from '../../../../test/matchBuilders';
import { createSubstitution, playLeagueMatch, reduceCourt } from '../../match/__tests__/scenarios';
import type { Match } from '../../match/types';
import { getMatchHighlights } from '../highlights';
import { calculatePlayerStatistics, hasHigh5, hasSuper10 } from '../playerStatistics';
import { getPlayerPoints, sumRaidFigures } from '../raidFigures';

const ZERO_FIGURES = sumRaidFigures([]);

function getScorerPoints(match: Match): Record<string, number> {
  const entries = calculatePlayerStatistics(match).map(
    ({ player, figures }) => [player.id, getPlayerPoints(figures)] as const,
  );
  return Object.fromEntries(entries.filter(([, points]) => points > 0));
}

describe('player statistics', () => {
  test('credit a raider with touches and the bonus, but not self-outs or the lona', () => {
    const raid = createTouchRaid('A1', ['B1', 'B2', 'B3', 'B4', 'B5', 'B6', 'B7'], {
      selfOutIds: ['B7'],
      bonus: true,
    });
    expect(getScorerPoints(playMatch(raid))).toEqual({ A1: 7 });
  });

  test('credit the tackler with both points of a super tackle', () => {
    expect(
      getScorerPoints(playLeagueMatch(...reduceCourt('B', 3), createFailedRaid('A1', { tacklerId: 'B2' }))),
    ).toEqual({ B2: 2 });
  });

  test('credit nobody with a tackle that names no tackler', () => {
    expect(getScorerPoints(playMatch(createFailedRaid('A1')))).toEqual({});
  });

  test('list a reserve only after a substitution', () => {
    const players = calculatePlayerStatistics(playMatch(createSubstitution('A', 'A1', 'A9'))).map(
      ({ player }) => player,
    );
    expect(players.filter(({ starter }) => !starter)).toMatchObject([{ id: 'A9' }]);
  });
});

describe('milestones', () => {
  test.each([
    [{ raidPoints: 7, bonusPoints: 3 }, true],
    [{ raidPoints: 9, tacklePoints: 4 }, false],
  ])('Super 10 for %j is %s', (figures, expected) => {
    expect(hasSuper10({ ...ZERO_FIGURES, ...figures })).toBe(expected);
  });

  test.each([
    [5, true],
    [4, false],
  ])('High 5 for %i tackle points is %s', (tacklePoints, expected) => {
    expect(hasHigh5({ ...ZERO_FIGURES, tacklePoints })).toBe(expected);
  });
});

describe('getMatchHighlights', () => {
  test('names every player who shares the highest total', () => {
    expect(
      getMatchHighlights(playMatch(createTouchRaid('A1', ['B7']), createTouchRaid('B2', ['A7']))),
    ).toEqual([{ label: 'Top raider', playerNames: 'A1 and B2', points: 1 }]);
  });

  test('is empty when nobody scored', () => {
    expect(getMatchHighlights(playMatch())).toEqual([]);
  });
});
