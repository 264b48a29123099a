import type { KeyValueStore } from '@/services/types';
import { del, get, keys, set } from 'idb-keyval';

/** For data past the 5 MB of localStorage, which backs AsyncStorage in a browser. */
export const indexedDbKeyValueStore: KeyValueStore = {
  get: async (key) => (await get<string>(key)) ?? null,
  set: (key, value) => set(key, value),
  remove: (key) => del(key),
  getAllKeys: () => keys<string>(),
};
