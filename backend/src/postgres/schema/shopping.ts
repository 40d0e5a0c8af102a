import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { owned } from './accounts';
import { inProvince, ofProduct } from './catalog';
import { instant, sequenced } from './columns';

export const cartItems = pgTable(
  'cart_items',
  { ...owned, ...ofProduct, qty: integer().notNull(), addedAt: instant().notNull(), ...sequenced },
  (table) => [
    primaryKey({ columns: [table.profileId, table.productId] }),
    check('cart_items_qty', sql`${table.qty} between 1 and 20`),
  ],
);

export const favorites = pgTable(
  'favorites',
  { ...owned, ...ofProduct, createdAt: instant().notNull(), ...sequenced },
  (table) => [primaryKey({ columns: [table.profileId, table.productId] })],
);

export const recipients = pgTable(
  'recipients',
  {
    id: uuid().primaryKey(),
    ...sequenced,
    ...owned,
    fullName: text().notNull(),
    phone: text().notNull(),
    ...inProvince,
    municipality: text().notNull(),
    street: text().notNull(),
    references: text(),
    altName: text(),
    altPhone: text(),
    isDefault: boolean().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    index().on(table.profileId),
    uniqueIndex('recipients_one_default')
      .on(table.profileId)
      .where(sql`${table.isDefault}`),
  ],
);

export const supportRequests = pgTable('support_requests', {
  id: uuid().primaryKey(),
  email: text().notNull(),
  message: text().notNull(),
  orderNumber: text(),
});
