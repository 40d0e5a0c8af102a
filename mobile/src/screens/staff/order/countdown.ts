import type { Order } from '@jabita/core/api/orders';
import { isClosed } from '@jabita/core/order-status';
import { DAY, HOUR, MINUTE } from '@jabita/core/time';

export interface Countdown {
  kind: 'left' | 'late' | 'expires';
  /** "45 min", "19 h" or "5 d": the same in both languages. */
  span: string;
}

function spanOf(milliseconds: number): string {
  if (milliseconds < HOUR) return `${Math.max(1, Math.floor(milliseconds / MINUTE))} min`;
  if (milliseconds < 4 * DAY) return `${Math.floor(milliseconds / HOUR)} h`;
  return `${Math.floor(milliseconds / DAY)} d`;
}

/** To its delivery once an order is paid, and until then to its expiry. A closed order has none. */
export function countdownOf(
  { status, expectedBy, payBy }: Pick<Order, 'status' | 'expectedBy' | 'payBy'>,
  now: Date,
): Countdown | undefined {
  if (isClosed(status)) return undefined;
  if (!expectedBy) return { kind: 'expires', span: spanOf(Date.parse(payBy) - now.getTime()) };
  const left = Date.parse(expectedBy) - now.getTime();
  return { kind: left < 0 ? 'late' : 'left', span: spanOf(Math.abs(left)) };
}
