import { byId } from '@jabita/core/api/fields';
import { pageOf } from '@jabita/core/api/paging';
import { refund } from '@jabita/core/api/refunds';
import { refundsQuery, staffRefund } from '@jabita/core/api/staff-orders';
import type { Api } from '../http/api';
import { newestFirst } from '../http/paging';
import type { Parts } from '../parts';
import { presentRefund, presentRefundsToStaff } from './present-refunds';
import { markRefundSent } from './send-refund';

export function refundRoutes(app: Api, parts: Parts): void {
  const { store } = parts;

  app.get(
    '/staff/refunds',
    { schema: { querystring: refundsQuery, response: { 200: pageOf(staffRefund) } } },
    async ({ query }) => {
      const page = await newestFirst(query, (slice) =>
        store.refunds.list(query.state || undefined, slice),
      );
      return { ...page, items: await presentRefundsToStaff(store, page.items) };
    },
  );

  app.post(
    '/staff/refunds/:id/sent',
    { schema: { params: byId, response: { 200: refund } } },
    async ({ params, profile }) =>
      presentRefund(await markRefundSent(parts, params.id, profile.id)),
  );
}
