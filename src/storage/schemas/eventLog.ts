import * as v from 'valibot';

import { MAX_EVENT_COUNT } from '@/logic/limits';
import type { MatchEvent } from '@/logic/match/events';
import type { MatchProgress, MatchRecord } from '@/logic/match/types';

import { DurationSchema, EndedStatusSchema, hasUniqueIds, TeamSchema, TimestampSchema } from './common';

/** Above the limit for logging an action, because an edit can add LONA entries to a full log. */
const MAX_STORED_EVENT_COUNT = 2 * MAX_EVENT_COUNT;

const PlayerIdsSchema = v.array(v.string());

const COMMON_ENTRIES = {
  id: v.string(),
  matchId: v.string(),
  seq: v.number(),
  pointsA: v.number(),
  pointsB: v.number(),
  revived: PlayerIdsSchema,
  matchClockMs: DurationSchema,
  createdAt: TimestampSchema,
  undone: v.boolean(),
};
const TEAM_ENTRIES = { ...COMMON_ENTRIES, team: TeamSchema };
const PLAYER_ENTRIES = { ...TEAM_ENTRIES, playerId: v.string() };

const EventSchema: v.GenericSchema<MatchEvent> = v.variant('type', [
  v.object({
    type: v.literal('RAID'),
    ...TEAM_ENTRIES,
    raiderId: v.string(),
    outcome: v.picklist(['SUCCESS', 'FAIL', 'EMPTY']),
    defendersOut: PlayerIdsSchema,
    selfOutIds: PlayerIdsSchema,
    bonus: v.boolean(),
    tacklerId: v.nullable(v.string()),
    raiderSelfOut: v.boolean(),
  }),
  v.object({
    type: v.picklist(['LONA', 'TIMEOUT', 'TECHNICAL_POINT', 'TURN_CORRECTION', 'TOSS']),
    ...TEAM_ENTRIES,
  }),
  v.object({
    type: v.literal('SUBSTITUTION'),
    ...TEAM_ENTRIES,
    outgoingId: v.string(),
    incomingId: v.string(),
  }),
  v.object({ type: v.literal('OFFICIAL_TIMEOUT'), ...COMMON_ENTRIES }),
  v.object({
    type: v.literal('PERIOD_END'),
    ...COMMON_ENTRIES,
    nextPeriod: v.picklist(['BREAK', 'H2', 'OT', 'TIE_BREAK']),
  }),
  v.object({
    type: v.literal('CARD'),
    ...PLAYER_ENTRIES,
    color: v.picklist(['GREEN', 'YELLOW', 'RED']),
    technicalPoint: v.boolean(),
  }),
  v.object({ type: v.literal('SUSPENSION_END'), ...PLAYER_ENTRIES }),
  v.object({ type: v.literal('SCORE_CORRECTION'), ...TEAM_ENTRIES, delta: v.picklist([1, -1]) }),
  v.object({ type: v.literal('COURT_CORRECTION'), ...PLAYER_ENTRIES, role: v.picklist(['COURT', 'OUT']) }),
  v.object({ type: v.literal('CLOCK_CORRECTION'), ...COMMON_ENTRIES, remainingMs: DurationSchema }),
]);

const ProgressSchema: v.GenericSchema<MatchProgress> = v.object({
  periodStartEpochMs: v.nullable(v.number()),
  elapsedInPeriodMs: DurationSchema,
  activeTimeout: v.nullable(
    v.object({ team: TeamSchema, startEpochMs: v.number(), wasClockRunning: v.boolean() }),
  ),
  ending: v.nullable(v.object({ status: EndedStatusSchema, finishedAt: TimestampSchema })),
  redoStack: v.array(v.object({ eventId: v.string(), elapsedInPeriodMs: DurationSchema })),
  sidesSwapped: v.boolean(),
});

export const EventLogSchema = v.object({
  progress: ProgressSchema,
  events: v.pipe(
    v.array(EventSchema),
    v.maxLength(MAX_STORED_EVENT_COUNT),
    v.check((events) => hasUniqueIds(events)),
  ),
}) satisfies v.GenericSchema<Omit<MatchRecord, 'config'>>;
