import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { SignInRow } from '../../store/accounts';
import { document, instant } from './columns';
import { appearance, currency, language, role } from './enums';

export const profiles = pgTable('profiles', {
  id: uuid().primaryKey(),
  authSubject: text().notNull().unique('profiles_auth_subject'),
  displayName: text().notNull(),
  email: text(),
  phone: text(),
  currency: currency().notNull(),
  role: role().notNull(),
  referralCode: text().notNull().unique('profiles_referral_code'),
  // No foreign key: deleting an inviter would then lock the invitees out of order.
  referredBy: uuid(),
  pointsBalance: integer().notNull(),
  appearance: appearance().notNull(),
  language: language().notNull(),
  notifications: boolean().notNull(),
  pushToken: text(),
  createdAt: instant().notNull(),
});

/** The column of a row that goes when its profile does. */
export const owned = {
  profileId: uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' }),
};

export const sessions = pgTable(
  'sessions',
  { id: text().primaryKey(), ...owned, lastUsedAt: instant().notNull() },
  (table) => [index().on(table.profileId)],
);

export const signIns = pgTable('sign_ins', {
  id: text().primaryKey(),
  code: document().$type<SignInRow['code']>(),
  codesSentAt: document().$type<number[]>().notNull(),
  wrongTriesAt: document().$type<number[]>().notNull(),
  touchedAt: instant().notNull(),
});

export const grants = pgTable('authorization_grants', {
  id: text().primaryKey(),
  address: text().notNull(),
  codeChallenge: text().notNull(),
  redirectUri: text().notNull(),
  expiresAt: instant().notNull(),
});

export const knownMailboxes = pgTable('known_mailboxes', { key: text().primaryKey() });
export const staffInvitations = pgTable('staff_invitations', { key: text().primaryKey() });
