import { byId } from '@jabita/core/api/fields';
import { order, orderDetail, orderEvent } from '@jabita/core/api/orders';
import { pageOf, pageQuery } from '@jabita/core/api/paging';
import * as z from 'zod/mini';
import type { Api } from '../http/api';
import { ownedBy } from '../http/api-error';
import { mapPage, newestFirst } from '../http/paging';
import type { Parts } from '../parts';
import { cancelAsSender } from './change-status';
import { readPhoto } from './notes';
import { presentEvent, presentOrder, presentOrderDetail } from './present-order';

export function orderRoutes(app: Api, parts: Parts): void {
  const { store, settings } = parts;

  app.get(
    '/orders',
    { schema: { querystring: pageQuery, response: { 200: pageOf(order) } } },
    async ({ profile, query }) => {
      const page = await newestFirst(query, (slice) => store.orders.history(profile.id, slice));
      return mapPage(page, (row) => presentOrder(settings, row));
    },
  );

  app.get(
    '/orders/:id',
    { schema: { params: byId, response: { 200: orderDetail } } },
    async ({ profile, params }) =>
      presentOrderDetail(parts, ownedBy(profile.id, await store.orders.get(params.id))),
  );

  app.get(
    '/orders/:id/events',
    { schema: { params: byId, response: { 200: z.array(orderEvent) } } },
    async ({ profile, params }) => {
      const { id } = ownedBy(profile.id, await store.orders.get(params.id));
      return (await store.events.of(id)).map((event) => presentEvent(settings, event));
    },
  );

  app.post(
    '/orders/:id/cancel',
    { schema: { params: byId, response: { 200: orderDetail } } },
    async ({ profile, params }) =>
      presentOrderDetail(parts, await cancelAsSender(parts, profile.id, params.id)),
  );

  app.get('/photos/:id', { schema: { params: byId } }, async ({ profile, params }, reply) => {
    const jpeg = await readPhoto(parts, profile, params.id);
    return reply.type('image/jpeg').send(jpeg);
  });
}
