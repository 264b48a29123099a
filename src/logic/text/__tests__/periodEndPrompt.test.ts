import {
  createFailedRaid,
  playMatch,
  runCommandsAt,
  START_EPOCH_MS,
  START_SECOND_HALF,
} from '../../../../test/matchBuilders';
import { HAWKS_WIN_FIVE_RAIDS, LEVEL_FIVE_RAIDS, START_OVERTIME } from '../../match/__tests__/scenarios';
import { getPeriodEndChoices, getPeriodEndMessage } from '../periodEndPrompt';

describe('getPeriodEndChoices', () => {
  test.each([
    ['the first half', [], ['End first half']],
    ['a level second half', START_SECOND_HALF, ['Play overtime', 'Play a tie-break', 'Finish as a tie']],
    ['a second half with a leader', [...START_SECOND_HALF, createFailedRaid('B1')], ['Finish match']],
    ['overtime 1', START_OVERTIME, ['End overtime 1']],
    ['an undecided tie-break', LEVEL_FIVE_RAIDS, ['Finish as a tie']],
    ['a decided tie-break', HAWKS_WIN_FIVE_RAIDS, ['Finish match']],
  ])('lists the ways to leave %s', (_, commands, expectedLabels) => {
    expect(getPeriodEndChoices(playMatch(...commands)).map(({ label }) => label)).toEqual(expectedLabels);
  });
});

describe('getPeriodEndMessage', () => {
  test.each([
    [60_000, 'Hawks lead 1–0, with 19:00 left on the clock.'],
    [1_200_000, 'Hawks lead 1–0. If a raid was under way at the whistle, log it first.'],
  ])('after %i ms writes "%s"', (offsetMs, expectedMessage) => {
    const match = runCommandsAt(offsetMs, playMatch({ type: 'START_CLOCK' }), createFailedRaid('A1'));
    expect(getPeriodEndMessage(match, START_EPOCH_MS + offsetMs)).toBe(expectedMessage);
  });
});
