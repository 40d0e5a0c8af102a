import * as z from 'zod/mini';
import { OPEN, type Api } from '../http/api';
import { found } from '../http/api-error';
import type { Parts } from '../parts';

export function mediaRoutes(app: Api, { store }: Parts): void {
  app.get(
    '/images/:id.webp',
    {
      config: OPEN,
      schema: {
        params: z.object({ id: z.hex() }),
        querystring: z.object({ size: z._default(z.enum(['full', 'small']), 'full') }),
      },
    },
    async ({ params, query }, reply) => {
      const bytes = found(await store.images.bytes(params.id, query.size));
      return reply
        .type('image/webp')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(bytes);
    },
  );
}
