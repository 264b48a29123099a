import {
  createEmptyRaid,
  createTouchRaid,
  playMatch,
  runCommandsAt,
  START_SECOND_HALF,
} from '../../../../test/matchBuilders';
import { getRuleError, getStep, reduceCourt, START_TIE_BREAK } from '../../match/__tests__/scenarios';
import { describeRuleError, formatEventReference } from '../ruleErrorText';

describe('describeRuleError', () => {
  const match = playMatch(...reduceCourt('B', 5));

  test.each([
    ['B7 is out', createTouchRaid('A1', ['B7'])],
    ['A8 is a reserve', createEmptyRaid('A8')],
    ['Bonus needs 6 defenders', createTouchRaid('A1', [], { bonus: true })],
    ['That player is not in the squad', createEmptyRaid('A99')],
  ])('writes "%s"', (expectedText, raid) => {
    expect(describeRuleError(match.config, getRuleError(match, raid)!)).toBe(expectedText);
  });
});

describe('formatEventReference', () => {
  test('gives the time left in the period of the event', () => {
    const secondHalfMatch = runCommandsAt(600_000, playMatch({ type: 'START_CLOCK' }), ...START_SECOND_HALF, {
      type: 'START_CLOCK',
    });
    const match = runCommandsAt(630_000, secondHalfMatch, createEmptyRaid('B1'));
    expect(formatEventReference(match.config, getStep(match, -1))).toBe('“B1: empty raid” (H2 19:30)');
  });

  test('gives no time in the tie-break', () => {
    const match = playMatch(...START_TIE_BREAK, createEmptyRaid('A1'));
    expect(formatEventReference(match.config, getStep(match, -1))).toBe('“A1: empty raid” (Tie-break)');
  });
});
