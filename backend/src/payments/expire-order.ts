import { isUnpaid } from '@jabita/core/order-status';
import { found } from '../http/api-error';
import { moveOrder } from '../orders/move-order';
import type { Parts } from '../parts';
import { lockOrder } from '../store/locks';
import { isOpenAttempt } from './apply-report';
import { askGateway } from './check-payment';

/** A job, due at the order's `payBy`. While the gateway does not answer, it fails and waits. */
export async function expireOrder(parts: Parts, orderId: string): Promise<void> {
  const { store } = parts;
  if (!isUnpaid(found(await store.orders.get(orderId)).status)) return;

  const openAttempts = (await store.payments.of(orderId)).filter(isOpenAttempt);
  await Promise.all(openAttempts.map((attempt) => askGateway(parts, attempt)));

  await store.transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    if (isUnpaid(order.status)) await moveOrder(tx, order, { to: 'cancelled', by: 'expiry' });
  });
}
