import * as z from 'zod/mini';
import { LIMITS } from '../limits';
import { CURRENCIES } from '../money';
import { ORDER_STATUSES } from '../order-status';
import { parseCubanPhone } from '../phone';
import { PROVINCE_IDS } from '../provinces';
import { withoutInvisibles } from '../text';

// NUL and half of a surrogate pair are not text, and PostgreSQL refuses them.
const STORABLE = /^[^\0\ud800-\udfff]*$/u;
const LARGEST_STORED_INTEGER = 2 ** 31 - 1;

// This is asked about the schema's checks too, and must leave them to name their own limits.
const typed = z.string({ error: ({ input }) => (input == null ? 'required' : undefined) });

export function text(maxChars: number): z.ZodMiniString<string> {
  // A multipart form sends each line break as two characters.
  const plainBreaks = z.overwrite((given: string) => given.replaceAll('\r\n', '\n'));
  return typed.check(
    plainBreaks,
    z.trim(),
    z.normalize(),
    z.maxLength(maxChars),
    z.regex(STORABLE, 'invalid'),
  );
}

export function requiredText(maxChars: number): z.ZodMiniString<string> {
  return text(maxChars).check(z.minLength(1, 'required'));
}

export function wholeNumber(min: number, max: number): z.ZodMiniNumberFormat {
  return z.int().check(z.gte(min), z.lte(max));
}

export const id = z.guid();
/** An id as a request gives it: PostgreSQL ignores its case, so our comparisons must too. */
export const givenId = id.check(z.toLowerCase());
export const instant = z.iso.datetime();
export const cents = z.int();
export const receivedCents = wholeNumber(1, LARGEST_STORED_INTEGER);
export const currency = z.enum(CURRENCIES);
export const provinceId = z.enum(PROVINCE_IDS);
export const orderStatus = z.enum(ORDER_STATUSES);
export const lineQty = wholeNumber(1, LIMITS.lineQty);
export const optionalNote = z.nullish(text(LIMITS.noteChars));

export const email = requiredText(254).check(
  z.overwrite((address) => withoutInvisibles(address).trim()),
  z.toLowerCase(),
  z.regex(z.regexes.email, 'email_invalid'),
);

export const optionalCubanPhone = text(40).check(
  z.overwrite((phone) => parseCubanPhone(phone) ?? phone),
  z.refine((phone) => phone === '' || parseCubanPhone(phone) !== null, 'phone_invalid'),
);
export const cubanPhone = optionalCubanPhone.check(z.minLength(1, 'required'));

export const byId = z.object({ id: givenId });
export const byProductId = z.object({ productId: givenId });
export const idempotencyHeader = z.looseObject({ 'idempotency-key': requiredText(200) });
