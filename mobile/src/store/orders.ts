import type { Order } from '@jabita/core/api/orders';
import { createSelector } from '@reduxjs/toolkit';
import { ordersApi } from './orders-api';
import { itemsOf } from './pages';
import type { State } from './store';

const selectListEntry = ordersApi.endpoints.orders.select();

/** As many pages as have been read, newest first. */
export const selectOrders = createSelector(
  [(state: State) => selectListEntry(state).data],
  (list): Order[] => itemsOf(list),
);

export function selectListedOrder(state: State, orderId: string): Order | undefined {
  return selectOrders(state).find(({ id }) => id === orderId);
}

export function selectOrdersReadAt(state: State): number {
  return selectListEntry(state).fulfilledTimeStamp ?? 0;
}
