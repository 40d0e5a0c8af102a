import type { StatusChange } from '@jabita/core/api/staff-orders';
import { ApiError, ownedBy } from '../http/api-error';
import type { Parts } from '../parts';
import { lockOrder } from '../store/locks';
import type { OrderRow } from '../store/orders';
import { moveOrder } from './move-order';

export function changeStatusAsStaff(
  { store }: Parts,
  staffId: string,
  orderId: string,
  { from, ...change }: StatusChange,
): Promise<OrderRow> {
  return store.transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    if (order.status !== from) throw new ApiError('stale_status', { status: order.status });
    return moveOrder(tx, order, { ...change, by: 'staff', actorId: staffId });
  });
}

export function cancelAsSender(
  { store }: Parts,
  profileId: string,
  orderId: string,
): Promise<OrderRow> {
  return store.transaction(async (tx) => {
    const order = ownedBy(profileId, await lockOrder(tx, orderId));
    if (order.status === 'cancelled') return order;
    return moveOrder(tx, order, { to: 'cancelled', by: 'sender', actorId: profileId });
  });
}
