import { findMove } from '@jabita/core/order-moves';
import { paysInFull } from '@jabita/core/pricing';
import type { PaymentReport } from '../gateway/payment-gateway';
import { found } from '../http/api-error';
import { moveOrder } from '../orders/move-order';
import type { Parts } from '../parts';
import { lockOrder } from '../store/locks';
import type { OrderRow } from '../store/orders';
import type { PaymentRow } from '../store/payments';
import type { Transaction } from '../store/store';
import { refundStrayMoney } from './stray-money';

/** A failed attempt is still open: the sender can pay on the same page with another card. */
export function isOpenAttempt({ state }: PaymentRow): boolean {
  return state === 'pending' || state === 'failed';
}

/** Acts on what the gateway says of an attempt, by webhook or when asked. Safe to repeat. */
export async function applyReport({ store }: Parts, report: PaymentReport): Promise<void> {
  const { id, orderId } = found(await store.payments.byGatewayRef(report.gatewayRef));
  if (report.state === 'pending') return;

  await store.transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    const attempts = await tx.payments.of(orderId);
    const attempt = found(attempts.find((candidate) => candidate.id === id));
    if (!isOpenAttempt(attempt) || attempt.state === report.state) return;
    if (report.state === 'succeeded') return takeMoney(tx, order, attempt, report);

    await tx.payments.update(id, outcomeOf(tx, order, report));
    if (attempt === attempts.at(-1) && findMove(order.status, 'payment_failed', 'gateway')) {
      await moveOrder(tx, order, { to: 'payment_failed', by: 'gateway' });
    }
  });
}

async function takeMoney(
  tx: Transaction,
  order: OrderRow,
  attempt: PaymentRow,
  report: PaymentReport,
): Promise<void> {
  const { amountCents, currency } = report;
  const paysOrder =
    findMove(order.status, 'paid', 'gateway') !== undefined && paysInFull(report, order);

  const received = { ...outcomeOf(tx, order, report), amountCents, currency, paysOrder };
  await tx.payments.update(attempt.id, received);
  if (paysOrder) await moveOrder(tx, order, { to: 'paid', by: 'gateway' });
  else if (amountCents > 0) await refundStrayMoney(tx, order, { ...attempt, ...received }, null);
}

function outcomeOf(
  tx: Transaction,
  order: OrderRow,
  { state, raw }: PaymentReport,
): Partial<PaymentRow> {
  // A gateway's body can name the payer, so none is kept for a deleted account.
  return { state, raw: order.profileId ? raw : null, updatedAt: tx.now() };
}
