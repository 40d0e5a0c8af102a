import { favorite } from '@jabita/core/api/cart';
import { byProductId } from '@jabita/core/api/fields';
import * as z from 'zod/mini';
import { withProducts } from '../catalog/with-products';
import type { Api } from '../http/api';
import { found } from '../http/api-error';
import type { Parts } from '../parts';
import { lockProfile } from '../store/locks';

export function favoriteRoutes(app: Api, { store, settings }: Parts): void {
  app.get('/favorites', { schema: { response: { 200: z.array(favorite) } } }, async ({ profile }) =>
    withProducts(store, settings, await store.favorites.of(profile.id)),
  );

  app.put(
    '/favorites/:productId',
    { schema: { params: byProductId } },
    async ({ profile, params }, reply) => {
      await store.transaction(async (tx) => {
        await lockProfile(tx, profile.id);
        const [product] = await tx.products.getMany([params.productId]);
        await tx.favorites.add({
          profileId: profile.id,
          productId: found(product).id,
          createdAt: tx.now(),
        });
      });
      return reply.code(204).send();
    },
  );

  app.delete(
    '/favorites/:productId',
    { schema: { params: byProductId } },
    async ({ profile, params }, reply) => {
      await store.favorites.remove(profile.id, params.productId);
      return reply.code(204).send();
    },
  );
}
