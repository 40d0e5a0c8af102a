import { isUnderWay, isUnpaid } from '@jabita/core/order-status';
import { fold } from '@jabita/core/text';
import { lockAddress } from '../auth/addresses';
import { ApiError } from '../http/api-error';
import { moveOrder } from '../orders/move-order';
import type { Parts } from '../parts';
import type { ProfileRow } from '../store/accounts';
import { lockProfile } from '../store/locks';
import type { OrderPersonals, OrderRow } from '../store/orders';
import type { Transaction } from '../store/store';

/** Forgets the person. Their orders keep their lines, amounts, province and times. */
export function deleteAccount(
  { store, settings }: Parts,
  { id, authSubject }: ProfileRow,
): Promise<void> {
  return store.transaction(async (tx) => {
    const signIn = await lockAddress(tx, settings, authSubject);
    await lockProfile(tx, id);
    const orders = await tx.orders.lockAllOf(id);
    for (const order of orders) await refuseIfUnsettled(tx, order);

    for (const order of orders) {
      if (isUnpaid(order.status)) await moveOrder(tx, order, { to: 'cancelled', by: 'sender' });
      await anonymize(tx, order);
    }
    await tx.supportRequests.deleteFrom(authSubject);
    await tx.grants.deleteFor(authSubject);
    await tx.signIns.delete(signIn.id);
    await tx.profiles.delete(id);
    tx.publish({ type: 'access', profileId: id });
  });
}

async function refuseIfUnsettled(tx: Transaction, { id, number, status }: OrderRow): Promise<void> {
  const details = { orderId: id, orderNumber: number };
  if (status === 'awaiting_transfer') throw new ApiError('transfer_awaited', details);
  if (isUnderWay(status)) throw new ApiError('order_under_way', details);
  const refunds = await tx.refunds.of(id);
  if (refunds.some(({ state }) => state === 'owed')) throw new ApiError('refund_owed', details);
}

async function anonymize(tx: Transaction, order: OrderRow): Promise<void> {
  const nothingPersonal: OrderPersonals = {
    profileId: null,
    recipientId: null,
    addressSnapshot: null,
    courierNote: null,
    trackingToken: null,
    idempotencyKey: null,
    requestHash: null,
    searchText: fold(order.number),
  };
  await tx.orders.update(order.id, nothingPersonal);
  await tx.supportRequests.deleteAbout(order.number);

  for (const event of await tx.events.of(order.id)) {
    const actorId = event.actorId === order.profileId ? null : event.actorId;
    await tx.events.update(event.id, { actorId, note: null, photoId: null });
    if (event.photoId) await tx.photos.delete(event.photoId);
  }
  for (const payment of await tx.payments.of(order.id)) {
    await tx.payments.update(payment.id, { raw: null });
  }
}
