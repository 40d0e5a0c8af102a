import { byId } from '@jabita/core/api/fields';
import { order, orderEvent } from '@jabita/core/api/orders';
import { pageOf } from '@jabita/core/api/paging';
import {
  countsQuery,
  missingItems,
  queueCounts,
  queueQuery,
  staffOrder,
  statusChange,
} from '@jabita/core/api/staff-orders';
import { LIMITS } from '@jabita/core/limits';
import type { Api } from '../http/api';
import { found } from '../http/api-error';
import { mapPage } from '../http/paging';
import { enableUploads, readUpload } from '../http/uploads';
import type { Parts } from '../parts';
import { changeStatusAsStaff } from './change-status';
import { markMissing } from './mark-missing';
import { addNote } from './notes';
import { presentEvent, presentOrder, presentOrderToStaff } from './present-order';
import { countQueue, readQueue } from './queue';

export async function staffOrderRoutes(app: Api, parts: Parts): Promise<void> {
  const { store, settings } = parts;
  await enableUploads(app);

  app.get(
    '/staff/orders',
    { schema: { querystring: queueQuery, response: { 200: pageOf(order) } } },
    async ({ query }) =>
      mapPage(await readQueue(parts, query), (row) => presentOrder(settings, row)),
  );

  app.get(
    '/staff/orders/counts',
    { schema: { querystring: countsQuery, response: { 200: queueCounts } } },
    ({ query }) => countQueue(parts, query.province || undefined),
  );

  app.get(
    '/staff/orders/:id',
    { schema: { params: byId, response: { 200: staffOrder } } },
    async ({ params }) => presentOrderToStaff(parts, found(await store.orders.get(params.id))),
  );

  app.post(
    '/staff/orders/:id/status',
    { schema: { params: byId, body: statusChange, response: { 200: staffOrder } } },
    async ({ profile, params, body }) =>
      presentOrderToStaff(parts, await changeStatusAsStaff(parts, profile.id, params.id, body)),
  );

  app.put(
    '/staff/orders/:id/missing',
    { schema: { params: byId, body: missingItems, response: { 200: staffOrder } } },
    async ({ profile, params, body }) =>
      presentOrderToStaff(parts, await markMissing(parts, profile.id, params.id, body)),
  );

  app.post(
    '/staff/orders/:id/notes',
    { schema: { params: byId, consumes: ['multipart/form-data'], response: { 201: orderEvent } } },
    async (request, reply) => {
      const upload = await readUpload(request, LIMITS.photoBytes);
      const event = await addNote(parts, request.profile.id, request.params.id, upload);
      return reply.code(201).send(presentEvent(settings, event));
    },
  );
}
