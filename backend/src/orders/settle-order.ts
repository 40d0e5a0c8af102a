import type { GivenBack } from '@jabita/core/api/orders';
import type { Settlement } from '@jabita/core/settlement';
import { found } from '../http/api-error';
import { openRefund } from '../refunds/open-refund';
import { recordOrderPoints } from '../rewards/points';
import type { OrderRow } from '../store/orders';
import type { RefundRow } from '../store/payments';
import type { Transaction } from '../store/store';

/** Gives back the difference between a locked order's last settlement and its new one. */
export async function settleOrder(
  tx: Transaction,
  order: OrderRow,
  settlement: Settlement,
  cause: Pick<RefundRow, 'reason' | 'recordedBy'>,
): Promise<Omit<GivenBack, 'items'>> {
  const cents = settlement.refundedCents - order.refundedCents;
  const points = settlement.pointsReturned - order.pointsReturned;

  if (cents > 0) {
    const payment = found((await tx.payments.of(order.id)).find(({ paysOrder }) => paysOrder));
    await openRefund(tx, payment, { ...cause, amountCents: cents });
  }
  await recordOrderPoints(tx, order, 'reversal', points);
  if (order.status === 'delivered') {
    await recordOrderPoints(tx, order, 'reversal', settlement.pointsEarned - order.pointsEarned);
  }
  await tx.orders.update(order.id, settlement);
  return { cents, points };
}
