import { isUnderWay, isUnpaid } from '@jabita/core/order-status';
import { fold } from '@jabita/core/text';
import { lockAddress } from '../auth/addresses';
import { ApiError } from '../http/api-error';
import { moveOrder } from '../orders/move-order';
import type { Parts } from '../parts';
import type { ProfileRow } from '../store/accounts';
import { lockProfile } from '../store/locks';
import type { OrderPersonals, OrderRow } from '../store/orders';
import type { RefundRow } from '../store/payments';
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
    const refunds = await tx.refunds.ofOrders(orders.map((order) => order.id));
    for (const order of orders) refuseIfUnsettled(order, refunds);

    for (const order of orders) {
      if (isUnpaid(order.status)) await moveOrder(tx, order, { to: 'cancelled', by: 'sender' });
    }
    await anonymize(tx, orders, id);
    await tx.supportRequests.deleteFrom(authSubject);
    await tx.grants.deleteFor(authSubject);
    await tx.signIns.delete(signIn.id);
    await tx.profiles.delete(id);
    tx.publish({ type: 'access', profileId: id });
  });
}

function refuseIfUnsettled({ id, number, status }: OrderRow, refunds: RefundRow[]): void {
  const details = { orderId: id, orderNumber: number };
  if (status === 'awaiting_transfer') throw new ApiError('transfer_awaited', details);
  if (isUnderWay(status)) throw new ApiError('order_under_way', details);
  if (refunds.some(({ orderId, state }) => orderId === id && state === 'owed')) {
    throw new ApiError('refund_owed', details);
  }
}

async function anonymize(tx: Transaction, orders: OrderRow[], senderId: string): Promise<void> {
  for (const order of orders) await tx.orders.update(order.id, nothingPersonal(order));
  const ids = orders.map((order) => order.id);
  await tx.events.anonymize(ids, senderId);
  await tx.photos.deleteOf(ids);
  await tx.payments.forgetRawOf(ids);
  await tx.supportRequests.deleteAbout(orders.map((order) => order.number));
}

function nothingPersonal({ number }: OrderRow): OrderPersonals {
  return {
    profileId: null,
    recipientId: null,
    addressSnapshot: null,
    courierNote: null,
    trackingToken: null,
    idempotencyKey: null,
    requestHash: null,
    searchText: fold(number),
  };
}
