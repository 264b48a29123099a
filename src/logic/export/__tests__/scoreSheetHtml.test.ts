import {
  createCard,
  createFailedRaid,
  createTestMatch,
  playMatch,
  runCommands,
} from '../../../../test/matchBuilders';
import { createSubstitution, HAWKS_WIN_FIVE_RAIDS } from '../../match/__tests__/scenarios';
import type { MatchCommand } from '../../match/commands';
import { createScoreSheetHtml } from '../scoreSheetHtml';

const COMMANDS: MatchCommand[] = [
  createFailedRaid('A1', { bonus: true }),
  { type: 'TIMEOUT', team: 'A' },
  createSubstitution('A', 'A7', 'A8'),
  createCard('B7', 'GREEN'),
  ...HAWKS_WIN_FIVE_RAIDS,
  { type: 'FINISH' },
];

describe('createScoreSheetHtml', () => {
  const text = createScoreSheetHtml(playMatch(...COMMANDS)).replace(/(<[^>]+>|\s)+/g, ' ');

  test.each([
    ['the result', 'Tigers 1–1 Hawks Hawks win 6–4 on five raids'],
    ['the first raid', 'First raid: Tigers'],
    ['the scores by period', 'Team H1 H2 Total Lonas Tie-break Tigers 1 0 1 0 4 Hawks 1 0 1 0 6'],
    ['the squads', 'A1 Starter 1 1 A2 Starter 0 0'],
    ['timeouts', 'Timeouts: H1 20:00'],
    ['substitutions', 'Substitutions: H1 20:00 A8 for A7'],
    ['cards', 'Cards: H1 20:00 B7 green'],
    ['the tie-break raids', 'Tie-break: B1 0; B2 0; B3 0; B4 0; B5 1'],
    ['the signature lines', 'Referee Umpire Umpire Scorer Captain, Tigers Captain, Hawks'],
  ])('shows %s', (_, expectedText) => {
    expect(text).toContain(expectedText);
  });

  test('escapes every occurrence of a name that contains markup', () => {
    const name = '<b>A&B</b>';
    const players = playMatch().config.players.map((player) => ({ ...player, label: name }));
    const html = createScoreSheetHtml(
      runCommands(createTestMatch({ teamAName: name, teamBName: name, players }), ...COMMANDS),
    );
    expect(html).toContain('&lt;b&gt;A&amp;B&lt;/b&gt;');
    expect(html).not.toContain('A&B');
    expect(html).not.toContain('&amp;lt;');
  });
});
