import { bareCode } from '@jabita/core/codes';
import { after, DAY } from '@jabita/core/time';
import { OPEN, type Api } from '../http/api';
import { prepareReply, sendPrepared } from '../http/prepared-reply';
import { sendPage } from '../pages/page';
import type { Parts } from '../parts';
import type { OrderRow } from '../store/orders';
import { newsOf } from './tracking-news';
import { ENDED_LINK_PAGE, trackingPage, TRY_LATER_PAGE } from './tracking-page';

const LINK_OUTLIVES_ORDER_MS = 30 * DAY;

export function trackingRoutes(app: Api, { store, clock }: Parts): void {
  app.setErrorHandler((error, request, reply) => {
    request.log.error({ err: error }, 'tracking page failed');
    return sendPage(reply, TRY_LATER_PAGE, store.isOutage(error) ? 503 : 500);
  });

  app.get<{ Params: { token: string } }>('/t/:token', { config: OPEN }, async (request, reply) => {
    const now = clock.now();
    const order = await store.orders.byTrackingToken(bareCode(request.params.token));
    if (!order || hasLinkEnded(order, now)) return sendPage(reply, ENDED_LINK_PAGE, 404);

    const page = trackingPage(order, newsOf(order, await store.events.of(order.id), now));
    return sendPrepared(reply, await prepareReply(page), 'private, no-cache');
  });
}

function hasLinkEnded({ closedAt }: OrderRow, now: Date): boolean {
  return closedAt !== null && now >= after(closedAt, LINK_OUTLIVES_ORDER_MS);
}
