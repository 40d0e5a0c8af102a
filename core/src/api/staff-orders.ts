import * as z from 'zod/mini';
import { LIMITS } from '../limits';
import { OPEN_STATUSES, ORDER_STATUSES } from '../order-status';
import { PAYMENT_METHODS } from '../payment-methods';
import {
  cents,
  currency,
  givenId,
  id,
  instant,
  optionalNote,
  orderStatus,
  provinceId,
  receivedCents,
  text,
  wholeNumber,
} from './fields';
import { order, orderEvent } from './orders';
import { pageQuery } from './paging';
import { PAYMENT_STATES } from './payments';
import { refund, REFUND_STATES } from './refunds';

const QUEUE_FILTERS = ['open', 'overdue', ...ORDER_STATUSES] as const;
export type QueueFilter = (typeof QUEUE_FILTERS)[number];

const unset = z.literal('');

export const countsQuery = z.object({ province: z.optional(z.union([provinceId, unset])) });

export const queueQuery = z.extend(pageQuery, {
  ...countsQuery.shape,
  status: z.optional(z.union([z.enum(QUEUE_FILTERS), unset])),
  q: z.optional(text(100)),
});
export type QueueQuery = z.output<typeof queueQuery>;

export const queueCounts = z.record(z.enum(['open', 'overdue', ...OPEN_STATUSES]), z.int());
export type QueueCounts = z.output<typeof queueCounts>;

/** Null wherever it stands once that person's account is deleted. */
export const person = z.object({
  id,
  displayName: z.string(),
  email: z.nullable(z.string()),
  phone: z.nullable(z.string()),
});
export type Person = z.output<typeof person>;

const staffEvent = z.extend(orderEvent, {
  actorId: z.nullable(id),
  actor: z.nullable(person),
});

const staffPayment = z.object({
  id,
  gatewayRef: z.nullable(z.string()),
  amountCents: cents,
  currency: z.string(),
  state: z.enum(PAYMENT_STATES),
  paysOrder: z.boolean(),
  updatedAt: instant,
});
export type StaffPayment = z.output<typeof staffPayment>;

export const staffRefund = z.extend(refund, {
  orderNumber: z.string(),
  paymentMethod: z.enum(PAYMENT_METHODS),
  sender: z.nullable(person),
  recordedBy: z.nullable(person),
  sentBy: z.nullable(person),
});
export type StaffRefund = z.output<typeof staffRefund>;

export const staffOrder = z.extend(order, {
  sender: z.nullable(person),
  events: z.array(staffEvent),
  payments: z.array(staffPayment),
  refunds: z.array(staffRefund),
});
export type StaffOrder = z.output<typeof staffOrder>;

export const statusChange = z.object({
  from: orderStatus,
  to: orderStatus,
  note: optionalNote,
  /** When confirming a transfer from a statement: its line's `key`. */
  transferKey: z.optional(text(200)),
});
export type StatusChange = z.output<typeof statusChange>;

export const missingItems = z.object({
  items: z
    .array(z.object({ productId: givenId, missingQty: wholeNumber(0, LIMITS.lineQty) }))
    .check(
      z.minLength(1),
      z.maxLength(LIMITS.cartLines),
      z.refine((items) => new Set(items.map((item) => item.productId)).size === items.length),
    ),
  note: optionalNote,
});
export type MissingItems = z.output<typeof missingItems>;

export const strayTransfer = z.object({ amountCents: receivedCents, currency });
export type StrayTransfer = z.output<typeof strayTransfer>;

export const refundsQuery = z.extend(pageQuery, {
  state: z.optional(z.union([z.enum(REFUND_STATES), unset])),
});
