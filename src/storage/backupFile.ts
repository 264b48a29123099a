import * as v from 'valibot';

import { MAX_BACKUP_MEGABYTES, MAX_MATCH_COUNT } from '@/logic/limits';
import { canFinishMatch } from '@/logic/match/periods';
import { replayEvents } from '@/logic/match/replay';
import type { Match, MatchRecord } from '@/logic/match/types';
import { validateTeamName, type SavedTeam } from '@/logic/teams/savedTeam';
import type { PickedFile } from '@/services/types';

import { processInBatches, type ProgressListener } from './batches';
import { hasUniqueIds } from './schemas/common';
import { EventLogSchema } from './schemas/eventLog';
import { MatchConfigSchema } from './schemas/match';
import { SavedTeamSchema } from './schemas/savedTeam';
import { FORMAT_VERSION, parseJson, validateVersionedValue } from './storedValue';

const FILE_TYPE = 'raidbook-backup';
const MAX_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

const FileTypeSchema = v.object({ fileType: v.literal(FILE_TYPE) });
const EnvelopeSchema = v.object({ teams: v.array(SavedTeamSchema), matches: v.array(v.unknown()) });
const MatchRecordSchema = v.object({ config: MatchConfigSchema, ...EventLogSchema.entries });

export interface Backup {
  teams: SavedTeam[];
  matches: MatchRecord[];
}

export type BackupErrorCode =
  'TOO_LARGE' | 'TOO_MANY_MATCHES' | 'FOREIGN' | 'TRUNCATED' | 'NEWER_FORMAT' | 'CORRUPT';

export class BackupError extends Error {
  constructor(readonly code: BackupErrorCode) {
    super(`backup was rejected with code ${code}`);
  }
}

/** Throws rather than produce a file that `readBackupFile` would reject for its size. */
export function serializeBackup(backup: Backup, epochMs: number): string {
  const createdAt = new Date(epochMs).toISOString();
  const text = JSON.stringify({ fileType: FILE_TYPE, formatVersion: FORMAT_VERSION, createdAt, ...backup });
  if (new TextEncoder().encode(text).length > MAX_BYTE_COUNT) throw new BackupError('TOO_LARGE');
  return text;
}

export function replayBackupMatch(record: MatchRecord): Match {
  const replay = replayEvents(record);
  if (!replay.ok) throw new BackupError('CORRUPT');
  return replay.value;
}

function parseEnvelope(text: string): v.InferOutput<typeof EnvelopeSchema> {
  const json = parseJson(text.trim());
  if (!json.ok) throw new BackupError(text.includes(FILE_TYPE) ? 'TRUNCATED' : 'FOREIGN');
  if (!v.is(FileTypeSchema, json.value)) throw new BackupError('FOREIGN');

  const envelope = validateVersionedValue(json.value, EnvelopeSchema);
  if (!envelope.ok) throw new BackupError(envelope.error === 'NEWER_FORMAT' ? 'NEWER_FORMAT' : 'CORRUPT');
  if (envelope.value.matches.length > MAX_MATCH_COUNT) throw new BackupError('TOO_MANY_MATCHES');
  return envelope.value;
}

function parseMatchRecord(json: unknown): MatchRecord {
  const result = v.safeParse(MatchRecordSchema, json, { abortEarly: true });
  if (!result.success) throw new BackupError('CORRUPT');
  const { config, progress, state } = replayBackupMatch(result.output);
  if (progress.ending?.status === 'FINISHED' && !canFinishMatch(config, state)) {
    throw new BackupError('CORRUPT');
  }
  return result.output;
}

function hasValidIdsAndNames({ teams, matches }: Backup): boolean {
  const configs = matches.map(({ config }) => config);
  const teamNames = [
    ...teams.map(({ name }) => name),
    ...configs.flatMap(({ teamAName, teamBName }) => [teamAName, teamBName]),
  ];
  return hasUniqueIds(teams) && hasUniqueIds(configs) && teamNames.every((name) => !validateTeamName(name));
}

/** Validates the whole file and replays every match. Throws a `BackupError` at the first defect. */
export async function readBackupFile(file: PickedFile, onProgress: ProgressListener): Promise<Backup> {
  if (file.byteCount > MAX_BYTE_COUNT) throw new BackupError('TOO_LARGE');
  const envelope = parseEnvelope(await file.readText());

  const matches: MatchRecord[] = [];
  await processInBatches(
    envelope.matches,
    (batch) => void matches.push(...batch.map(parseMatchRecord)),
    onProgress,
  );
  const backup = { teams: envelope.teams, matches };
  if (!hasValidIdsAndNames(backup)) throw new BackupError('CORRUPT');
  return backup;
}
