import { randomUUID } from 'node:crypto';
import { ApiError } from '../http/api-error';
import type { OrderRow } from '../store/orders';
import type { PaymentRow } from '../store/payments';
import type { Transaction } from '../store/store';

/** For the order's total, unless `facts` says otherwise. */
export async function recordPayment(
  tx: Transaction,
  order: OrderRow,
  facts: Pick<PaymentRow, 'state'> & Partial<PaymentRow>,
): Promise<PaymentRow> {
  const now = tx.now();
  const payment: PaymentRow = {
    id: randomUUID(),
    orderId: order.id,
    gatewayRef: null,
    amountCents: order.totalCents,
    currency: order.currency,
    paysOrder: false,
    refundedCents: 0,
    idempotencyKey: null,
    raw: null,
    createdAt: now,
    updatedAt: now,
    ...facts,
  };
  if (!(await tx.payments.tryInsert(payment))) throw new ApiError('idempotency_mismatch');
  return payment;
}
