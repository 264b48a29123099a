import * as v from 'valibot';

import { MAX_SQUAD_SIZE, STARTER_COUNT } from '@/logic/match/constants';
import type { MatchOverview } from '@/logic/match/overview';
import { TEAMS } from '@/logic/match/team';
import type { MatchConfig, Player } from '@/logic/match/types';
import { countStarters } from '@/logic/setup/squadDraft';
import type { RaidFigures } from '@/logic/statistics/raidFigures';

import {
  CountSchema,
  EndedStatusSchema,
  FormatSchema,
  hasUniqueIds,
  IdSchema,
  TeamSchema,
  TimestampSchema,
} from './common';

const IDENTITY_ENTRIES = {
  id: IdSchema,
  teamAId: IdSchema,
  teamBId: IdSchema,
  teamAName: v.string(),
  teamBName: v.string(),
  format: FormatSchema,
  createdAt: TimestampSchema,
};

const PlayerSchema = v.object({
  id: v.string(),
  team: TeamSchema,
  label: v.string(),
  jersey: v.nullable(v.number()),
  starter: v.boolean(),
  savedPlayerId: v.nullable(v.string()),
});

function hasTwoValidSquads(players: Player[]): boolean {
  const squads = TEAMS.map((team) => players.filter((player) => player.team === team));
  return (
    hasUniqueIds(players) &&
    squads.every((squad) => squad.length <= MAX_SQUAD_SIZE && countStarters(squad) === STARTER_COUNT)
  );
}

export const MatchConfigSchema = v.object({
  ...IDENTITY_ENTRIES,
  halfSec: CountSchema,
  breakSec: CountSchema,
  overtimeEnabled: v.boolean(),
  overtimeSec: CountSchema,
  overtimePeriodCount: CountSchema,
  superTackleEnabled: v.boolean(),
  doOrDieEnabled: v.boolean(),
  firstRaider: TeamSchema,
  players: v.pipe(v.array(PlayerSchema), v.check(hasTwoValidSquads)),
}) satisfies v.GenericSchema<MatchConfig>;

/** The part of `match:{id}` that loading a match reads. Replay recomputes the other cached fields. */
export const StoredMatchSchema = v.object({
  ...MatchConfigSchema.entries,
  eventCount: CountSchema,
  finishedAt: v.nullable(TimestampSchema),
});

const RaidFiguresSchema: v.GenericSchema<RaidFigures> = v.object(
  v.entriesFromList(
    [
      'raidCount',
      'successfulRaidCount',
      'failedRaidCount',
      'raidPoints',
      'bonusPoints',
      'tacklePoints',
      'superRaidCount',
      'superTackleCount',
      'doOrDieRaidCount',
      'doOrDieSuccessCount',
    ],
    v.number(),
  ),
);

/** The part of `match:{id}` that a team's page reads. */
export const StoredPlayerFiguresSchema = v.object({
  players: v.array(v.object({ ...PlayerSchema.entries, figures: v.optional(RaidFiguresSchema) })),
});

const ScoreSchema = v.object({ A: v.number(), B: v.number() });

const MatchOverviewSchema: v.GenericSchema<MatchOverview> = v.object({
  ...IDENTITY_ENTRIES,
  status: EndedStatusSchema,
  score: ScoreSchema,
  tieBreak: v.nullable(
    v.object({
      winner: TeamSchema,
      method: v.picklist(['FIVE_RAIDS', 'GOLDEN_RAID', 'TOSS']),
      score: ScoreSchema,
    }),
  ),
});

export const MatchIndexSchema = v.object({
  overviews: v.array(MatchOverviewSchema),
  idsWithoutOverview: v.array(v.string()),
});
