/** People read these codes aloud and copy them by hand, so there is no 0, O, 1, I or L. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 6;
export const ORDER_NUMBER_PREFIX = 'JB';

/** An order number or a referral code, however it was spaced, hyphenated or cased. */
export function bareCode(typed: string): string {
  return typed.toUpperCase().replace(/[^A-Z0-9]/g, '');
}
