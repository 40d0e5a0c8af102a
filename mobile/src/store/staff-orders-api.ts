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
import { isRefusal, type Http, type Request } from '../services/http';
import { upload } from '../services/upload';
import type { Failure } from '../types/failure';
import type { PickedFile } from '../types/picked-file';
import { api, withHttp } from './api';
import { BY_CURSOR } from './pages';

const PAGE_SIZE = 50;

interface QueueView {
  /** Left out, it is every order, open or closed. */
  status?: QueueFilter;
  province?: ProvinceId;
}

type OfOrder<Body> = Body & { id: string };

function queuePage({ queryArg, pageParam }: { queryArg: QueueView; pageParam: string }): Request {
  return { url: '/staff/orders', params: { ...queryArg, cursor: pageParam, limit: PAGE_SIZE } };
}

function statusRequest({ id, ...data }: OfOrder<StatusChange>): Request {
  return { method: 'POST', url: `/staff/orders/${id}/status`, data };
}

/** Gives why each order that did not move did not, by its id. Stops once the API is silent. */
async function changeEach(
  http: Http,
  changes: OfOrder<StatusChange>[],
): Promise<Partial<Record<string, Failure>>> {
  const failures: Record<string, Failure> = {};
  let outage: Failure | undefined;
  for (const change of changes) {
    const failure = outage ?? (await http(statusRequest(change))).error;
    if (!failure) continue;
    failures[change.id] = failure;
    if (!isRefusal(failure)) outage = failure;
  }
  return failures;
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
      query: statusRequest,
      invalidatesTags: ['Orders'],
    }),
    // One mutation for them all, so that the queue is not read again after each.
    changeStatuses: build.mutation<Partial<Record<string, Failure>>, OfOrder<StatusChange>[]>({
      queryFn: withHttp(async (http, changes) => ({ data: await changeEach(http, changes) })),
      invalidatesTags: ['Orders'],
    }),
    markMissing: build.mutation<StaffOrder, OfOrder<MissingItems>>({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/staff/orders/${id}/missing`, data }),
      invalidatesTags: ['Orders'],
    }),
    addNote: build.mutation<OrderEvent, OfOrder<{ note: string; photo?: PickedFile }>>({
      queryFn: withHttp((http, { id, note, photo }) =>
        upload<OrderEvent>(http, {
          url: `/staff/orders/${id}/notes`,
          fields: { note },
          file: photo,
        }),
      ),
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
  useChangeStatusesMutation,
  useMarkMissingMutation,
  useAddNoteMutation,
  useRecordStrayTransferMutation,
} = staffOrdersApi;
