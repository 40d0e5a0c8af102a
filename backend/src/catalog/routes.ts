import { category, product, productsQuery, province } from '@jabita/core/api/catalog';
import { PROVINCE_IDS } from '@jabita/core/provinces';
import * as z from 'zod/mini';
import { OPEN, type Api } from '../http/api';
import { sendPrepared } from '../http/prepared-reply';
import type { Parts } from '../parts';
import { presentCategory } from './present-catalog';
import { Shelves } from './shelves';

export function catalogRoutes(app: Api, parts: Parts): void {
  const { store, settings } = parts;
  const shelves = new Shelves(parts);
  const stopListening = store.onChange(({ type }) => {
    if (type === 'catalog' || type === 'reconnected') shelves.clear();
  });
  app.addHook('onClose', () => stopListening());

  app.get(
    '/provinces',
    { config: OPEN, schema: { response: { 200: z.array(province) } } },
    async () =>
      (await store.provinces.all()).sort(
        (a, b) => PROVINCE_IDS.indexOf(a.id) - PROVINCE_IDS.indexOf(b.id),
      ),
  );

  app.get(
    '/categories',
    { config: OPEN, schema: { response: { 200: z.array(category) } } },
    async () => (await store.categories.all()).map((row) => presentCategory(settings, row)),
  );

  app.get(
    '/products',
    { config: OPEN, schema: { querystring: productsQuery, response: { 200: z.array(product) } } },
    async ({ query }, reply) => sendPrepared(reply, await shelves.replyTo(query)),
  );
}
