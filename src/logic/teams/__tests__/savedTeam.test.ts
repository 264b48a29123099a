import { playMatch, TEST_TEAMS } from '../../../../test/matchBuilders';
import { getMatchOverview } from '../../match/overview';
import {
  assignUniqueNames,
  searchTeams,
  sortTeamsByLastMatch,
  validateUniqueTeamName,
  type SavedTeam,
} from '../savedTeam';

function createTeam(name: string): SavedTeam {
  return { id: name, name, players: [] };
}

describe('validateUniqueTeamName', () => {
  test.each([
    [' TIGERS', 'Another team has this name'],
    ['Tigers B', undefined],
  ])('for %j returns %j', (name, expectedError) => {
    expect(validateUniqueTeamName(name, [TEST_TEAMS.A])).toBe(expectedError);
  });
});

describe('assignUniqueNames', () => {
  test('numbers each name that is taken', () => {
    const teams = assignUniqueNames(['tigers', 'Tigers', 'Hawks'].map(createTeam), [TEST_TEAMS.A]);
    expect(teams.map(({ name }) => name)).toEqual(['tigers (2)', 'Tigers (3)', 'Hawks']);
  });

  test('keeps a numbered name within 30 characters', () => {
    const team = createTeam('x'.repeat(30));
    expect(assignUniqueNames([team], [team])[0]?.name).toBe(`${'x'.repeat(26)} (2)`);
  });
});

describe('team suggestions', () => {
  test('list teams that have played before those that have not', () => {
    const teams = sortTeamsByLastMatch([createTeam('Lions'), TEST_TEAMS.B], [getMatchOverview(playMatch())]);
    expect(teams.map(({ name }) => name)).toEqual(['Hawks', 'Lions']);
  });

  test('match any part of a name, ignoring case and accents', () => {
    expect(searchTeams(['São Paulo', 'Tigers'].map(createTeam), ' AO P')).toMatchObject([
      { name: 'São Paulo' },
    ]);
  });
});
