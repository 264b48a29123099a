import {
  createFailedRaid,
  createTestMatch,
  createTouchRaid,
  FINISH_FROM_FIRST_HALF,
  playMatch,
  runCommands,
  TEST_TEAMS,
} from '../../../../test/matchBuilders';
import { getMatchOverview } from '../../match/overview';
import type { Match } from '../../match/types';
import { calculatePlayerStatistics } from '../../statistics/playerStatistics';
import { calculatePlayerSeasons, type PlayerSeason } from '../playerSeason';
import type { SavedPlayer } from '../savedTeam';
import { groupResultsByTeamId } from '../teamRecord';

const MATCHES = [
  runCommands(
    createTestMatch({ id: 'newer' }),
    createTouchRaid('A2', ['B1', 'B2']),
    ...FINISH_FROM_FIRST_HALF,
  ),
  playMatch(createFailedRaid('A2', { bonus: true, tacklerId: 'B1' }), ...FINISH_FROM_FIRST_HALF),
];

function calculateTigersSeasons(players: SavedPlayer[], matches: Match[] = MATCHES): PlayerSeason[] {
  const results = groupResultsByTeamId(matches.map(getMatchOverview)).tigers ?? [];
  const statisticsByMatchId = new Map(
    matches.map((match) => [match.config.id, calculatePlayerStatistics(match)]),
  );
  return calculatePlayerSeasons({ ...TEST_TEAMS.A, players }, results, statisticsByMatchId);
}

describe('calculatePlayerSeasons', () => {
  test('lists the top scorer first, with totals over all matches', () => {
    expect(calculateTigersSeasons(TEST_TEAMS.A.players)[0]).toMatchObject({
      playerId: 'saved-A2',
      totals: { raidCount: 2, successfulRaidCount: 1, raidPoints: 2, bonusPoints: 1 },
    });
  });

  test('counts an appearance for starters but not for unused reserves', () => {
    expect(calculateTigersSeasons(TEST_TEAMS.A.players).map(({ appearances }) => appearances.length)).toEqual(
      [2, 2, 2, 2, 2, 2, 2, 0, 0],
    );
  });

  test('keeps the totals of a renamed player', () => {
    expect(
      calculateTigersSeasons([{ id: 'saved-A2', name: 'Arjun', jersey: 7, starter: true }])[0],
    ).toMatchObject({ label: 'Arjun', isInSquad: true, totals: { raidCount: 2 } });
  });

  test('keeps a player who has left the squad', () => {
    expect(calculateTigersSeasons([])[0]).toMatchObject({ label: 'A2', isInSquad: false });
  });

  test('omits auto-named players', () => {
    const players = playMatch().config.players.map((player) => ({ ...player, savedPlayerId: null }));
    const match = runCommands(createTestMatch({ players }), ...FINISH_FROM_FIRST_HALF);
    expect(calculateTigersSeasons([{ id: 'blank', name: '', jersey: null, starter: true }], [match])).toEqual(
      [],
    );
  });

  test('omits abandoned matches', () => {
    expect(
      calculateTigersSeasons([], [playMatch(createTouchRaid('A1', ['B1']), { type: 'ABANDON' })]),
    ).toEqual([]);
  });
});
