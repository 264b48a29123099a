import { executeCommand, type MatchCommand } from '@/logic/match/commands';
import type { CardAction, CardColor, RaidAction } from '@/logic/match/events';
import { createRaidAction } from '@/logic/match/raidDraft';
import { createMatch } from '@/logic/match/replay';
import { mapTeams, type Team } from '@/logic/match/team';
import type { Match, MatchConfig } from '@/logic/match/types';
import { DEFAULT_MATCH_OPTIONS } from '@/logic/setup/matchOptions';
import { createBlankSetup, resolveMatchSetup } from '@/logic/setup/matchSetup';
import type { SavedTeam } from '@/logic/teams/savedTeam';

/** 9 January 2027 at 16:00 local time. */
export const START_EPOCH_MS = new Date(2027, 0, 9, 16).getTime();

/** Tigers and Hawks. Each player's label equals the id in a match: A1 to A7 start, and A8 and A9 are reserves. */
export const TEST_TEAMS = mapTeams((team): SavedTeam => ({
  id: team === 'A' ? 'tigers' : 'hawks',
  name: team === 'A' ? 'Tigers' : 'Hawks',
  players: Array.from({ length: 9 }, (_, index) => ({
    id: `saved-${team}${index + 1}`,
    name: `${team}${index + 1}`,
    jersey: null,
    starter: index < 7,
  })),
}));

/** A Men International match with no events and both league rules off. Tigers raid first. */
export function createTestMatch(overrides: Partial<MatchConfig> = {}): Match {
  const setup = { ...createBlankSetup(DEFAULT_MATCH_OPTIONS), teamNames: { A: 'Tigers', B: 'Hawks' } };
  const context = { epochMs: START_EPOCH_MS, createId: () => 'match-1' };
  return createMatch({
    ...resolveMatchSetup(setup, [TEST_TEAMS.A, TEST_TEAMS.B], context).config,
    ...overrides,
  });
}

let eventCount = 0;

/** `offsetMs` is the time since `START_EPOCH_MS`. */
export function tryCommand(match: Match, command: MatchCommand, offsetMs = 0) {
  eventCount += 1;
  return executeCommand(match, command, {
    epochMs: START_EPOCH_MS + offsetMs,
    eventId: `event-${eventCount}`,
  });
}

export function runCommandsAt(offsetMs: number, match: Match, ...commands: MatchCommand[]): Match {
  return commands.reduce((currentMatch, command) => {
    const result = tryCommand(currentMatch, command, offsetMs);
    if (!result.ok) throw new Error(`${command.type} was rejected with code ${result.error.code}`);
    return result.value;
  }, match);
}

export function runCommands(match: Match, ...commands: MatchCommand[]): Match {
  return runCommandsAt(0, match, ...commands);
}

/** Runs `commands` on a new default match. */
export function playMatch(...commands: MatchCommand[]): Match {
  return runCommands(createTestMatch(), ...commands);
}

function getPlayerTeam(playerId: string): Team {
  return playerId.startsWith('A') ? 'A' : 'B';
}

export function createEmptyRaid(raiderId: string): RaidAction {
  return createRaidAction(getPlayerTeam(raiderId), raiderId);
}

export function createTouchRaid(
  raiderId: string,
  defendersOut: string[],
  fields: Partial<RaidAction> = {},
): RaidAction {
  return { ...createEmptyRaid(raiderId), outcome: 'SUCCESS', defendersOut, ...fields };
}

export function createFailedRaid(raiderId: string, fields: Partial<RaidAction> = {}): RaidAction {
  return { ...createEmptyRaid(raiderId), outcome: 'FAIL', ...fields };
}

export function createCard(playerId: string, color: CardColor, technicalPoint = false): CardAction {
  return { type: 'CARD', team: getPlayerTeam(playerId), playerId, color, technicalPoint };
}

export const START_SECOND_HALF: MatchCommand[] = [
  { type: 'PERIOD_END', nextPeriod: 'BREAK' },
  { type: 'PERIOD_END', nextPeriod: 'H2' },
];

export const FINISH_FROM_FIRST_HALF: MatchCommand[] = [...START_SECOND_HALF, { type: 'FINISH' }];
