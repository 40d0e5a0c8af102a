import { preferredLanguage, sendPage } from '@jabita/backend/pages/page';
import type { FastifyInstance } from 'fastify';
import { paymentPage, unknownPaymentPage } from './page';
import type { Choice } from './page-texts';
import type { GatewayPayment, Report } from './payments';

const OUTCOMES = new Map<Choice | undefined, { state: Report['state']; webhooks: number }>([
  ['pay', { state: 'succeeded', webhooks: 1 }],
  ['fail', { state: 'failed', webhooks: 1 }],
  ['duplicate', { state: 'succeeded', webhooks: 2 }],
]);

/** The page on which the sender pays. */
export function hostedPageRoutes(
  app: FastifyInstance,
  payments: Map<string, GatewayPayment>,
  tellShop: (report: Report, times: number) => Promise<void>,
): void {
  app.route<{ Params: { gatewayRef: string }; Body?: { choice?: Choice } }>({
    method: ['GET', 'POST'],
    url: '/pay/:gatewayRef',
    async handler({ params, body, headers }, reply) {
      const payment = payments.get(params.gatewayRef);
      if (!payment) {
        const language = preferredLanguage(headers['accept-language']);
        return sendPage(reply, unknownPaymentPage(language), 404);
      }

      const outcome = OUTCOMES.get(body?.choice);
      if (!outcome) return sendPage(reply, paymentPage(payment, body?.choice === 'decline'));

      // Money once taken stays taken, whatever is pressed on a page left open.
      if (payment.report.state !== 'succeeded') payment.report.state = outcome.state;
      await tellShop(payment.report, outcome.webhooks);
      return reply.redirect(payment.request.returnUrl, 303);
    },
  });
}
