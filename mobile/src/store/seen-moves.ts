import type { Order } from '@jabita/core/api/orders';
import { findMove } from '@jabita/core/order-moves';
import type { OrderStatus } from '@jabita/core/order-status';
import { readOrderEvents } from './orders-api';
import type { Thunk } from './store';

export interface SeenMove {
  order: Order;
  previousStatus: OrderStatus;
}

/** What moved between two readings of the list. An order that is new to it has not moved. */
export function movesBetween(before: Order[], after: Order[]): SeenMove[] {
  const statusBefore = new Map(before.map(({ id, status }) => [id, status]));
  return after.flatMap((order) => {
    const previousStatus = statusBefore.get(order.id) ?? order.status;
    return previousStatus === order.status ? [] : [{ order, previousStatus }];
  });
}

/** False for a move that the sender made, on this phone or another. */
export function isNewsToSender({ order, previousStatus }: SeenMove): Thunk<Promise<boolean>> {
  return async (dispatch) => {
    if (!findMove(previousStatus, order.status, 'sender')) return true;
    const events = await dispatch(readOrderEvents(order.id));
    const move = events?.findLast(
      ({ kind, status }) => kind === 'moved' && status === order.status,
    );
    return move !== undefined && move.by !== 'sender';
  };
}
