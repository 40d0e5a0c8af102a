import type { Page } from '@jabita/core/api/paging';
import type { InvitedFriend, PointsEntry } from '@jabita/core/api/rewards';
import { api } from './api';
import { BY_CURSOR } from './pages';

export const { useLedgerInfiniteQuery, useFriendsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    ledger: build.infiniteQuery<Page<PointsEntry>, void, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam: cursor }) => ({ url: '/me/points', params: { cursor } }),
      providesTags: ['Orders'],
    }),
    friends: build.infiniteQuery<Page<InvitedFriend>, void, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam: cursor }) => ({ url: '/me/referrals', params: { cursor } }),
      providesTags: ['Orders'],
    }),
  }),
});
