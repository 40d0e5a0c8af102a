import type { Order, OrderEvent } from '@jabita/core/api/orders';
import type { Page } from '@jabita/core/api/paging';
import type {
  MissingItems,
  QueueCounts,
  QueueFilter,
  StaffOrder,
  StatusChange,
  StrayTransfer,
} from '@jabita/core/api/staff-orders';
import type { ProvinceId } from '@jabita/core/provinces';
import type { Request } from '../services/http';
import { upload } from '../services/upload';
import type { PickedFile } from '../types/picked-file';
import { api, BY_CURSOR, type StoreServices } from './api';

const PAGE_SIZE = 50;

export interface QueueView {
  /** Left out, it is every order, open or closed. */
  status?: QueueFilter;
  province?: ProvinceId;
}

type OfOrder<Body> = Body & { id: string };

function queuePage({ queryArg, pageParam }: { queryArg: QueueView; pageParam: string }): Request {
  return { url: '/staff/orders', params: { ...queryArg, cursor: pageParam, limit: PAGE_SIZE } };
}

export const staffOrdersApi = api.injectEndpoints({
  endpoints: (build) => ({
    queue: build.infiniteQuery<Page<Order>, QueueView, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: queuePage,
      providesTags: ['Orders'],
    }),
    // Apart from the queue, so that each search is forgotten as soon as it is left.
    orderSearch: build.infiniteQuery<Page<Order>, QueueView & { q: string }, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: queuePage,
      providesTags: ['Orders'],
      keepUnusedDataFor: 0,
    }),
    queueCounts: build.query<QueueCounts, Pick<QueueView, 'province'>>({
      query: (params) => ({ url: '/staff/orders/counts', params }),
      providesTags: ['Orders'],
    }),
    staffOrder: build.query<StaffOrder, string>({
      query: (id) => ({ url: `/staff/orders/${id}` }),
      providesTags: ['Orders'],
    }),
    changeStatus: build.mutation<StaffOrder, OfOrder<StatusChange>>({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/staff/orders/${id}/status`, data }),
      invalidatesTags: ['Orders'],
    }),
    markMissing: build.mutation<StaffOrder, OfOrder<MissingItems>>({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/staff/orders/${id}/missing`, data }),
      invalidatesTags: ['Orders'],
    }),
    addNote: build.mutation<OrderEvent, OfOrder<{ note: string; photo?: PickedFile }>>({
      queryFn: ({ id, note, photo }, { extra }) =>
        upload((extra as StoreServices).http, {
          url: `/staff/orders/${id}/notes`,
          fields: { note },
          file: photo,
        }),
      invalidatesTags: ['Orders'],
    }),
    recordStrayTransfer: build.mutation<unknown, OfOrder<StrayTransfer & { key: string }>>({
      query: ({ id, key, ...data }) => ({
        method: 'POST',
        url: `/staff/orders/${id}/stray-transfers`,
        headers: { 'Idempotency-Key': key },
        data,
      }),
      invalidatesTags: ['Orders'],
    }),
  }),
});

export const {
  useQueueInfiniteQuery,
  useOrderSearchInfiniteQuery,
  useQueueCountsQuery,
  useStaffOrderQuery,
  useChangeStatusMutation,
  useMarkMissingMutation,
  useAddNoteMutation,
  useRecordStrayTransferMutation,
} = staffOrdersApi;
