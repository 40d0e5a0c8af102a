import type { Role } from '@jabita/core/api/accounts';
import { addressKey, lockAddress } from '../auth/addresses';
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
