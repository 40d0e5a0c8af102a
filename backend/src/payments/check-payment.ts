import { HOUR, MINUTE } from '@jabita/core/time';
import { required } from '../gateway/required-gateway';
import { found } from '../http/api-error';
import type { Parts } from '../parts';
import type { OrderRow } from '../store/orders';
import type { PaymentRow } from '../store/payments';
import type { Transaction } from '../store/store';
import { applyReport, isOpenAttempt } from './apply-report';

// A payment made in the page's last second can take a while to show at the gateway.
const GRACE_MS = 5 * MINUTE;

function lastCheckAt(order: OrderRow): number {
  return order.payBy.getTime() + GRACE_MS;
}

/** Each wait is as long as the attempt is old, from a minute up to an hour. */
export function queueNextCheck(tx: Transaction, attempt: PaymentRow, order: OrderRow): void {
  const now = tx.now().getTime();
  const waitMs = Math.min(Math.max(now - attempt.createdAt.getTime(), MINUTE), HOUR);
  tx.queue(
    { name: 'check_payment', id: attempt.id },
    new Date(Math.min(now + waitMs, lastCheckAt(order))),
  );
}

/** Rejects when the gateway does not answer. */
export async function askGateway(parts: Parts, attempt: PaymentRow): Promise<void> {
  const report = await required(parts.gateway).check(found(attempt.gatewayRef));
  if (report) await applyReport(parts, report);
}

/** A job. A webhook can be lost, so each open attempt is followed, whatever its order does. */
export async function checkPayment(parts: Parts, paymentId: string): Promise<void> {
  const { store, clock } = parts;
  const attempt = found(await store.payments.get(paymentId));
  if (!isOpenAttempt(attempt)) return;

  const askedAt = clock.now().getTime();
  await askGateway(parts, attempt);
  await store.transaction(async (tx) => {
    const order = found(await tx.orders.get(attempt.orderId));
    if (askedAt < lastCheckAt(order)) queueNextCheck(tx, attempt, order);
  });
}
