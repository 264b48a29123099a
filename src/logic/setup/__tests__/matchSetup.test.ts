import { START_EPOCH_MS, TEST_TEAMS } from '../../../../test/matchBuilders';
import { getSquad } from '../../match/side';
import type { SavedTeam } from '../../teams/savedTeam';
import { createRematchSetup, resolveMatchSetup, type MatchSetup } from '../matchSetup';
import type { PlayerDraft } from '../squadDraft';

import { createAmateurOptions, createSetup, editTigersSquad } from './setupBuilders';

function resolveSetup(setup: MatchSetup, savedTeams: SavedTeam[] = [TEST_TEAMS.A]) {
  return resolveMatchSetup(setup, savedTeams, { epochMs: START_EPOCH_MS, createId: () => 'new' });
}

function resolveTigersSquad(changes: Record<number, Partial<PlayerDraft>>) {
  return resolveSetup(createSetup({ editedSquads: { A: editTigersSquad(changes), B: null } }));
}

describe('resolveMatchSetup', () => {
  test.each([
    ['MEN_INTL', { halfSec: 1200, breakSec: 300, overtimeSec: 300, overtimePeriodCount: 2 }],
    ['WOMEN_INTL', { halfSec: 900, breakSec: 300, overtimeSec: 300, overtimePeriodCount: 2 }],
    ['AMATEUR', { halfSec: 480, breakSec: 0, overtimeSec: 240, overtimePeriodCount: 1 }],
  ] as const)('copies the %s timings onto the match', (format, expectedTimings) => {
    const options = createAmateurOptions({
      format,
      halfMinutes: '8',
      breakMinutes: '0',
      overtimeMinutes: '4',
    });
    expect(resolveSetup(createSetup({ options })).config).toMatchObject(expectedTimings);
  });

  test('defaults to team A raiding first with both league rules off', () => {
    expect(resolveSetup(createSetup()).config).toMatchObject({
      firstRaider: 'A',
      superTackleEnabled: false,
      doOrDieEnabled: false,
    });
  });

  test('fields seven auto-named players for a new team', () => {
    expect(getSquad(resolveSetup(createSetup()).config, 'B').map(({ label }) => label)).toEqual([
      'B1',
      'B2',
      'B3',
      'B4',
      'B5',
      'B6',
      'B7',
    ]);
  });

  test('saves a new team with a trimmed name and without its auto-named players', () => {
    expect(resolveSetup(createSetup({ teamNames: { A: 'Tigers', B: ' Lake  Boys ' } })).teams.B).toEqual({
      id: 'new',
      name: 'Lake Boys',
      players: [],
    });
  });

  test('uses the saved team whose name differs only in case or spacing', () => {
    expect(resolveSetup(createSetup({ teamNames: { A: ' TIGERS ', B: 'Hawks' } })).teams.A).toEqual(
      TEST_TEAMS.A,
    );
  });

  test('keeps the saved id of a renamed player', () => {
    expect(resolveTigersSquad({ 0: { name: 'Arjun' } }).config.players[0]).toMatchObject({
      label: 'Arjun',
      savedPlayerId: 'saved-A1',
    });
  });

  test('keeps the saved id of a player who was removed and typed again', () => {
    expect(resolveTigersSquad({ 0: { id: 'retyped' } }).teams.A.players[0]?.id).toBe('saved-A1');
  });

  test('labels a player without a name by jersey', () => {
    expect(resolveTigersSquad({ 0: { name: '', jersey: '0' } }).config.players[0]?.label).toBe('#0');
  });

  test('auto-names a blank row', () => {
    expect(resolveTigersSquad({ 2: { name: ' ' } }).config.players[2]).toMatchObject({
      label: 'A3',
      savedPlayerId: null,
    });
  });
});

describe('createRematchSetup', () => {
  const { config } = resolveTigersSquad({
    0: { name: 'Arjun' },
    1: { name: '', jersey: '4' },
    2: { name: '' },
  });

  test('repeats the format and the league rules', () => {
    const options = createAmateurOptions({ halfMinutes: '8', overtimeMinutes: '4', doOrDieEnabled: true });
    expect(
      createRematchSetup(resolveSetup(createSetup({ options })).config, [], () => 'new').options,
    ).toEqual(options);
  });

  test('uses the current name and squad of a renamed team', () => {
    expect(createRematchSetup(config, [{ ...TEST_TEAMS.A, name: 'Royals' }], () => 'new')).toMatchObject({
      teamNames: { A: 'Royals' },
      editedSquads: { A: null },
    });
  });

  test('rebuilds the squad of a deleted team from the match', () => {
    expect(createRematchSetup(config, [], () => 'new').editedSquads.A?.slice(0, 3)).toMatchObject([
      { name: 'Arjun', jersey: '' },
      { name: '', jersey: '4' },
      { name: '', jersey: '' },
    ]);
  });

  test('keeps the squad of a team that was deleted and created again', () => {
    const recreatedTeam = { ...TEST_TEAMS.B, id: 'tigers-2', name: 'Tigers' };
    const setup = createRematchSetup(config, [recreatedTeam], () => 'new');
    expect(resolveSetup(setup, [recreatedTeam]).teams.A).toEqual(recreatedTeam);
  });
});
