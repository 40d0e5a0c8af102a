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
export async function saveCredentials(credentials: Credentials | null): Promise<void> {
  const saving = credentials
    ? keychain.write(`${credentials.profileId} ${credentials.token}`)
    : keychain.clear();
  await saving.catch(() => undefined);
}
