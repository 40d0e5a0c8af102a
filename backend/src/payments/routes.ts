import { byId, idempotencyHeader } from '@jabita/core/api/fields';
import { howToPay } from '@jabita/core/api/payments';
import { refund } from '@jabita/core/api/refunds';
import { strayTransfer } from '@jabita/core/api/staff-orders';
import { OPEN, type Api } from '../http/api';
import { found } from '../http/api-error';
import type { Parts } from '../parts';
import { presentRefund } from '../refunds/present-refunds';
import { applyReport } from './apply-report';
import { startPayment } from './start-payment';
import { recordStrayTransfer } from './stray-money';

export function paymentRoutes(app: Api, parts: Parts): void {
  app.post(
    '/orders/:id/pay',
    { schema: { params: byId, response: { 200: howToPay } } },
    ({ profile, params }) => startPayment(parts, profile, params.id),
  );

  app.post(
    '/staff/orders/:id/stray-transfers',
    {
      schema: {
        params: byId,
        headers: idempotencyHeader,
        body: strayTransfer,
        response: { 201: refund },
      },
    },
    async ({ profile, params, headers, body }, reply) => {
      const transfer = { ...body, idempotencyKey: headers['idempotency-key'] };
      const owed = await recordStrayTransfer(parts, profile.id, params.id, transfer);
      return reply.code(201).send(presentRefund(owed));
    },
  );
}

export function webhookRoutes(app: Api, parts: Parts): void {
  // The signature covers the body exactly as it was sent.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) => done(null, body));

  app.post<{ Body?: string }>(
    '/webhooks/payments',
    { config: OPEN },
    async ({ body = '', headers }) => {
      await applyReport(parts, found(parts.gateway).readWebhook(body, headers));
      return {};
    },
  );
}
