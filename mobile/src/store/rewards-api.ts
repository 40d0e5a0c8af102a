import type { Page } from '@jabita/core/api/paging';
import type { InvitedFriend, PointsEntry } from '@jabita/core/api/rewards';
import { api, BY_CURSOR } from './api';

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
