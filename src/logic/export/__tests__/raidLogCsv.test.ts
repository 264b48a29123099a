import { parse } from 'papaparse';

import {
  createEmptyRaid,
  createFailedRaid,
  createTestMatch,
  createTouchRaid,
  playMatch,
  runCommands,
  runCommandsAt,
} from '../../../../test/matchBuilders';
import { createEmptyRaids, playLeagueMatch, reduceCourt } from '../../match/__tests__/scenarios';
import type { Match } from '../../match/types';
import { createRaidLogCsv } from '../raidLogCsv';

function parseRows(match: Match): Record<string, string>[] {
  return parse<Record<string, string>>(createRaidLogCsv(match), { header: true }).data;
}

/** Returns the row of an empty raid in a match where team A and every player are called `name`. */
function parseRowWithName(name: string): Record<string, string> | undefined {
  const players = playMatch().config.players.map((player) => ({ ...player, label: name }));
  return parseRows(runCommands(createTestMatch({ teamAName: name, players }), createEmptyRaid('A1')))[0];
}

describe('createRaidLogCsv', () => {
  test('starts with a byte order mark and the header', () => {
    expect(createRaidLogCsv(playMatch())).toMatch(/^\uFEFFNo\.,Period,Time left,Event,Team,Raider,/);
  });

  test('writes a raid with its time, its players and its points, the lona included', () => {
    const raid = createTouchRaid('A1', ['B1', 'B2', 'B3'], { selfOutIds: ['B3'] });
    const match = runCommandsAt(655_000, playMatch({ type: 'START_CLOCK' }, ...reduceCourt('B', 3)), raid);
    expect(parseRows(match).at(-1)).toMatchObject({
      Period: 'H1',
      'Time left': '0:09:05',
      Raider: 'A1',
      Outcome: 'Successful',
      Touched: 'B1; B2',
      'Stepped out': 'B3',
      'Lona for': 'Tigers',
      'Points: Tigers': '5',
      'Score: Tigers': '5',
      'Score: Hawks': '0',
    });
  });

  test('omits undone events', () => {
    expect(parseRows(playMatch(...createEmptyRaids(2), { type: 'UNDO' }))).toMatchObject([{ Raider: 'A1' }]);
  });

  test('writes an empty do-or-die raid as failed', () => {
    expect(parseRows(playLeagueMatch(...createEmptyRaids(5))).at(-1)).toMatchObject({
      Outcome: 'Failed',
      'Do-or-die': 'Yes',
    });
  });

  test('keeps a removed point numeric', () => {
    const match = playMatch(createFailedRaid('A1'), { type: 'SCORE_CORRECTION', team: 'B', delta: -1 });
    expect(parseRows(match)[1]?.['Points: Hawks']).toBe('-1');
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('escapes the formula %s with an apostrophe', (name) => {
    expect(parseRowWithName(name)).toMatchObject({
      Team: `'${name}`,
      Raider: `'${name}`,
      Description: `'${name}: empty raid`,
    });
  });

  test.each(['Kumar, "Bull"', 'a/b', 'पुणेरी पलटन', 'தமிழ்', 'تهران'])('preserves the name %s', (name) => {
    expect(parseRowWithName(name)).toMatchObject({ Team: name, Raider: name, [`Score: ${name}`]: '0' });
  });
});
