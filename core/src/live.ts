import type { OrderStatus } from './order-status';

/** `ready` comes again whenever changes may have been missed: refetch on each one. */
export type LiveMessage =
  { type: 'ready' } | { type: 'order'; orderId: string; status: OrderStatus };

/** The socket's close code for a token that is wrong or has ended. */
export const LIVE_UNAUTHORIZED = 4401;
