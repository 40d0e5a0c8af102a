import type { GivenBack } from '@jabita/core/api/orders';
import type { Address } from '@jabita/core/api/recipients';
import { sql } from 'drizzle-orm';
import {
  bigint,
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
import { profiles } from './accounts';
import { inProvince, ofProduct } from './catalog';
import { bytes, document, instant, sequenced } from './columns';
import { currency, eventKind, mover, orderStatus, paymentMethod, speed } from './enums';

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    ...sequenced,
    number: text().notNull().unique(),
    profileId: uuid().references(() => profiles.id),
    recipientId: uuid(),
    addressSnapshot: document().$type<Address>(),
    ...inProvince,
    speed: speed().notNull(),
    status: orderStatus().notNull(),
    currency: currency().notNull(),
    subtotalCents: integer().notNull(),
    deliveryFeeCents: integer().notNull(),
    pointsRedeemed: integer().notNull(),
    discountCents: integer().notNull(),
    totalCents: integer().notNull(),
    refundedCents: integer().notNull(),
    pointsReturned: integer().notNull(),
    pointsEarned: integer().notNull(),
    paymentMethod: paymentMethod().notNull(),
    courierNote: text(),
    trackingToken: text().unique('orders_tracking_token'),
    idempotencyKey: text(),
    requestHash: text(),
    searchText: text().notNull(),
    queueRank: bigint({ mode: 'number' }).notNull(),
    payBy: instant().notNull(),
    expectedBy: instant(),
    createdAt: instant().notNull(),
    closedAt: instant(),
  },
  (table) => [
    uniqueIndex('orders_one_per_key').on(table.idempotencyKey, table.profileId),
    index('orders_history').on(table.profileId, table.seq),
    index('orders_queue').on(table.queueRank, table.number),
    index('orders_queue_by_status').on(table.status, table.queueRank, table.number),
    index('orders_queue_by_province').on(table.provinceId, table.queueRank, table.number),
    // Each search reads all the entries not yet sorted in, which by default can be 4 MB.
    index('orders_search')
      .using('gin', table.searchText.op('gin_trgm_ops'))
      .with({ gin_pending_list_limit: 256 }),
    check(
      'orders_total_adds_up',
      sql`${table.totalCents} = ${table.subtotalCents} + ${table.deliveryFeeCents} - ${table.discountCents}`,
    ),
    check(
      'orders_refund_within_total',
      sql`${table.refundedCents} between 0 and ${table.totalCents}`,
    ),
    check(
      'orders_return_within_redeemed',
      sql`${table.pointsReturned} between 0 and ${table.pointsRedeemed}`,
    ),
  ],
);

export const ofOrder = {
  orderId: uuid()
    .notNull()
    .references(() => orders.id),
};

export const orderItems = pgTable(
  'order_items',
  {
    ...ofOrder,
    ...ofProduct,
    position: integer().notNull(),
    nameEs: text().notNull(),
    nameEn: text().notNull(),
    unit: text().notNull(),
    keepCold: boolean().notNull(),
    imageId: text(),
    unitPriceCents: integer().notNull(),
    qty: integer().notNull(),
    missingQty: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orderId, table.productId] }),
    check('order_items_missing_within_qty', sql`${table.missingQty} between 0 and ${table.qty}`),
  ],
);

export const photos = pgTable(
  'photos',
  { id: uuid().primaryKey(), ...ofOrder, jpeg: bytes().notNull() },
  (table) => [index().on(table.orderId)],
);

export const events = pgTable(
  'status_events',
  {
    id: uuid().primaryKey(),
    ...sequenced,
    ...ofOrder,
    kind: eventKind().notNull(),
    status: orderStatus().notNull(),
    previousStatus: orderStatus(),
    by: mover().notNull(),
    // No foreign key: the record of who did what outlives a staff member's account.
    actorId: uuid(),
    note: text(),
    photoId: uuid(),
    givenBack: document().$type<GivenBack>(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.orderId, table.seq)],
);
