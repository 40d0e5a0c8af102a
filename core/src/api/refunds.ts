import * as z from 'zod/mini';
import { cents, id, instant } from './fields';

/** `pending` is on its way through the gateway; `owed` waits for staff to send a transfer. */
export const REFUND_STATES = ['pending', 'owed', 'sent'] as const;
export type RefundState = (typeof REFUND_STATES)[number];

/** `stray` is money that could not pay its order: late, doubled or in the wrong amount. */
export const REFUND_REASONS = ['cancelled', 'missing_items', 'stray'] as const;
export type RefundReason = (typeof REFUND_REASONS)[number];

export const refund = z.object({
  id,
  orderId: id,
  amountCents: cents,
  currency: z.string(),
  state: z.enum(REFUND_STATES),
  reason: z.enum(REFUND_REASONS),
  createdAt: instant,
  sentAt: z.nullable(instant),
});
export type Refund = z.output<typeof refund>;
