import * as v from 'valibot';

import type { Result } from '@/logic/result';
import type { KeyValueStore } from '@/services/types';

export const FORMAT_VERSION = 1;

export type ReadError = 'MISSING' | 'CORRUPT' | 'NEWER_FORMAT';
export type ReadResult<Value> = Result<Value, ReadError>;

export interface UnreadableRecord {
  id: string;
  error: ReadError;
}

const VersionSchema = v.object({ formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)) });

export function parseJson(text: string): Result<unknown, 'CORRUPT'> {
  try {
    return { ok: true, value: JSON.parse(text) };
  } catch {
    return { ok: false, error: 'CORRUPT' };
  }
}

export function validateVersionedValue<Value>(
  json: unknown,
  schema: v.GenericSchema<Value>,
): ReadResult<Value> {
  if (!v.is(VersionSchema, json)) return { ok: false, error: 'CORRUPT' };
  if (json.formatVersion > FORMAT_VERSION) return { ok: false, error: 'NEWER_FORMAT' };
  const result = v.safeParse(schema, json, { abortEarly: true });
  return result.success ? { ok: true, value: result.output } : { ok: false, error: 'CORRUPT' };
}

/** Rejects when the store fails. A value that is absent or invalid resolves to a `ReadError`. */
export async function readValue<Value>(
  store: KeyValueStore,
  key: string,
  schema: v.GenericSchema<Value>,
): Promise<ReadResult<Value>> {
  const text = await store.get(key);
  if (text === null) return { ok: false, error: 'MISSING' };
  const json = parseJson(text);
  return json.ok ? validateVersionedValue(json.value, schema) : json;
}

export function writeValue(store: KeyValueStore, key: string, value: object): Promise<void> {
  return store.set(key, JSON.stringify({ formatVersion: FORMAT_VERSION, ...value }));
}
