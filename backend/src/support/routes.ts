import { randomUUID } from 'node:crypto';
import { supportRequest } from '@jabita/core/api/support';
import { bareCode } from '@jabita/core/codes';
import { OPEN, type Api } from '../http/api';
import { RATE_LIMITS } from '../http/rate-limits';
import type { Parts } from '../parts';

export function supportRoutes(app: Api, { store }: Parts): void {
  app.post(
    '/support',
    { config: { ...OPEN, rateLimit: RATE_LIMITS.support }, schema: { body: supportRequest } },
    async ({ body }, reply) => {
      const id = randomUUID();
      const orderNumber = bareCode(body.orderNumber ?? '') || null;
      await store.transaction(async (tx) => {
        await tx.supportRequests.insert({ ...body, id, orderNumber });
        tx.queue({ name: 'forward_support_request', id });
      });
      return reply.code(202).send({});
    },
  );
}
