import { byId } from '@jabita/core/api/fields';
import { newRecipient, recipient, recipientChanges } from '@jabita/core/api/recipients';
import * as z from 'zod/mini';
import type { Api } from '../http/api';
import type { Parts } from '../parts';
import { AddressBook } from './address-book';

export function recipientRoutes(app: Api, { store }: Parts): void {
  const editBook = <Result>(
    profileId: string,
    edit: (book: AddressBook) => Promise<Result>,
  ): Promise<Result> =>
    store.transaction(async (tx) => edit(await AddressBook.lock(tx, profileId)));

  app.get('/recipients', { schema: { response: { 200: z.array(recipient) } } }, ({ profile }) =>
    store.recipients.of(profile.id),
  );

  app.post(
    '/recipients',
    { schema: { body: newRecipient, response: { 201: recipient } } },
    async ({ profile, body }, reply) => {
      const added = await editBook(profile.id, (book) => book.add(body));
      return reply.code(201).send(added);
    },
  );

  app.patch(
    '/recipients/:id',
    { schema: { params: byId, body: recipientChanges, response: { 200: recipient } } },
    ({ profile, params, body }) => editBook(profile.id, (book) => book.change(params.id, body)),
  );

  app.delete(
    '/recipients/:id',
    { schema: { params: byId } },
    async ({ profile, params }, reply) => {
      await editBook(profile.id, (book) => book.remove(params.id));
      return reply.code(204).send();
    },
  );
}
