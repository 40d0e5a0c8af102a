import type { Page } from '@jabita/core/api/paging';
import type { StaffRefund } from '@jabita/core/api/staff-orders';
import type { Statement } from '@jabita/core/api/statements';
import { LIMITS } from '@jabita/core/limits';
import type { Currency } from '@jabita/core/money';
import { upload } from '../services/upload';
import type { PickedFile } from '../types/picked-file';
import { api, withHttp } from './api';
import { BY_CURSOR } from './pages';

const staffPaymentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    owedRefunds: build.infiniteQuery<Page<StaffRefund>, void, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam: cursor }) => ({
        url: '/staff/refunds',
        params: { state: 'owed', cursor, limit: LIMITS.pageSize },
      }),
      providesTags: ['Orders'],
    }),
    markRefundSent: build.mutation<unknown, string>({
      query: (id) => ({ method: 'POST', url: `/staff/refunds/${id}/sent` }),
      invalidatesTags: ['Orders'],
    }),
    // Reading changes nothing. It has no tag, or each order that moves would upload the file again.
    statement: build.query<Statement, { file: PickedFile; currency: Currency }>({
      queryFn: withHttp((http, { file, ...params }) =>
        upload<Statement>(http, { url: '/staff/statements', params, file }),
      ),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useOwedRefundsInfiniteQuery, useMarkRefundSentMutation, useStatementQuery } =
  staffPaymentsApi;
