import { randomUUID } from 'node:crypto';
import type { PaymentRow, RefundRow } from '../store/payments';
import type { Transaction } from '../store/store';

/**
 * Writes the refund before any money moves. A job sends it through the gateway; the refund of a
 * transfer is owed until staff send it. The payment's order must be locked.
 */
export async function openRefund(
  tx: Transaction,
  payment: PaymentRow,
  claim: Pick<RefundRow, 'amountCents' | 'reason' | 'recordedBy'>,
): Promise<RefundRow> {
  const refund: RefundRow = {
    ...claim,
    id: randomUUID(),
    paymentId: payment.id,
    orderId: payment.orderId,
    currency: payment.currency,
    state: payment.gatewayRef ? 'pending' : 'owed',
    sentBy: null,
    createdAt: tx.now(),
    sentAt: null,
  };
  await tx.payments.update(payment.id, {
    refundedCents: payment.refundedCents + claim.amountCents,
  });
  await tx.refunds.insert(refund);
  if (refund.state === 'pending') tx.queue({ name: 'send_refund', id: refund.id });
  return refund;
}
