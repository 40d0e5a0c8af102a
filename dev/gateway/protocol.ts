import type { PaymentRequest } from '@jabita/backend/gateway/payment-gateway';
import { sumOf } from '@jabita/core/money';
import type { FastifyInstance } from 'fastify';
import { openPayment, type GatewayPayment } from './payments';

interface Params {
  gatewayRef: string;
  refundId: string;
}

/** The three calls that the shop makes. */
export function protocolRoutes(
  app: FastifyInstance,
  payments: Map<string, GatewayPayment>,
  apiKey: string,
): void {
  app.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${apiKey}`) return reply.code(401).send();
  });

  app.put<{ Params: Params; Body: PaymentRequest }>(
    '/payments/:gatewayRef',
    ({ params, body, host }) => {
      const { gatewayRef } = params;
      if (!payments.has(gatewayRef)) payments.set(gatewayRef, openPayment(gatewayRef, body));
      return { url: `http://${host}/pay/${gatewayRef}` };
    },
  );

  app.get<{ Params: Params }>('/payments/:gatewayRef', ({ params }, reply) => {
    const payment = payments.get(params.gatewayRef);
    return payment ? reply.send(payment.report) : reply.code(404).send();
  });

  app.put<{ Params: Params; Body: { amountCents: number } }>(
    '/payments/:gatewayRef/refunds/:refundId',
    ({ params, body }, reply) => {
      const payment = payments.get(params.gatewayRef);
      if (payment?.report.state !== 'succeeded') return reply.code(409).send();

      const refunds = new Map(payment.refunds).set(params.refundId, body.amountCents);
      if (sumOf([...refunds.values()], Number) > payment.report.amountCents)
        return reply.code(409).send();
      payment.refunds = refunds;
      return reply.send({});
    },
  );
}
