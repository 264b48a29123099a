import { TEST_TEAMS } from '../../../../test/matchBuilders';
import { DEFAULT_MATCH_OPTIONS, type MatchOptions } from '../matchOptions';
import { createBlankSetup, type MatchSetup } from '../matchSetup';
import { convertToPlayerDraft, type PlayerDraft } from '../squadDraft';

/** Tigers against Hawks, with the default options and no edited squad. */
export function createSetup(overrides: Partial<MatchSetup> = {}): MatchSetup {
  return { ...createBlankSetup(DEFAULT_MATCH_OPTIONS), teamNames: { A: 'Tigers', B: 'Hawks' }, ...overrides };
}

export function createAmateurOptions(overrides: Partial<MatchOptions>): MatchOptions {
  return { ...DEFAULT_MATCH_OPTIONS, format: 'AMATEUR', overtimeEnabled: true, ...overrides };
}

/** The saved Tigers squad of nine, with `changes[n]` applied to the player at index n. */
export function editTigersSquad(changes: Record<number, Partial<PlayerDraft>> = {}): PlayerDraft[] {
  return TEST_TEAMS.A.players.map((player, index) => ({
    ...convertToPlayerDraft(player),
    ...changes[index],
  }));
}
