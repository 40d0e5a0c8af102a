import { email } from '@jabita/core/api/fields';
import { parseInternationalPhone } from '@jabita/core/phone';
import type { Settings } from '../settings/settings';
import type { SignInRow } from '../store/accounts';
import type { Transaction } from '../store/store';
import { keyedHash } from './secrets';

/** An e-mail address in lower case, or a phone number that we can text; else null. */
export function parseAddress({ sms }: Settings, typed: string): string | null {
  const phone = parseInternationalPhone(typed);
  if (phone) return sms?.callingCodes.some((code) => phone.startsWith(`+${code}`)) ? phone : null;
  return email.safeParse(typed).data ?? null;
}

export function addressKey(settings: Settings, address: string): string {
  return keyedHash(settings, 'address', address);
}

/** The same for `ana@` and `ana+2@`, which reach one person. */
export function mailboxKey(settings: Settings, address: string): string {
  return keyedHash(settings, 'mailbox', address.replace(/\+[^@]*@/, '@'));
}

/** Whatever makes, changes or deletes an address's account takes this lock before any other. */
export function lockAddress(
  tx: Transaction,
  settings: Settings,
  address: string,
): Promise<SignInRow> {
  return tx.signIns.lock(addressKey(settings, address), tx.now());
}
