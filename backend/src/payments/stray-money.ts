import type { StrayTransfer } from '@jabita/core/api/staff-orders';
import { ApiError, found } from '../http/api-error';
import { publishOrder } from '../live/publish-order';
import { recordPayment } from '../orders/record-payment';
import type { Parts } from '../parts';
import { openRefund } from '../refunds/open-refund';
import { lockOrder } from '../store/locks';
import type { OrderRow } from '../store/orders';
import type { PaymentRow, RefundRow } from '../store/payments';
import type { Transaction } from '../store/store';

/** Money that cannot pay its order goes back whole. The order stays as it is. */
export async function refundStrayMoney(
  tx: Transaction,
  order: OrderRow,
  payment: PaymentRow,
  recordedBy: string | null,
): Promise<RefundRow> {
  const refund = await openRefund(tx, payment, {
    amountCents: payment.amountCents,
    reason: 'stray',
    recordedBy,
  });
  tx.queue({ name: 'announce_refund', id: refund.id });
  publishOrder(tx, order);
  return refund;
}

export function recordStrayTransfer(
  { store }: Parts,
  staffId: string,
  orderId: string,
  transfer: StrayTransfer & { idempotencyKey: string },
): Promise<RefundRow> {
  return store.transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    const payments = await tx.payments.of(orderId);
    const earlier = payments.find(
      ({ idempotencyKey }) => idempotencyKey === transfer.idempotencyKey,
    );
    if (!earlier) {
      const payment = await recordPayment(tx, order, { ...transfer, state: 'succeeded' });
      return refundStrayMoney(tx, order, payment, staffId);
    }

    if (
      earlier.paysOrder ||
      earlier.amountCents !== transfer.amountCents ||
      earlier.currency !== transfer.currency
    ) {
      throw new ApiError('idempotency_mismatch');
    }
    return found((await tx.refunds.of(orderId)).find(({ paymentId }) => paymentId === earlier.id));
  });
}
