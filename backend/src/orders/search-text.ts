import type { Address } from '@jabita/core/api/recipients';
import { CODE_LENGTH, bareCode, ORDER_NUMBER_PREFIX } from '@jabita/core/codes';
import { parseCubanPhone } from '@jabita/core/phone';
import { fold } from '@jabita/core/text';
import { isEmail } from '../messages/send-message';
import type { ProfileRow } from '../store/accounts';

export function searchTextOf(number: string, address: Address, sender: ProfileRow): string {
  const { fullName, phone, altName, altPhone } = address;
  return fold(
    [number, fullName, phone, altName, altPhone, sender.displayName, sender.authSubject].join(' '),
  );
}

/** A phone or an order number is one word, however it was spaced. */
export function searchWordsOf(typed: string): string[] {
  const phone = parseCubanPhone(typed);
  // Every order has the calling code, so looking for it would only cost time.
  if (phone) return [phone.slice('+53'.length)];
  if (isEmail(typed)) return [fold(typed)];

  const code = bareCode(typed);
  const isOrderNumber =
    code.startsWith(ORDER_NUMBER_PREFIX) && code.length <= ORDER_NUMBER_PREFIX.length + CODE_LENGTH;
  const isDigits = /^\d+$/.test(code);
  if (isOrderNumber || isDigits) return [fold(code)];
  return fold(typed).split(' ').filter(Boolean).map(asInitialsIfShort);
}

/** One or two letters must begin a word: no index can find so few in the middle of one. */
function asInitialsIfShort(word: string): string {
  return /^[a-z]{1,2}$/.test(word) ? ` ${word}` : word;
}
