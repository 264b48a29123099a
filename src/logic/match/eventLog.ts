import { MAX_EVENT_COUNT } from '../limits';

import { applyEvent } from './applyEvent';
import {
  getMatchClockMs,
  getRemainingMs,
  isClockRunning,
  shiftClock,
  stopClock,
  updateProgress,
} from './clock';
import { LONA_POINTS } from './constants';
import type { EventMetadata, MatchAction, MatchEvent } from './events';
import { normalizeRaid } from './raidRules';
import type { MatchResult } from './replay';
import type { RuleError } from './ruleError';
import type { Match, ReplayStep } from './types';
import { validateAction } from './validateAction';

export interface CommandContext {
  epochMs: number;
  /** The id of the event that the command logs, if it logs one. */
  eventId: string;
}

export function getEventMetadata({ id, matchId, matchClockMs, createdAt }: EventMetadata): EventMetadata {
  return { id, matchId, matchClockMs, createdAt };
}

/** Returns the log entries of a step: its action, then one LONA entry per lona. */
export function createStepEvents(step: ReplayStep, firstSeq: number): MatchEvent[] {
  const { event, points, revived, lonas } = step;
  const lonaEvents = lonas.map((lona, index): MatchEvent => ({
    ...getEventMetadata(event),
    id: `${event.id}-lona-${lona.team}`,
    type: 'LONA',
    team: lona.team,
    seq: firstSeq + 1 + index,
    pointsA: lona.team === 'A' ? LONA_POINTS + lona.technicalPoints : 0,
    pointsB: lona.team === 'B' ? LONA_POINTS + lona.technicalPoints : 0,
    revived: lona.revived,
    undone: false,
  }));
  return [
    { ...event, seq: firstSeq, pointsA: points.A, pointsB: points.B, revived, undone: false },
    ...lonaEvents,
  ];
}

/** Checks the conditions that apply when an action is logged but not when it is replayed. */
function validateNewAction(match: Match, action: MatchAction): RuleError | null {
  if (action.type === 'SUBSTITUTION' && isClockRunning(match)) return { code: 'CLOCK_RUNNING' };
  if (action.type === 'TIMEOUT' && match.progress.activeTimeout) return { code: 'TIMEOUT_ACTIVE' };
  return null;
}

function applyClockEffect(match: Match, action: MatchAction, epochMs: number): Match {
  switch (action.type) {
    case 'TIMEOUT': {
      const activeTimeout = {
        team: action.team,
        startEpochMs: epochMs,
        wasClockRunning: isClockRunning(match),
      };
      return updateProgress(match, { periodStartEpochMs: null, activeTimeout });
    }
    case 'OFFICIAL_TIMEOUT':
      return stopClock(match);
    case 'PERIOD_END':
      return stopClock(match, 0);
    case 'CLOCK_CORRECTION':
      return shiftClock(match, getRemainingMs(match, epochMs) - action.remainingMs);
    default:
      return match;
  }
}

export function appendAction(
  match: Match,
  input: MatchAction,
  { epochMs, eventId }: CommandContext,
): MatchResult {
  const { config, state } = match;
  const action = input.type === 'RAID' ? normalizeRaid(input) : input;
  const error = validateAction(config, state, action) ?? validateNewAction(match, action);
  if (error) return { ok: false, error };

  const step = applyEvent(config, state, {
    ...action,
    id: eventId,
    matchId: config.id,
    matchClockMs: getMatchClockMs(match, epochMs),
    createdAt: new Date(epochMs).toISOString(),
  });
  const events = [...match.events, ...createStepEvents(step, match.events.length + 1)];
  if (events.length > MAX_EVENT_COUNT) return { ok: false, error: { code: 'EVENT_LIMIT_REACHED' } };

  const progress = { ...match.progress, redoStack: [] };
  const nextMatch = { config, progress, events, state: step.after, steps: [...match.steps, step] };
  return { ok: true, value: applyClockEffect(nextMatch, action, epochMs) };
}
