import { shopConfig } from '@jabita/core/api/catalog';
import { idempotencyHeader } from '@jabita/core/api/fields';
import { checkout, order } from '@jabita/core/api/orders';
import { OPEN, type Api } from '../http/api';
import { presentOrder } from '../orders/present-order';
import type { Parts } from '../parts';
import { offeredMethods } from '../settings/offered-methods';
import { placeOrder } from './place-order';

export function checkoutRoutes(app: Api, parts: Parts): void {
  const { settings } = parts;

  app.get('/config', { config: OPEN, schema: { response: { 200: shopConfig } } }, () => ({
    paymentMethods: { EUR: offeredMethods(settings, 'EUR'), USD: offeredMethods(settings, 'USD') },
    supportWhatsapp: settings.supportWhatsapp,
  }));

  app.post(
    '/orders',
    { schema: { headers: idempotencyHeader, body: checkout, response: { 201: order } } },
    async ({ profile, headers, body }, reply) => {
      const placed = await placeOrder(parts, profile.id, headers['idempotency-key'], body);
      return reply.code(201).send(presentOrder(settings, placed));
    },
  );
}
