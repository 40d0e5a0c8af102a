import { CURRENCIES } from '@jabita/core/money';
import type { FastifyInstance } from 'fastify';
import { FAILURES, type Failure } from '../failures';
import { bankStatement } from './bank-statement';
import type { ShownShop } from './shown-shop';

const failureForm = {
  type: 'object',
  required: ['failure'],
  properties: { failure: { type: 'string', enum: FAILURES } },
};

export function shopRoutes(app: FastifyInstance, shownShop: () => ShownShop | undefined): void {
  app.post<{ Body: { failure: Failure } }>(
    '/failure',
    { schema: { body: failureForm } },
    ({ body }, reply) => {
      const shop = shownShop();
      if (!shop) return reply.callNotFound();
      shop.switch.failure = body.failure;
      return reply.redirect('/#failures', 303);
    },
  );

  for (const currency of CURRENCIES) {
    app.get(`/statements/${currency}.csv`, async (_request, reply) => {
      const shop = shownShop();
      if (!shop) return reply.callNotFound();
      return reply.type('text/csv; charset=utf-8').send(await bankStatement(shop.store, currency));
    });
  }
}
