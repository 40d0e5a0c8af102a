import type { Checkout } from '@jabita/core/api/orders';
import { LIMITS } from '@jabita/core/limits';
import { sha256 } from '../auth/secrets';
import { withProducts } from '../catalog/with-products';
import { ApiError, found, ownedBy } from '../http/api-error';
import { recordEvent } from '../orders/record-event';
import type { Parts } from '../parts';
import { recordOrderPoints } from '../rewards/points';
import { lockProfile } from '../store/locks';
import type { OrderRow } from '../store/orders';
import type { Transaction } from '../store/store';
import { checkPurchase } from './check-purchase';
import { draftOrder, type OrderMakings } from './draft-order';

/** Turns the cart into an order. The sender's lock makes their checkouts take turns. */
export function placeOrder(
  { store, settings }: Parts,
  profileId: string,
  idempotencyKey: string,
  checkout: Checkout,
): Promise<OrderRow> {
  const requestHash = sha256(JSON.stringify(checkout));

  return store.transaction(async (tx) => {
    const sender = await lockProfile(tx, profileId);

    const earlier = await tx.orders.byIdempotencyKey(profileId, idempotencyKey);
    if (earlier?.requestHash === requestHash) return earlier;
    if (earlier) throw new ApiError('idempotency_mismatch');

    const recipient = ownedBy(profileId, await tx.recipients.get(checkout.recipientId));
    if (recipient.deletedAt) throw new ApiError('not_found');
    const province = found(await tx.provinces.get(recipient.provinceId));
    const lines = await withProducts(tx, settings, await tx.cart.take(profileId));
    const totals = checkPurchase(settings, { sender, province, lines }, checkout);
    if ((await tx.orders.countUnpaid(profileId)) >= LIMITS.unpaidOrders) {
      throw new ApiError('too_many_unpaid', { limit: LIMITS.unpaidOrders });
    }

    const makings = { checkout, idempotencyKey, requestHash, sender, recipient, lines, totals };
    const order = await insertWithFreeNumber(tx, makings);
    await recordOrderPoints(tx, order, 'redeem', -order.pointsRedeemed);
    await recordEvent(tx, order, {
      kind: 'placed',
      by: 'sender',
      actorId: profileId,
      at: order.createdAt,
    });
    tx.queue({ name: 'expire_order', id: order.id }, order.payBy);
    return order;
  });
}

async function insertWithFreeNumber(tx: Transaction, makings: OrderMakings): Promise<OrderRow> {
  const order = draftOrder(makings, tx.now());
  return (await tx.orders.tryInsert(order)) ? order : insertWithFreeNumber(tx, makings);
}
