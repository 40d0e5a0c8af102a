import { randomUUID } from 'node:crypto';
import type { SessionRequest } from '@jabita/core/api/accounts';
import { addressKey, lockAddress, mailboxKey } from '../auth/addresses';
import { randomCode } from '../auth/secrets';
import { openSession } from '../auth/sessions';
import { isEmail } from '../messages/send-message';
import type { Parts } from '../parts';
import { findInviter } from '../rewards/referrals';
import type { Settings } from '../settings/settings';
import type { ProfileRow } from '../store/accounts';
import type { Transaction } from '../store/store';

/** These count only when the account is created. */
export type WelcomeChoices = Pick<SessionRequest, 'currency' | 'language' | 'referralCode'>;

/** Opens a session for an address that has been proven, creating its account the first time. */
export function signIn(
  { store, settings }: Parts,
  address: string,
  choices: WelcomeChoices,
): Promise<{ token: string; profile: ProfileRow }> {
  return store.transaction(async (tx) => {
    await lockAddress(tx, settings, address);
    const profile =
      (await tx.profiles.bySubject(address)) ??
      (await createAccount(tx, settings, address, choices));
    return { token: await openSession(tx, profile.id), profile };
  });
}

async function createAccount(
  tx: Transaction,
  settings: Settings,
  address: string,
  { currency = 'EUR', language = 'es', referralCode }: WelcomeChoices,
): Promise<ProfileRow> {
  // Only a mailbox's first account can be invited: not oneself, and not again after deletion.
  const isNewcomer = await tx.knownMailboxes.add(mailboxKey(settings, address));
  const inviter = isNewcomer && referralCode ? await lockInviter(tx, referralCode) : undefined;
  const isStaff = await tx.staffInvitations.remove(addressKey(settings, address));

  const profile = await insertWithFreeCode(tx, {
    id: randomUUID(),
    authSubject: address,
    displayName: '',
    email: isEmail(address) ? address : null,
    phone: isEmail(address) ? null : address,
    currency,
    role: isStaff ? 'staff' : 'sender',
    referredBy: inviter?.id ?? null,
    pointsBalance: 0,
    appearance: 'auto',
    language,
    notifications: true,
    pushToken: null,
    createdAt: tx.now(),
  });
  if (inviter) {
    await tx.referrals.insert({
      id: randomUUID(),
      inviterId: inviter.id,
      inviteeId: profile.id,
      state: 'signed_up',
      rewardedAt: null,
    });
  }
  return profile;
}

async function lockInviter(tx: Transaction, referralCode: string): Promise<ProfileRow | undefined> {
  const inviter = await findInviter(tx, referralCode);
  return inviter && tx.profiles.lock(inviter.id);
}

async function insertWithFreeCode(
  tx: Transaction,
  fields: Omit<ProfileRow, 'referralCode'>,
): Promise<ProfileRow> {
  const profile = { ...fields, referralCode: randomCode() };
  return (await tx.profiles.tryInsert(profile)) ? profile : insertWithFreeCode(tx, fields);
}
