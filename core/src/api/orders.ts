import * as z from 'zod/mini';
import { SPEEDS } from '../delivery';
import { LIMITS } from '../limits';
import { MOVERS } from '../order-moves';
import { PAYMENT_METHODS } from '../payment-methods';
import {
  cents,
  currency,
  givenId,
  id,
  instant,
  lineQty,
  optionalNote,
  orderStatus,
  provinceId,
} from './fields';
import { address } from './recipients';
import { refund } from './refunds';

export const checkout = z.object({
  recipientId: givenId,
  speed: z.enum(SPEEDS),
  paymentMethod: z.enum(PAYMENT_METHODS),
  redeemPoints: z.boolean(),
  courierNote: optionalNote,
  currency,
  expectedTotalCents: cents.check(z.gte(0)),
  expectedItems: z.optional(
    z.array(z.object({ productId: givenId, qty: lineQty })).check(z.maxLength(LIMITS.cartLines)),
  ),
});
export type Checkout = z.output<typeof checkout>;

const orderItem = z.object({
  productId: id,
  nameEs: z.string(),
  nameEn: z.string(),
  unit: z.string(),
  keepCold: z.boolean(),
  imageUrl: z.nullable(z.string()),
  unitPriceCents: cents,
  qty: z.int(),
  missingQty: z.int(),
});
export type OrderItem = z.output<typeof orderItem>;

export const order = z.object({
  id,
  number: z.string(),
  status: orderStatus,
  speed: z.enum(SPEEDS),
  currency,
  paymentMethod: z.enum(PAYMENT_METHODS),
  provinceId,
  /** This and the snapshot are null once the sender's account is deleted. */
  recipientId: z.nullable(id),
  addressSnapshot: z.nullable(address),
  items: z.array(orderItem),
  subtotalCents: cents,
  deliveryFeeCents: cents,
  pointsRedeemed: z.int(),
  discountCents: cents,
  totalCents: cents,
  refundedCents: cents,
  pointsReturned: z.int(),
  pointsEarned: z.int(),
  courierNote: z.nullable(z.string()),
  payBy: instant,
  expectedBy: z.nullable(instant),
  trackingUrl: z.nullable(z.string()),
  createdAt: instant,
  closedAt: z.nullable(instant),
});
export type Order = z.output<typeof order>;

export const orderDetail = z.extend(order, { refunds: z.array(refund) });
export type OrderDetail = z.output<typeof orderDetail>;

/** Only `placed` and `moved` change the status; the others repeat the one that the order had. */
export const EVENT_KINDS = ['placed', 'moved', 'note', 'missing_items'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

/** What one event gave back to the sender. */
export const givenBack = z.object({
  cents,
  points: z.int(),
  items: z.array(z.object({ productId: id, qty: z.int() })),
});
export type GivenBack = z.output<typeof givenBack>;

export const orderEvent = z.object({
  id,
  kind: z.enum(EVENT_KINDS),
  status: orderStatus,
  previousStatus: z.nullable(orderStatus),
  by: z.enum(MOVERS),
  note: z.nullable(z.string()),
  photoUrl: z.nullable(z.string()),
  givenBack: z.nullable(givenBack),
  at: instant,
});
export type OrderEvent = z.output<typeof orderEvent>;

export const reorderReport = z.object({
  lines: z.array(
    z.object({
      productId: id,
      nameEs: z.string(),
      nameEn: z.string(),
      qty: z.int(),
      outcome: z.enum(['added', 'capped', 'unavailable']),
    }),
  ),
});
export type ReorderReport = z.output<typeof reorderReport>;
