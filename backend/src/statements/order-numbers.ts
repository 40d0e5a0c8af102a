import { CODE_ALPHABET, CODE_LENGTH, bareCode, ORDER_NUMBER_PREFIX } from '@jabita/core/codes';

// A lookahead, so that a payer's initials "J.B." do not swallow the number that follows them.
const NUMBER = new RegExp(`(?=(${ORDER_NUMBER_PREFIX}[${CODE_ALPHABET}]{${CODE_LENGTH}}))`, 'g');

/** Everything that could be an order number. The store says which ones are. */
export function orderNumbersIn(text: string): string[] {
  return [...bareCode(text).matchAll(NUMBER)].flatMap(([, number]) => number ?? []);
}
