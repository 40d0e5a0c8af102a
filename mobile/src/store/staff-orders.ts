import type { Order } from '@jabita/core/api/orders';
import type { StaffOrder } from '@jabita/core/api/staff-orders';
import type { Pages } from '../types/query';
import { itemsOf } from './pages';
import { staffOrdersApi } from './staff-orders-api';
import type { State, Thunk } from './store';

const { endpoints, util } = staffOrdersApi;

/** The order as it was last opened or listed, with when that was read. */
export function selectKnownOrder(state: State, id: string): { order?: Order; readAt?: number } {
  const opened = endpoints.staffOrder.select(id)(state);
  if (opened.data) return { order: opened.data, readAt: opened.fulfilledTimeStamp };

  const listings = [
    ...util.selectCachedArgsForQuery(state, 'queue').map(endpoints.queue.select),
    ...util.selectCachedArgsForQuery(state, 'orderSearch').map(endpoints.orderSearch.select),
  ];
  for (const selectListing of listings) {
    const { data, fulfilledTimeStamp } = selectListing(state);
    const order = itemsOf(data).find((listed) => listed.id === id);
    if (order) return { order, readAt: fulfilledTimeStamp };
  }
  return {};
}

/** Shows the server's answer at once, so that no button offers a step that was just taken. */
export function showChangedOrder(order: StaffOrder): Thunk {
  const replace = (listing: Pages<Order>): void => {
    for (const listed of itemsOf(listing)) if (listed.id === order.id) Object.assign(listed, order);
  };
  return (dispatch, getState) => {
    dispatch(util.updateQueryData('staffOrder', order.id, () => order));
    for (const view of util.selectCachedArgsForQuery(getState(), 'queue')) {
      dispatch(util.updateQueryData('queue', view, replace));
    }
    for (const search of util.selectCachedArgsForQuery(getState(), 'orderSearch')) {
      dispatch(util.updateQueryData('orderSearch', search, replace));
    }
  };
}
