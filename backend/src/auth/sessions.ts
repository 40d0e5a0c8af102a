import type { Role } from '@jabita/core/api/accounts';
import { DAY, MINUTE } from '@jabita/core/time';
import type { Parts } from '../parts';
import type { ProfileRow } from '../store/accounts';
import type { Transaction } from '../store/store';
import { randomToken, sha256 } from './secrets';

export const IDLE_LIFE_MS: Record<Role, number> = { sender: 90 * DAY, staff: 7 * DAY };
// Use is noted at most this often, so that a read seldom costs a write.
const USE_PRECISION_MS = MINUTE;

export async function openSession(tx: Transaction, profileId: string): Promise<string> {
  const token = randomToken();
  await tx.sessions.insert({ id: sha256(token), profileId, lastUsedAt: tx.now() });
  return token;
}

/** Read afresh each time, so a sign-out or a change of role holds at once on every server. */
export async function profileOfToken(
  { store, clock }: Parts,
  token: string,
): Promise<ProfileRow | null> {
  const id = sha256(token);
  const session = await store.sessions.withProfile(id);
  if (!session) return null;

  const now = clock.now();
  const idleMs = now.getTime() - session.lastUsedAt.getTime();
  if (idleMs >= IDLE_LIFE_MS[session.profile.role]) return null;
  if (idleMs >= USE_PRECISION_MS) await store.sessions.update(id, { lastUsedAt: now });
  return session.profile;
}

export function endSession({ store }: Parts, token: string): Promise<void> {
  return store.transaction(async (tx) => {
    const session = await tx.sessions.delete(sha256(token));
    if (session) tx.publish({ type: 'access', profileId: session.profileId });
  });
}
