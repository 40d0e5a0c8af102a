import { MMKVLoader, type MMKVInstance } from 'react-native-mmkv-storage';
import type { Storage } from './storage-types';

let instance: MMKVInstance | undefined;

// Opened inside each promise, so that a store that cannot open rejects instead of throwing.
function opened(): Promise<MMKVInstance> {
  return Promise.resolve().then(() => (instance ??= new MMKVLoader().initialize()));
}

export const storage: Storage = {
  keys: async () => (await opened()).indexer.strings.getKeys(),
  read: async (key) => (await opened()).getString(key) ?? undefined,
  write: async (key, text) => void (await opened()).setString(key, text),
  async remove(keys) {
    const mmkv = await opened();
    // On Android, `removeItems` leaves the keys in the index for good.
    for (const key of keys) mmkv.removeItem(key);
  },
};
