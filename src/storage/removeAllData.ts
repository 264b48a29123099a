import type { KeyValueStore } from '@/services/types';

import { processInBatches, type ProgressListener } from './batches';
import { getRecordIds, getRecordKey, MATCH_INDEX_KEY, SETTINGS_KEY, type RecordKind } from './keys';

/** Matches precede event logs, so that an interrupted removal leaves no match without its events. */
const REMOVAL_ORDER: RecordKind[] = ['match', 'events', 'team'];

export async function removeAllData(store: KeyValueStore, onProgress: ProgressListener): Promise<void> {
  const keys = await store.getAllKeys();
  const recordKeys = REMOVAL_ORDER.flatMap((kind) =>
    getRecordIds(kind, keys).map((id) => getRecordKey(kind, id)),
  );
  const removeKeys = async (batch: string[]): Promise<void> => {
    for (const key of batch) await store.remove(key);
  };
  await processInBatches([MATCH_INDEX_KEY, ...recordKeys, SETTINGS_KEY], removeKeys, onProgress);
}
