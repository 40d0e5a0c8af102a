import * as z from 'zod/mini';
import { LIMITS } from '../limits';
import {
  cubanPhone,
  id,
  optionalCubanPhone,
  optionalNote,
  provinceId,
  requiredText,
  text,
} from './fields';

export const address = z.object({
  fullName: z.string(),
  phone: z.string(),
  provinceId,
  municipality: z.string(),
  street: z.string(),
  references: z.nullable(z.string()),
  altName: z.nullable(z.string()),
  altPhone: z.nullable(z.string()),
});
export type Address = z.output<typeof address>;

export const recipient = z.extend(address, { id, isDefault: z.boolean() });
export type Recipient = z.output<typeof recipient>;

export const newRecipient = z.object({
  fullName: requiredText(LIMITS.nameChars).check(z.minLength(2)),
  phone: cubanPhone,
  provinceId,
  municipality: requiredText(LIMITS.nameChars),
  street: requiredText(LIMITS.noteChars),
  references: optionalNote,
  altName: z.nullish(text(LIMITS.nameChars)),
  altPhone: z.nullish(optionalCubanPhone),
  isDefault: z.optional(z.boolean()),
});
export type NewRecipient = z.output<typeof newRecipient>;

export const recipientChanges = z.partial(newRecipient);
export type RecipientChanges = z.output<typeof recipientChanges>;
