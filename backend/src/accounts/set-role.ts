import type { Role } from '@jabita/core/api/accounts';
import { before } from '@jabita/core/time';
import { addressKey, lockAddress } from '../auth/addresses';
import { IDLE_LIFE_MS } from '../auth/sessions';
import type { Parts } from '../parts';

/** For the operator's command line. With no account yet, the role waits for the first sign-in. */
export function setRole(
  { store, settings }: Pick<Parts, 'store' | 'settings'>,
  address: string,
  role: Role,
): Promise<{ hasAccount: boolean }> {
  return store.transaction(async (tx) => {
    await lockAddress(tx, settings, address);
    const profile = await tx.profiles.bySubject(address);
    if (profile) {
      // A sender's longer life must not bring back a session that ended while they were staff.
      await tx.sessions.deleteUnusedSince(before(tx.now(), IDLE_LIFE_MS[profile.role]), profile.id);
      await tx.profiles.update(profile.id, { role });
      tx.publish({ type: 'access', profileId: profile.id });
    } else if (role === 'staff') {
      await tx.staffInvitations.add(addressKey(settings, address));
    } else {
      await tx.staffInvitations.remove(addressKey(settings, address));
    }
    return { hasAccount: profile !== undefined };
  });
}
