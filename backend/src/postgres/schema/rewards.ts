import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { owned, profiles } from './accounts';
import { instant, sequenced } from './columns';
import { pointsReason, referralState } from './enums';
import { orders } from './orders';

export const pointsEntries = pgTable(
  'points_entries',
  {
    id: uuid().primaryKey(),
    ...sequenced,
    ...owned,
    delta: integer().notNull(),
    reason: pointsReason().notNull(),
    orderId: uuid().references(() => orders.id),
    friendId: uuid(),
    at: instant().notNull(),
  },
  (table) => [
    index().on(table.profileId, table.seq),
    uniqueIndex('points_earned_and_redeemed_once')
      .on(table.orderId, table.reason)
      .where(sql`${table.reason} in ('order', 'redeem')`),
  ],
);

export const referrals = pgTable(
  'referrals',
  {
    id: uuid().primaryKey(),
    ...sequenced,
    inviterId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    inviteeId: uuid()
      .notNull()
      .unique('referrals_one_per_invitee')
      .references(() => profiles.id, { onDelete: 'cascade' }),
    state: referralState().notNull(),
    rewardedAt: instant(),
  },
  (table) => [
    index().on(table.inviterId, table.seq),
    check('referrals_not_of_oneself', sql`${table.inviterId} <> ${table.inviteeId}`),
  ],
);
