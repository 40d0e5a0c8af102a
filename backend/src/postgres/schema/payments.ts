import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { LINE_KEY_PREFIX } from '../../store/payments';
import { instant, sequenced } from './columns';
import { paymentState, refundReason, refundState } from './enums';
import { ofOrder } from './orders';

export const hasLineKey = sql.raw(`idempotency_key like '${LINE_KEY_PREFIX}%'`);

export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey(),
    ...sequenced,
    ...ofOrder,
    gatewayRef: text().unique('payments_gateway_ref'),
    amountCents: integer().notNull(),
    currency: text().notNull(),
    state: paymentState().notNull(),
    paysOrder: boolean().notNull(),
    refundedCents: integer().notNull(),
    idempotencyKey: text(),
    // The gateway's JSON, byte for byte as it was signed.
    raw: text(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('payments_one_per_key').on(table.orderId, table.idempotencyKey),
    uniqueIndex('payments_one_per_statement_line').on(table.idempotencyKey).where(hasLineKey),
    uniqueIndex('payments_pay_an_order_once')
      .on(table.orderId)
      .where(sql`${table.paysOrder}`),
    check(
      'payments_refund_within_amount',
      sql`${table.refundedCents} between 0 and ${table.amountCents}`,
    ),
  ],
);

export const refunds = pgTable(
  'refunds',
  {
    id: uuid().primaryKey(),
    ...sequenced,
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    ...ofOrder,
    amountCents: integer().notNull(),
    currency: text().notNull(),
    state: refundState().notNull(),
    reason: refundReason().notNull(),
    recordedBy: uuid(),
    sentBy: uuid(),
    createdAt: instant().notNull(),
    sentAt: instant(),
  },
  (table) => [
    index().on(table.orderId),
    index().on(table.seq),
    index().on(table.state, table.seq),
    check('refunds_are_positive', sql`${table.amountCents} > 0`),
  ],
);
