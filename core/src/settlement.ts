import { shareOf, sumOf } from './money';
import { pointsEarnedBy } from './points';
import type { Totals } from './pricing';

/** What an order has given back in all, and what it still earns. */
export interface Settlement {
  refundedCents: number;
  pointsReturned: number;
  pointsEarned: number;
}

interface CountedItem {
  unitPriceCents: number;
  qty: number;
  missingQty: number;
}

type PaidTotals = Pick<Totals, 'subtotalCents' | 'totalCents' | 'pointsRedeemed'>;

export function isAllMissing(items: readonly CountedItem[]): boolean {
  return items.every((item) => item.missingQty === item.qty);
}

export function settleCancellation(order: PaidTotals, { paid }: { paid: boolean }): Settlement {
  return {
    refundedCents: paid ? order.totalCents : 0,
    pointsReturned: order.pointsRedeemed,
    pointsEarned: 0,
  };
}

/** Missing goods come back as points and money, in the proportion in which they were paid. */
export function settleMissing(order: PaidTotals, items: readonly CountedItem[]): Settlement {
  if (isAllMissing(items)) return settleCancellation(order, { paid: true });

  const missingCents = sumOf(items, (item) => item.unitPriceCents * item.missingQty);
  const pointsReturned = shareOf(order.pointsRedeemed, missingCents, order.subtotalCents);
  const refundedCents = missingCents - pointsReturned;
  return {
    refundedCents,
    pointsReturned,
    pointsEarned: pointsEarnedBy(order.totalCents - refundedCents),
  };
}
