import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { storage } from './storage';

const SECRET = 'session';
// iOS keeps the keychain when an app is removed, but not its storage.
const INSTALL_MARKER = 'installed';

/** Holds the one secret that the app has. */
export const keychain = {
  async read(): Promise<string | null> {
    if (await storage.read(INSTALL_MARKER)) return getItemAsync(SECRET);
    await keychain.clear();
    return null;
  },
  async write(secret: string): Promise<void> {
    await setItemAsync(SECRET, secret);
    await storage.write(INSTALL_MARKER, 'true');
  },
  clear: (): Promise<void> => deleteItemAsync(SECRET),
};
