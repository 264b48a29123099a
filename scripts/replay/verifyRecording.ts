import { randomUUID } from 'node:crypto';
import { inspect, isDeepStrictEqual } from 'node:util';

import { executeCommand } from '@/logic/match/commands';
import { TEAMS } from '@/logic/match/team';

import { getPlayerValues, getStepValues, getTeamValues, type FieldValues } from './actualValues';
import { createCommands, createMatchFromRecording } from './recordedCommands';
import type { RecordedMatch } from './recordedMatch';

/** An actual value that is a Set is compared without regard to order. */
function assertValues(location: string, actualValues: FieldValues, expectedValues: FieldValues): void {
  for (const [field, value] of Object.entries(expectedValues)) {
    const actual = actualValues[field];
    const expected = actual instanceof Set && Array.isArray(value) ? new Set(value) : value;
    if (!isDeepStrictEqual(actual, expected)) {
      throw new Error(`${location}: ${field} is ${inspect(actual)}; expected ${inspect(expected)}`);
    }
  }
}

/** Throws at the first rejected command or mismatched value. */
export function verifyRecording(recording: RecordedMatch): void {
  let match = createMatchFromRecording(recording);
  for (const { eventNumber, input, expected } of recording.steps) {
    const location = `event ${eventNumber} (${input.type})`;
    for (const command of createCommands(match.config, input)) {
      const result = executeCommand(match, command, { epochMs: 0, eventId: randomUUID() });
      if (!result.ok) throw new Error(`${location}: command was rejected with ${inspect(result.error)}`);
      match = result.value;
    }
    assertValues(location, getStepValues(match), expected);
  }
  for (const team of TEAMS) {
    assertValues(`team ${team}`, getTeamValues(match, team), recording.teamTotals[team]);
  }
  for (const totals of recording.playerTotals) {
    assertValues(`player ${totals.player}`, getPlayerValues(match, totals.player), totals);
  }
}
