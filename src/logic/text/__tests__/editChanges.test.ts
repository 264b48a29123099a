import {
  createEmptyRaid,
  createFailedRaid,
  createTouchRaid,
  playMatch,
  runCommands,
} from '../../../../test/matchBuilders';
import { createEdit, createEmptyRaids, playLeagueMatch } from '../../match/__tests__/scenarios';
import type { RaidAction } from '../../match/events';
import type { Match } from '../../match/types';
import { describeRulingChanges } from '../editChanges';

function describeEdit(match: Match, raid: RaidAction): string[] {
  return describeRulingChanges(match, runCommands(match, createEdit(match, 0, raid)));
}

describe('describeRulingChanges', () => {
  test('names a later raid that now causes a lona', () => {
    const match = playMatch(createEmptyRaid('A1'), createFailedRaid('B1'));
    expect(describeEdit(match, createTouchRaid('A1', ['B2', 'B3', 'B4', 'B5', 'B6', 'B7']))).toEqual([
      '“B1 was tackled” (H1 20:00) is now a lona for Tigers.',
    ]);
  });

  test('names a later raid that is no longer do-or-die', () => {
    expect(describeEdit(playLeagueMatch(...createEmptyRaids(5)), createFailedRaid('A1'))).toEqual([
      '“A3: empty raid” (H1 20:00) is no longer a failed do-or-die raid.',
    ]);
  });

  test('is empty when only the score changes', () => {
    expect(describeEdit(playMatch(...createEmptyRaids(2)), createFailedRaid('A1'))).toEqual([]);
  });
});
