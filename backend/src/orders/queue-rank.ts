import type { OrderRow } from '../store/orders';

// Each band is wider than any time in milliseconds, so one number sorts the whole queue.
const UNPAID_RANKS = 1e13;
export const CLOSED_RANKS = 2e13;
const LAST_RANK = 3e13;

/** Paid orders by when they are due, then unpaid ones by when they expire, then the last closed. */
export function queueRankOf(order: Pick<OrderRow, 'payBy' | 'expectedBy' | 'closedAt'>): number {
  if (order.closedAt) return LAST_RANK - order.closedAt.getTime();
  return order.expectedBy ? rankDueAt(order.expectedBy) : UNPAID_RANKS + order.payBy.getTime();
}

export function rankDueAt(moment: Date): number {
  return moment.getTime();
}
