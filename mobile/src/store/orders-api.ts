import type { Order, OrderDetail, OrderEvent, ReorderReport } from '@jabita/core/api/orders';
import type { Page } from '@jabita/core/api/paging';
import { dataUrlOf } from '../services/data-url';
import { AFRESH, api } from './api';
import { BY_CURSOR } from './pages';
import type { Thunk } from './store';

export const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    orders: build.infiniteQuery<Page<Order>, void, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam: cursor }) => ({ url: '/orders', params: { cursor } }),
      providesTags: ['Orders'],
    }),
    order: build.query<OrderDetail, string>({
      query: (id) => ({ url: `/orders/${id}` }),
      providesTags: ['Orders'],
    }),
    orderEvents: build.query<OrderEvent[], string>({
      query: (id) => ({ url: `/orders/${id}/events` }),
      providesTags: ['Orders'],
    }),
    reorder: build.mutation<ReorderReport, string>({
      query: (id) => ({ method: 'POST', url: `/orders/${id}/reorder` }),
    }),
    // Kept in this account's store and not in the picture cache, so that sign-out forgets it.
    photo: build.query<string, string>({
      query: (url) => ({ url, responseType: 'blob' }),
      transformResponse: dataUrlOf,
      keepUnusedDataFor: 300,
    }),
  }),
});

export const { useOrdersInfiniteQuery, useOrderQuery, useOrderEventsQuery, usePhotoQuery } =
  ordersApi;

export function readOrderEvents(orderId: string): Thunk<Promise<OrderEvent[] | undefined>> {
  return async (dispatch) =>
    (await dispatch(ordersApi.endpoints.orderEvents.initiate(orderId, AFRESH))).data;
}
