import { DAY } from '@jabita/core/time';
import type { Parts } from '../parts';
import type { OrderSummary } from '../store/orders';
import { LINE_KEY_PREFIX, type PaymentRow } from '../store/payments';
import { inTurns } from '../tables/rows';
import { readingsOf } from './bank-dates';
import type { IdentifiedDeposit } from './identify-deposits';

// Money seen on the Friday of a long weekend is booked on Tuesday.
const BOOKING_DELAY_MS = 4 * DAY;

/** True only when every day that the date can mean, within the order's life, is too late. */
function cameAfter(date: string, payment: PaymentRow, order: OrderSummary, now: Date): boolean {
  const earliest = readingsOf(date).find(
    (day) =>
      day >= order.createdAt.getTime() - BOOKING_DELAY_MS &&
      day <= now.getTime() + BOOKING_DELAY_MS,
  );
  return earliest !== undefined && earliest > payment.createdAt.getTime() + BOOKING_DELAY_MS;
}

async function enteredByHand(
  { store }: Parts,
  orderIds: string[],
): Promise<Map<string, PaymentRow[]>> {
  const byOrder = new Map<string, PaymentRow[]>();
  for (const payment of await store.payments.ofOrders(orderIds)) {
    if (payment.gatewayRef || payment.idempotencyKey?.startsWith(LINE_KEY_PREFIX)) continue;
    byOrder.set(payment.orderId, [...(byOrder.get(payment.orderId) ?? []), payment]);
  }
  return byOrder;
}

/**
 * The payments that already stand for deposits, by deposit key. One recorded from a statement
 * carries its key. One entered by hand stands for the first line that it could have been.
 */
export async function recordedTransfers(
  parts: Parts,
  deposits: IdentifiedDeposit[],
): Promise<Map<string | null, PaymentRow>> {
  const keyed = await parts.store.payments.byLineKeys(deposits.map(({ key }) => key));
  const recorded = new Map(keyed.map((payment) => [payment.idempotencyKey, payment]));
  const unclaimed = await enteredByHand(
    parts,
    deposits.flatMap(({ order }) => order?.id ?? []),
  );

  for await (const { key, order, date, amountCents, currency } of inTurns(deposits)) {
    if (!order || recorded.has(key)) continue;
    const payments = unclaimed.get(order.id) ?? [];
    const payment = payments.find(
      (row) =>
        row.amountCents === amountCents &&
        row.currency === currency &&
        !cameAfter(date, row, order, parts.clock.now()),
    );
    if (!payment) continue;
    recorded.set(key, payment);
    payments.splice(payments.indexOf(payment), 1);
  }
  return recorded;
}
