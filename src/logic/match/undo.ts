import { getEventRemainingMs, shiftClock, stopClock } from './clock';
import type { MatchEvent } from './events';
import { replayEvents, type MatchResult } from './replay';
import type { Match, RedoEntry, ReplayStep } from './types';

/** Sets `undone` on the event `eventId` and on the LONA events that directly follow it. */
function setUndone(events: MatchEvent[], eventId: string, undone: boolean): MatchEvent[] {
  let belongsToAction = false;
  return events.map((event) => {
    if (event.type !== 'LONA') belongsToAction = event.id === eventId;
    return belongsToAction ? { ...event, undone } : event;
  });
}

function revertClockEffect(match: Match, step: ReplayStep): Match {
  const { event, before } = step;
  switch (event.type) {
    case 'TIMEOUT':
    case 'OFFICIAL_TIMEOUT':
      return stopClock(match);
    case 'PERIOD_END':
      return stopClock(match, event.matchClockMs - before.periodStartClockMs);
    case 'CLOCK_CORRECTION':
      return shiftClock(match, event.remainingMs - getEventRemainingMs(match.config, step));
    default:
      return match;
  }
}

function restoreClockEffect(match: Match, entry: RedoEntry): Match {
  const step = match.steps.at(-1);
  switch (step?.event.type) {
    case 'TIMEOUT':
    case 'OFFICIAL_TIMEOUT':
      return stopClock(match);
    case 'PERIOD_END':
      return stopClock(match, entry.elapsedInPeriodMs);
    case 'CLOCK_CORRECTION':
      return shiftClock(match, getEventRemainingMs(match.config, step) - step.event.remainingMs);
    default:
      return match;
  }
}

export function undoLastAction({ config, progress, events, steps }: Match): MatchResult {
  const step = steps.at(-1);
  if (!step) return { ok: false, error: { code: 'NOTHING_TO_UNDO' } };

  const entry = { eventId: step.event.id, elapsedInPeriodMs: progress.elapsedInPeriodMs };
  const result = replayEvents({
    config,
    progress: { ...progress, redoStack: [...progress.redoStack, entry] },
    events: setUndone(events, entry.eventId, true),
  });
  return result.ok ? { ok: true, value: revertClockEffect(result.value, step) } : result;
}

export function redoLastAction({ config, progress, events }: Match): MatchResult {
  const entry = progress.redoStack.at(-1);
  if (!entry) return { ok: false, error: { code: 'NOTHING_TO_REDO' } };

  const result = replayEvents({
    config,
    progress: { ...progress, redoStack: progress.redoStack.slice(0, -1) },
    events: setUndone(events, entry.eventId, false),
  });
  return result.ok ? { ok: true, value: restoreClockEffect(result.value, entry) } : result;
}
