import { setRole } from '@jabita/backend/accounts/set-role';
import { signIn, type WelcomeChoices } from '@jabita/backend/accounts/sign-in';
import { endSession } from '@jabita/backend/auth/sessions';
import { found } from '@jabita/backend/http/api-error';
import type { Parts } from '@jabita/backend/parts';
import { AddressBook } from '@jabita/backend/recipients/address-book';
import type { ProfileRow } from '@jabita/backend/store/accounts';
import { newRecipient } from '@jabita/core/api/recipients';
import { LOGINS } from '../logins';
import { FAVORITES } from './baskets';
import { HOUSEHOLDS, SENDERS, type SampleSender } from './people';
import type { Stage } from './stage';

export async function profileOf({ store }: Parts, { address }: SampleSender): Promise<ProfileRow> {
  return found(await store.profiles.bySubject(address));
}

/** Gives the profile's id. */
export async function openStaffAccount(parts: Parts): Promise<string> {
  await setRole(parts, LOGINS.staff, 'staff');
  return openAccount(parts, { address: LOGINS.staff, name: 'Yusniel' }, {});
}

export async function openSenderAccounts(parts: Parts): Promise<void> {
  for (const sender of Object.values(SENDERS)) {
    const inviter = sender.invitedBy && (await profileOf(parts, sender.invitedBy));
    await openAccount(parts, sender, {
      currency: sender.currency,
      referralCode: inviter?.referralCode,
    });
  }
  for (const household of Object.values(HOUSEHOLDS)) {
    const { id } = await profileOf(parts, household.sender);
    await parts.store.transaction(async (tx) =>
      (await AddressBook.lock(tx, id)).add(newRecipient.parse(household)),
    );
  }
}

export async function addFavorites({ parts, product }: Stage): Promise<void> {
  const { id: profileId } = await profileOf(parts, SENDERS.yanelis);
  const createdAt = parts.clock.now();
  for (const sku of FAVORITES) {
    await parts.store.favorites.add({ profileId, productId: product(sku).id, createdAt });
  }
}

async function openAccount(
  parts: Parts,
  { address, name }: Pick<SampleSender, 'address' | 'name'>,
  choices: WelcomeChoices,
): Promise<string> {
  const { token, profile } = await signIn(parts, address, choices);
  await parts.store.profiles.update(profile.id, { displayName: name });
  await endSession(parts, token);
  return profile.id;
}
