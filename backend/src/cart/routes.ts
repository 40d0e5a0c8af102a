import { cartEdit, cartLine, savedCartLine } from '@jabita/core/api/cart';
import { byId, byProductId } from '@jabita/core/api/fields';
import { reorderReport } from '@jabita/core/api/orders';
import * as z from 'zod/mini';
import { withProducts } from '../catalog/with-products';
import type { Api } from '../http/api';
import type { Parts } from '../parts';
import { reorder } from './reorder';
import { setLine } from './set-line';

export function cartRoutes(app: Api, parts: Parts): void {
  const { store, settings } = parts;

  app.get('/cart', { schema: { response: { 200: z.array(cartLine) } } }, async ({ profile }) =>
    withProducts(store, settings, await store.cart.of(profile.id)),
  );

  app.put(
    '/cart/:productId',
    { schema: { params: byProductId, body: cartEdit, response: { 200: savedCartLine } } },
    async ({ profile, params, body }) => {
      const line = { productId: params.productId, qty: body.qty };
      await setLine(parts, { ...line, profileId: profile.id });
      return line;
    },
  );

  app.delete(
    '/cart/:productId',
    { schema: { params: byProductId } },
    async ({ profile, params }, reply) => {
      await store.cart.remove(profile.id, params.productId);
      return reply.code(204).send();
    },
  );

  app.post(
    '/orders/:id/reorder',
    { schema: { params: byId, response: { 200: reorderReport } } },
    ({ profile, params }) => reorder(parts, profile.id, params.id),
  );
}
