/** Reads and writes the two values of one match. `MatchRepository` decides the order of the writes. */
import { getMatchStatus } from '@/logic/match/clock';
import { createMatch, replayEvents } from '@/logic/match/replay';
import { getOutOrder, getPlayerRole } from '@/logic/match/side';
import type { Match } from '@/logic/match/types';
import { calculatePlayerStatistics, type PlayerStatistics } from '@/logic/statistics/playerStatistics';
import { countTimeouts } from '@/logic/statistics/teamStatistics';
import type { KeyValueStore } from '@/services/types';

import { getRecordKey } from './keys';
import { EventLogSchema } from './schemas/eventLog';
import { StoredMatchSchema, StoredPlayerFiguresSchema } from './schemas/match';
import { readValue, writeValue, type ReadResult } from './storedValue';

export interface StoredMatch {
  match: Match;
  /** False when `match:{id}` predates the write that ended or reopened the match. */
  isCacheCurrent: boolean;
}

/** Writes everything that changes during a match as one value, so that a save is atomic. */
export function writeEventLog(store: KeyValueStore, { config, progress, events }: Match): Promise<void> {
  return writeValue(store, getRecordKey('events', config.id), { progress, events });
}

/** Writes the configuration, with a cache of the values derived from the event log. */
export function writeMatchValue(store: KeyValueStore, match: Match): Promise<void> {
  const { config, progress, state } = match;
  const statistics = progress.ending ? calculatePlayerStatistics(match) : [];
  return writeValue(store, getRecordKey('match', config.id), {
    ...config,
    players: config.players.map((player) => ({
      ...player,
      matchId: config.id,
      role: getPlayerRole(state.sides[player.team], player.id),
      outOrder: getOutOrder(state.sides[player.team], player.id),
      figures: statistics.find((entry) => entry.player === player)?.figures,
    })),
    status: getMatchStatus(match),
    period: state.period,
    periodStartEpochMs: progress.periodStartEpochMs,
    elapsedInPeriodMs: progress.elapsedInPeriodMs,
    raidingTeam: state.raidingTeam,
    finishedAt: progress.ending?.finishedAt ?? null,
    eventCount: match.events.length,
    scoreA: state.sides.A.score,
    scoreB: state.sides.B.score,
    lonaA: state.sides.A.lonaCount,
    lonaB: state.sides.B.lonaCount,
    timeoutsUsedA: countTimeouts(match, 'A'),
    timeoutsUsedB: countTimeouts(match, 'B'),
  });
}

export async function readStoredMatch(
  store: KeyValueStore,
  matchId: string,
): Promise<ReadResult<StoredMatch>> {
  const [matchValue, eventLog] = await Promise.all([
    readValue(store, getRecordKey('match', matchId), StoredMatchSchema),
    readValue(store, getRecordKey('events', matchId), EventLogSchema),
  ]);
  if (!matchValue.ok) return matchValue;

  const { eventCount, finishedAt, ...config } = matchValue.value;
  if (config.id !== matchId) return { ok: false, error: 'CORRUPT' };
  if (!eventLog.ok) {
    const wasCreationInterrupted = eventLog.error === 'MISSING' && eventCount === 0 && finishedAt === null;
    return wasCreationInterrupted
      ? { ok: true, value: { match: createMatch(config), isCacheCurrent: true } }
      : eventLog;
  }

  const replay = replayEvents({ config, ...eventLog.value });
  if (!replay.ok) return { ok: false, error: 'CORRUPT' };
  const isCacheCurrent = finishedAt === (replay.value.progress.ending?.finishedAt ?? null);
  return { ok: true, value: { match: replay.value, isCacheCurrent } };
}

/** Reads the cached player figures of an ended match without its event log. */
export async function readPlayerStatistics(
  store: KeyValueStore,
  matchId: string,
): Promise<ReadResult<PlayerStatistics[]>> {
  const result = await readValue(store, getRecordKey('match', matchId), StoredPlayerFiguresSchema);
  if (!result.ok) return result;
  return {
    ok: true,
    value: result.value.players.flatMap(({ figures, ...player }) => (figures ? { player, figures } : [])),
  };
}
