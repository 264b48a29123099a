import {
  createFailedRaid,
  createTouchRaid,
  FINISH_FROM_FIRST_HALF,
  playMatch,
  START_SECOND_HALF,
} from '../../../../test/matchBuilders';
import { HAWKS_WIN_FIVE_RAIDS } from '../../match/__tests__/scenarios';
import { createResultText } from '../resultText';

describe('createResultText', () => {
  test('lists the result, the team figures and the top players', () => {
    const match = playMatch(
      createTouchRaid('A1', ['B6', 'B7'], { bonus: true }),
      ...START_SECOND_HALF,
      createFailedRaid('B1', { tacklerId: 'A4' }),
      { type: 'FINISH' },
    );
    expect(createResultText(match).split('\n')).toEqual([
      'Tigers 4–0 Hawks',
      'Tigers win by 4',
      'Half time 3–0',
      '9 Jan 2027 · Men International',
      '',
      'Raid success rate: 100% v 0%',
      'Raid points: 2 v 0',
      'Tackle points: 1 v 0',
      'Bonus points: 1 v 0',
      'Lonas: 0 v 0',
      'Total outs: 3 v 0',
      'Timeouts used: 0 v 0',
      'Super raids: 1 v 0',
      '',
      'Top raider: A1, 3 points',
      'Top defender: A4, 1 point',
      '',
      'Scored with Raidbook',
      '',
    ]);
  });

  test('keeps the tie-break tally apart from the score', () => {
    expect(createResultText(playMatch(...HAWKS_WIN_FIVE_RAIDS, { type: 'FINISH' }))).toContain(
      'Tigers 0–0 Hawks\nHawks win 6–4 on five raids\n',
    );
  });

  test('omits half time for a match abandoned before it', () => {
    expect(createResultText(playMatch({ type: 'ABANDON' }))).toContain('Match abandoned\n9 Jan 2027');
  });

  test('leaves no empty paragraph when nobody scored', () => {
    expect(createResultText(playMatch(...FINISH_FROM_FIRST_HALF))).toContain('0 v 0\n\nScored with Raidbook');
  });
});
