import type { NewRecipient, Recipient } from '@jabita/core/api/recipients';
import type { Http } from '../services/http';
import type { Outcome } from '../types/failure';
import { api, withHttp } from './api';

interface Saving {
  values: NewRecipient;
  /** Left out for a new recipient. */
  id?: string;
  isRetry: boolean;
}

const IDENTITY = ['fullName', 'phone', 'provinceId', 'municipality', 'street'] as const;

async function save(http: Http, { values, id, isRetry }: Saving): Promise<Outcome<Recipient>> {
  // The try before may have added the recipient, and lost only its answer.
  const saved = isRetry && !id ? await http<Recipient[]>({ url: '/recipients' }) : undefined;
  if (saved?.error) return saved;
  const twin = saved?.data.find((other) => IDENTITY.every((name) => other[name] === values[name]));

  const knownId = id ?? twin?.id;
  // The default moves only by marking another, so an outdated form cannot unmark it.
  const data = { ...values, isDefault: values.isDefault || undefined };
  return http<Recipient>(
    knownId
      ? { method: 'PATCH', url: `/recipients/${knownId}`, data }
      : { method: 'POST', url: '/recipients', data },
  );
}

async function remove(http: Http, id: string): Promise<Outcome<null>> {
  const { error } = await http({ method: 'DELETE', url: `/recipients/${id}` });
  // Not found is as good as deleted: an earlier answer was lost, or another phone did it.
  return error && error.code !== 'not_found' ? { error } : { data: null };
}

export const recipientsApi = api.injectEndpoints({
  endpoints: (build) => ({
    recipients: build.query<Recipient[], void>({
      query: () => ({ url: '/recipients' }),
      providesTags: ['Recipients'],
    }),
    saveRecipient: build.mutation<Recipient, Saving>({
      queryFn: withHttp(save),
      invalidatesTags: ['Recipients'],
    }),
    removeRecipient: build.mutation<null, string>({
      queryFn: withHttp(remove),
      invalidatesTags: ['Recipients'],
    }),
  }),
});

export const { useRecipientsQuery, useSaveRecipientMutation, useRemoveRecipientMutation } =
  recipientsApi;
