import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '@jabita/core/codes';
import type { Settings } from '../settings/settings';

export function randomToken(bits = 256): string {
  return randomBytes(bits / 8).toString('base64url');
}

export function randomCode(alphabet = CODE_ALPHABET, length = CODE_LENGTH): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

/** For values that are too long to guess. */
export function sha256(value: string): string {
  return hash('sha256', value, 'base64url');
}

/** For values that someone with a copy of the database could otherwise try one by one. */
export function keyedHash({ secretKey }: Settings, purpose: string, value: string): string {
  return createHmac('sha256', secretKey).update(`${purpose}\n${value}`).digest('base64url');
}
