import * as z from 'zod/mini';
import { LIMITS } from '../limits';
import { APPEARANCES, LANGUAGES } from '../preferences';
import { currency, id, instant, requiredText, text } from './fields';

export const ROLES = ['sender', 'staff'] as const;
export type Role = (typeof ROLES)[number];

export const profile = z.object({
  id,
  displayName: z.string(),
  email: z.nullable(z.string()),
  phone: z.nullable(z.string()),
  currency,
  role: z.enum(ROLES),
  referralCode: z.string(),
  referralUrl: z.string(),
  referredBy: z.nullable(id),
  pointsBalance: z.int(),
  appearance: z.enum(APPEARANCES),
  language: z.enum(LANGUAGES),
  notifications: z.boolean(),
  pushToken: z.nullable(z.string()),
  createdAt: instant,
});
export type Profile = z.output<typeof profile>;

export const profileChanges = z.partial(
  z.strictObject({
    displayName: text(LIMITS.nameChars),
    currency,
    language: z.enum(LANGUAGES),
    appearance: z.enum(APPEARANCES),
    notifications: z.boolean(),
    pushToken: z.nullable(text(4096)),
  }),
);
export type ProfileChanges = z.output<typeof profileChanges>;

export const sessionRequest = z.object({
  code: requiredText(200),
  codeVerifier: requiredText(128),
  redirectUri: requiredText(500),
  currency: z.optional(currency),
  language: z.optional(z.enum(LANGUAGES)),
  referralCode: z.nullish(text(40)),
});
export type SessionRequest = z.output<typeof sessionRequest>;

export const session = z.object({ token: z.string(), profile });
export type Session = z.output<typeof session>;
