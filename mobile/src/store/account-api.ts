import type { Profile, Session, SessionRequest } from '@jabita/core/api/accounts';
import { api } from './api';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    // Orders move the balance of points.
    profile: build.query<Profile, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['Orders'],
    }),
    referral: build.query<unknown, string>({ query: (code) => ({ url: `/referrals/${code}` }) }),
    openSession: build.mutation<Session, SessionRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/session', data }),
    }),
    deleteAccount: build.mutation<unknown, void>({
      query: () => ({ method: 'DELETE', url: '/me' }),
    }),
  }),
});

export const {
  useProfileQuery,
  useReferralQuery,
  useOpenSessionMutation,
  useDeleteAccountMutation,
} = accountApi;
