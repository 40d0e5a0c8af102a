import { delMany, get, keys, set } from 'idb-keyval';
import type { Storage } from './storage-types';

export const storage: Storage = {
  keys: async () => keys<string>(),
  read: async (key) => get<string>(key),
  write: async (key, text) => set(key, text),
  remove: async (gone) => delMany(gone),
};
