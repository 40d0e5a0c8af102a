import { keychain } from './keychain';

export interface Credentials {
  profileId: string;
  token: string;
}

export async function loadCredentials(): Promise<Credentials | null> {
  const secret = await keychain.read().catch(() => null);
  const [profileId, token] = secret?.split(' ') ?? [];
  return profileId && token ? { profileId, token } : null;
}

/** Where nothing can be saved, the session still lasts until the app closes. */
export async function saveCredentials(credentials: Credentials): Promise<Credentials> {
  await keychain.write(`${credentials.profileId} ${credentials.token}`).catch(() => undefined);
  return credentials;
}

/** Gives those that another browser tab has saved in their place, which stay. */
export async function dropCredentials(ended: Credentials): Promise<Credentials | null> {
  const saved = await loadCredentials();
  if (saved && saved.token !== ended.token) return saved;
  await keychain.clear().catch(() => undefined);
  return null;
}
