import type { KeyValueStore } from '@/services/types';

/** Reads and mutates `values` in place, so two stores over one Map simulate an app restart. */
export function createMemoryKeyValueStore(values = new Map<string, string>()): KeyValueStore {
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => {
      values.set(key, value);
    },
    remove: async (key) => {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
}
