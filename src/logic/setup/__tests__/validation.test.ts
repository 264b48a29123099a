import type { MatchOptions } from '../matchOptions';
import { validateMatchSetup } from '../matchSetup';
import { appendPlayer, validateSquad } from '../squadDraft';

import { createAmateurOptions, createSetup, editTigersSquad } from './setupBuilders';

describe('team names', () => {
  test('are enough to start', () => {
    expect(validateMatchSetup(createSetup()).summary).toBeUndefined();
  });

  test.each(['x'.repeat(30), 'कि'.repeat(30), 'தமிழ் தலைவாஸ்', 'ببرها'])('accept %s', (name) => {
    expect(validateMatchSetup(createSetup({ teamNames: { A: 'Tigers', B: name } })).summary).toBeUndefined();
  });

  test.each([
    ['', 'Enter a team name', 'Enter both team names to start'],
    [' \u200B\u200D', 'Enter a team name', 'Enter both team names to start'],
    [' tigers ', 'The two teams need different names', 'Fix the team names to start'],
    ['x'.repeat(31), 'Use 30 characters or fewer', 'Fix the team names to start'],
  ])('refuse %j with "%s"', (name, expectedError, summary) => {
    expect(validateMatchSetup(createSetup({ teamNames: { A: 'Tigers', B: name } }))).toMatchObject({
      teamNames: { A: undefined, B: expectedError },
      summary,
    });
  });
});

describe('amateur lengths', () => {
  function getSummary(overrides: Partial<MatchOptions>): string | undefined {
    return validateMatchSetup(createSetup({ options: createAmateurOptions(overrides) })).summary;
  }

  describe.each([
    ['halfMinutes', ['1', '30', '१५'], ['0', '31', '', '2.5'], 'Fix the half length to start'],
    ['breakMinutes', ['0', '15'], ['-1', '16'], 'Fix the break length to start'],
    ['overtimeMinutes', ['1', '10'], ['0', '11'], 'Fix the overtime length to start'],
  ])('%s', (field, validValues, invalidValues, expectedSummary) => {
    test.each(validValues)('accepts %j', (value) => {
      expect(getSummary({ [field]: value })).toBeUndefined();
    });

    test.each(invalidValues)('refuses %j', (value) => {
      expect(getSummary({ [field]: value })).toBe(expectedSummary);
    });
  });

  test('ignore the overtime length while overtime is off', () => {
    expect(getSummary({ overtimeEnabled: false, overtimeMinutes: '' })).toBeUndefined();
  });

  test('are ignored in an international format', () => {
    expect(getSummary({ format: 'MEN_INTL', halfMinutes: '0' })).toBeUndefined();
  });
});

describe('a squad', () => {
  test.each([
    ['Add 1 more player', editTigersSquad().slice(0, 6)],
    ['A squad has at most 12 players', ['10', '11', '12', '13'].reduce(appendPlayer, editTigersSquad())],
    ['Pick 1 more starter', editTigersSquad({ 0: { starter: false } })],
    ['Move 2 starters to the reserves', editTigersSquad({ 7: { starter: true }, 8: { starter: true } })],
    ['Jersey 7 is already taken', editTigersSquad({ 0: { jersey: '07' }, 1: { jersey: '७' } })],
    ['Enter a jersey number from 0 to 999', editTigersSquad({ 0: { jersey: '1000' } })],
    ['Use 30 characters or fewer', editTigersSquad({ 0: { name: 'x'.repeat(31) } })],
  ])('is refused with "%s"', (expectedError, squad) => {
    expect(validateMatchSetup(createSetup({ editedSquads: { A: squad, B: null } }))).toMatchObject({
      squads: { A: expectedError },
      summary: 'Fix the squad to start',
    });
  });

  test.each([
    ['jerseys 0 and 999', editTigersSquad({ 0: { jersey: '0' }, 1: { jersey: '999' } })],
    ['a blank row', editTigersSquad({ 0: { name: '' } })],
    ['12 players', ['10', '11', '12'].reduce(appendPlayer, editTigersSquad())],
  ])('is valid with %s', (_, squad) => {
    expect(validateSquad(squad)).toBeUndefined();
  });
});
