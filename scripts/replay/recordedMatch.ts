import { readFileSync } from 'node:fs';

import * as v from 'valibot';

import { TEAMS } from '@/logic/match/team';

const TeamSchema = v.picklist(TEAMS);
const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const SquadSchema = v.array(
  v.object({ label: v.string(), jersey: v.nullish(v.number()), starter: v.boolean() }),
);

/** Any key is accepted, so that an expected value which the replay does not compute fails instead of being skipped. */
const ExpectedValuesSchema = v.optional(v.record(v.string(), v.unknown()), {});

const RaidInputSchema = v.object({
  type: v.literal('RAID'),
  team: TeamSchema,
  raider: v.string(),
  touchedCount: CountSchema,
  selfOutCount: CountSchema,
  bonus: v.boolean(),
  raiderOut: v.boolean(),
  raiderSelfOut: v.optional(v.boolean(), false),
  tackler: v.nullish(v.string()),
  defendersOut: v.optional(v.array(v.string()), []),
});

const InputSchema = v.variant('type', [
  RaidInputSchema,
  v.object({ type: v.literal('SUBSTITUTION'), team: TeamSchema, outgoing: v.string(), incoming: v.string() }),
  v.object({ type: v.literal('TIMEOUT'), team: v.nullable(TeamSchema) }),
  v.object({ type: v.literal('TECHNICAL_POINT'), team: TeamSchema, points: CountSchema }),
  v.object({
    type: v.literal('CARD'),
    team: TeamSchema,
    player: v.string(),
    color: v.picklist(['GREEN', 'YELLOW', 'RED']),
  }),
  v.object({ type: v.literal('PERIOD_END'), period: v.picklist(['H1', 'H2']) }),
]);

const RecordedMatchSchema = v.object({
  teams: v.object({ A: v.string(), B: v.string() }),
  squads: v.object({ A: SquadSchema, B: SquadSchema }),
  firstRaidingTeam: TeamSchema,
  steps: v.array(
    v.object({ eventNumber: v.nullish(v.number()), input: InputSchema, expected: ExpectedValuesSchema }),
  ),
  teamTotals: v.optional(v.object({ A: ExpectedValuesSchema, B: ExpectedValuesSchema }), {}),
  playerTotals: v.optional(v.array(v.looseObject({ player: v.string() })), []),
});

export type RecordedMatch = v.InferOutput<typeof RecordedMatchSchema>;
export type RecordedInput = v.InferOutput<typeof InputSchema>;
export type RecordedRaid = v.InferOutput<typeof RaidInputSchema>;

export function readRecordedMatch(filePath: string): RecordedMatch {
  const result = v.safeParse(
    RecordedMatchSchema,
    JSON.parse(new TextDecoder().decode(readFileSync(filePath))),
  );
  if (!result.success) throw new Error(`${v.getDotPath(result.issues[0])}: ${result.issues[0].message}`);
  return result.output;
}
