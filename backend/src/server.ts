import { accountRoutes } from './accounts/routes';
import { guardRoutes } from './auth/guard';
import { signInRoutes } from './auth/routes';
import { cartRoutes } from './cart/routes';
import { catalogRoutes } from './catalog/routes';
import { staffCatalogRoutes } from './catalog/staff-routes';
import { checkoutRoutes } from './checkout/routes';
import { favoriteRoutes } from './favorites/routes';
import { answerErrors } from './http/answer-errors';
import { OPEN, type Api } from './http/api';
import { createApi } from './http/create-api';
import { serveOpenApi } from './http/openapi';
import { enableRateLimits } from './http/rate-limits';
import { securityHeaders } from './http/security-headers';
import { enableSockets, liveRoutes } from './live/routes';
import { mediaRoutes } from './media/routes';
import { orderRoutes } from './orders/routes';
import { staffOrderRoutes } from './orders/staff-routes';
import { trackingRoutes } from './orders/tracking-routes';
import { pageRoutes } from './pages/routes';
import type { Parts } from './parts';
import { paymentRoutes, webhookRoutes } from './payments/routes';
import { recipientRoutes } from './recipients/routes';
import { refundRoutes } from './refunds/routes';
import { rewardRoutes } from './rewards/routes';
import { statementRoutes } from './statements/routes';
import { supportRoutes } from './support/routes';

const ROUTES: ((app: Api, parts: Parts) => void | Promise<void>)[] = [
  signInRoutes,
  accountRoutes,
  catalogRoutes,
  mediaRoutes,
  favoriteRoutes,
  cartRoutes,
  recipientRoutes,
  checkoutRoutes,
  paymentRoutes,
  webhookRoutes,
  orderRoutes,
  staffOrderRoutes,
  trackingRoutes,
  staffCatalogRoutes,
  statementRoutes,
  refundRoutes,
  rewardRoutes,
  supportRoutes,
  liveRoutes,
  pageRoutes,
];

/** An entry point whose hooks must run before the server's own hands in an `app` that has them. */
export async function createServer(
  parts: Parts,
  app: Api = createApi(parts.log, parts.settings.trustProxy),
): Promise<Api> {
  const { store } = parts;
  answerErrors(app, (error) => store.isOutage(error));
  app.addHook('onRequest', securityHeaders());
  await enableRateLimits(app);
  await enableSockets(app);
  await serveOpenApi(app);
  guardRoutes(app, parts);

  app.get('/health', { config: OPEN }, async () => {
    await store.ping();
    return { status: 'ok' };
  });
  // Each has a scope of its own, so that the kinds of body it accepts stay there.
  for (const addRoutes of ROUTES) app.register(async (scope) => addRoutes(scope, parts));
  return app;
}
