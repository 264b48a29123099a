export const MATCH_INDEX_KEY = 'matchIndex';
export const SETTINGS_KEY = 'settings';

export type RecordKind = 'match' | 'events' | 'team';

export function getRecordKey(kind: RecordKind, id: string): string {
  return `${kind}:${id}`;
}

export function getRecordIds(kind: RecordKind, keys: readonly string[]): string[] {
  const prefix = getRecordKey(kind, '');
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
