import { updateProgress } from './clock';
import { createStepEvents, getEventMetadata } from './eventLog';
import type { ActionEvent, MatchEvent, RaidAction } from './events';
import { normalizeRaid } from './raidRules';
import { replayEvents, type MatchResult } from './replay';
import type { Match } from './types';

const REMOVABLE_EVENT_TYPES: ActionEvent['type'][] = [
  'CARD',
  'TECHNICAL_POINT',
  'TIMEOUT',
  'OFFICIAL_TIMEOUT',
  'SUBSTITUTION',
];

export function isEventRemovable(event: ActionEvent): boolean {
  return REMOVABLE_EVENT_TYPES.includes(event.type);
}

/** Rewrites the stored results, the LONA entries and `seq` from the replayed steps. Undone events are kept. */
function recomputeEvents({ events, steps }: Match): MatchEvent[] {
  const stepsByEventId = new Map(steps.map((step) => [step.event.id, step]));
  const recomputedEvents: MatchEvent[] = [];
  for (const event of events) {
    const seq = recomputedEvents.length + 1;
    const step = stepsByEventId.get(event.id);
    if (step) recomputedEvents.push(...createStepEvents(step, seq));
    else if (event.undone) recomputedEvents.push({ ...event, seq });
  }
  return recomputedEvents;
}

function replaceEvents({ config, progress }: Match, events: MatchEvent[]): MatchResult {
  const result = replayEvents({ config, progress: { ...progress, redoStack: [] }, events });
  return result.ok ? { ok: true, value: { ...result.value, events: recomputeEvents(result.value) } } : result;
}

export function editRaid(match: Match, eventId: string, raid: RaidAction): MatchResult {
  const isEditable = match.steps.some(({ event }) => event.id === eventId && event.type === 'RAID');
  if (!isEditable) return { ok: false, error: { code: 'EVENT_NOT_EDITABLE' } };

  const events = match.events.map((event) =>
    event.id === eventId ? { ...event, ...normalizeRaid(raid), ...getEventMetadata(event) } : event,
  );
  return replaceEvents(match, events);
}

/** Returns the id of the SUSPENSION_END that depends on the card at `stepIndex` alone. */
function findSuspensionEndId({ steps }: Match, stepIndex: number): string | undefined {
  const cardStep = steps[stepIndex];
  if (cardStep?.event.type !== 'CARD' || cardStep.event.color !== 'YELLOW') return undefined;

  const { team, playerId } = cardStep.event;
  if (cardStep.before.sides[team].sanctions[playerId]) return undefined;
  const nextSanctionStep = steps.slice(stepIndex + 1).find(({ event }) => {
    const changesSanction =
      event.type === 'SUSPENSION_END' || (event.type === 'CARD' && event.color !== 'GREEN');
    return changesSanction && event.playerId === playerId;
  });
  return nextSanctionStep?.event.type === 'SUSPENSION_END' ? nextSanctionStep.event.id : undefined;
}

/** A yellow card is removed with the return from its suspension, and a timeout with its countdown. */
export function removeEvent(match: Match, eventId: string): MatchResult {
  const stepIndex = match.steps.findIndex(({ event }) => event.id === eventId && isEventRemovable(event));
  if (stepIndex === -1) return { ok: false, error: { code: 'EVENT_NOT_EDITABLE' } };

  const removedIds = [eventId, findSuspensionEndId(match, stepIndex)];
  const events = match.events.filter(({ id }) => !removedIds.includes(id));
  const isLastTimeout = stepIndex === match.steps.findLastIndex(({ event }) => event.type === 'TIMEOUT');
  return replaceEvents(isLastTimeout ? updateProgress(match, { activeTimeout: null }) : match, events);
}
