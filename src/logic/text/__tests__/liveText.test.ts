import { playMatch } from '../../../../test/matchBuilders';
import {
  createEmptyRaids,
  LEVEL_FIVE_RAIDS,
  playLeagueMatch,
  START_TIE_BREAK,
} from '../../match/__tests__/scenarios';
import type { MatchCommand } from '../../match/commands';
import { describeStoppedClock, getNextRaidName } from '../liveText';

describe('describeStoppedClock', () => {
  test.each<[string | null, MatchCommand[]]>([
    ['Paused', []],
    ['Time up', [{ type: 'CLOCK_CORRECTION', remainingMs: 0 }]],
    [null, [{ type: 'START_CLOCK' }]],
  ])('returns %j after %j', (expectedText, commands) => {
    expect(describeStoppedClock(playMatch(...commands))).toBe(expectedText);
  });

  test('returns null in the tie-break, which has no clock', () => {
    expect(describeStoppedClock(playMatch(...START_TIE_BREAK))).toBeNull();
  });
});

describe('getNextRaidName', () => {
  test.each<[string, MatchCommand[]]>([
    ['Raid', []],
    ['Do-or-die raid', createEmptyRaids(4)],
    ['Golden raid', [...LEVEL_FIVE_RAIDS, { type: 'TOSS', team: 'A' }]],
  ])('names the next raid "%s"', (expectedName, commands) => {
    const { config, state } = playLeagueMatch(...commands);
    expect(getNextRaidName(config, state)).toBe(expectedName);
  });
});
