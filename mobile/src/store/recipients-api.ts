import type { NewRecipient, Recipient, RecipientChanges } from '@jabita/core/api/recipients';
import { api } from './api';

export const recipientsApi = api.injectEndpoints({
  endpoints: (build) => ({
    recipients: build.query<Recipient[], void>({
      query: () => ({ url: '/recipients' }),
      providesTags: ['Recipients'],
    }),
    addRecipient: build.mutation<Recipient, NewRecipient>({
      query: (data) => ({ method: 'POST', url: '/recipients', data }),
      invalidatesTags: ['Recipients'],
    }),
    changeRecipient: build.mutation<Recipient, RecipientChanges & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/recipients/${id}`, data }),
      invalidatesTags: ['Recipients'],
    }),
    removeRecipient: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', url: `/recipients/${id}` }),
      invalidatesTags: ['Recipients'],
    }),
  }),
});

export const {
  useRecipientsQuery,
  useAddRecipientMutation,
  useChangeRecipientMutation,
  useRemoveRecipientMutation,
} = recipientsApi;
