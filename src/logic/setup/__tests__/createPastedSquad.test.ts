import { createPastedSquad } from '../pastedSquad';
import type { PlayerDraft } from '../squadDraft';

const KNOWN_PLAYERS: PlayerDraft[] = [
  { id: 'arjun', name: 'Arjun', jersey: '7', starter: true },
  { id: 'rahul-3', name: 'Rahul', jersey: '3', starter: true },
  { id: 'rahul-9', name: 'Rahul', jersey: '9', starter: true },
];

describe('createPastedSquad', () => {
  test('makes the first seven players starters', () => {
    const players = Array.from({ length: 8 }, (_, jersey) => ({ name: '', jersey }));
    expect(createPastedSquad(players, [], () => 'new').filter(({ starter }) => !starter)).toMatchObject([
      { jersey: '7' },
    ]);
  });

  test('pads a short list to seven players', () => {
    expect(
      createPastedSquad([{ name: 'Dev', jersey: 0 }], [], () => 'new').map(({ jersey }) => jersey),
    ).toEqual(['0', '', '', '', '', '', '']);
  });

  test.each([
    ['matches a known player by name in any case', [{ name: 'ARJUN', jersey: 12 }], ['arjun']],
    ['matches by jersey when the name is new', [{ name: 'Arjun K', jersey: 7 }], ['arjun']],
    [
      'prefers the name to the jersey',
      [
        { name: 'Dev', jersey: 7 },
        { name: 'Arjun', jersey: 1 },
      ],
      ['new', 'arjun'],
    ],
    [
      'distinguishes players with one name by jersey',
      [
        { name: 'Rahul', jersey: 9 },
        { name: 'Rahul', jersey: 3 },
      ],
      ['rahul-9', 'rahul-3'],
    ],
  ])('%s', (_, players, expectedIds) => {
    const squad = createPastedSquad(players, KNOWN_PLAYERS, () => 'new');
    expect(squad.slice(0, players.length).map(({ id }) => id)).toEqual(expectedIds);
  });
});
