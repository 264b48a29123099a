import {
  createEmptyRaid,
  createTestMatch,
  createTouchRaid,
  runCommands,
  START_SECOND_HALF,
  tryCommand,
} from '../../../../test/matchBuilders';
import type { MatchCommand } from '../commands';
import type { RaidAction } from '../events';
import type { RuleError } from '../ruleError';
import type { Team } from '../team';
import type { Match, ReplayStep } from '../types';

export const START_OVERTIME: MatchCommand[] = [
  ...START_SECOND_HALF,
  { type: 'PERIOD_END', nextPeriod: 'OT' },
];

export const START_TIE_BREAK: MatchCommand[] = [
  ...START_SECOND_HALF,
  { type: 'PERIOD_END', nextPeriod: 'TIE_BREAK' },
];

/** Alternating empty raids by A1, B1, A2, B2 and so on. */
export function createEmptyRaids(raidCount: number): MatchCommand[] {
  return Array.from({ length: raidCount }, (_, index) =>
    createEmptyRaid(`${index % 2 === 0 ? 'A' : 'B'}${Math.floor(index / 2) + 1}`),
  );
}

/** From the first half to 5–5 after five raids each. */
export const LEVEL_FIVE_RAIDS = [...START_TIE_BREAK, ...createEmptyRaids(10)];

/** From the first half to 4–6 after five raids each. */
export const HAWKS_WIN_FIVE_RAIDS = [
  ...START_TIE_BREAK,
  ...createEmptyRaids(9),
  createTouchRaid('B5', ['A1']),
];

/** Moves players 7, 6 and so on to the out queue, in that order, until `courtCount` remain. Scores nothing. */
export function reduceCourt(team: Team, courtCount: number): MatchCommand[] {
  return Array.from({ length: 7 - courtCount }, (_, index) => ({
    type: 'COURT_CORRECTION',
    team,
    playerId: `${team}${7 - index}`,
    role: 'OUT',
  }));
}

export function createSubstitution(team: Team, outgoingId: string, incomingId: string): MatchCommand {
  return { type: 'SUBSTITUTION', team, outgoingId, incomingId };
}

/** Runs `commands` on a new match with super tackle and do-or-die enabled. */
export function playLeagueMatch(...commands: MatchCommand[]): Match {
  return runCommands(createTestMatch({ superTackleEnabled: true, doOrDieEnabled: true }), ...commands);
}

/** Returns null when the engine accepts `command`. */
export function getRuleError(match: Match, command: MatchCommand, offsetMs = 0): RuleError | null {
  const result = tryCommand(match, command, offsetMs);
  return result.ok ? null : result.error;
}

/** A negative `stepIndex` counts from the end. */
export function getStep(match: Match, stepIndex: number): ReplayStep {
  const step = match.steps.at(stepIndex);
  if (!step) throw new Error(`stepIndex ${stepIndex} is out of range for ${match.steps.length} steps`);
  return step;
}

export function createEdit(match: Match, stepIndex: number, raid: RaidAction): MatchCommand {
  return { type: 'EDIT_RAID', eventId: getStep(match, stepIndex).event.id, raid };
}

export function createRemoval(match: Match, stepIndex: number): MatchCommand {
  return { type: 'REMOVE_EVENT', eventId: getStep(match, stepIndex).event.id };
}
