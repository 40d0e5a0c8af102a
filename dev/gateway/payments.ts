import { randomUUID } from 'node:crypto';
import type { PaymentReport, PaymentRequest } from '@jabita/backend/gateway/payment-gateway';
import { SECOND } from '@jabita/core/time';
import { Webhook } from 'standardwebhooks';

export type Report = Omit<PaymentReport, 'raw'>;

export interface GatewayPayment {
  request: PaymentRequest;
  report: Report;
  /** Cents by refund id. */
  refunds: Map<string, number>;
}

export interface SignedWebhook {
  headers: Record<string, string>;
  body: string;
}

export function openPayment(gatewayRef: string, request: PaymentRequest): GatewayPayment {
  const { amountCents, currency } = request;
  return {
    request,
    report: { gatewayRef, state: 'pending', amountCents, currency },
    refunds: new Map(),
  };
}

export function signWebhook(secret: string, report: Report, at = new Date()): SignedWebhook {
  const id = `msg_${randomUUID()}`;
  const body = JSON.stringify(report);
  return {
    body,
    headers: {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(at.getTime() / SECOND)),
      'webhook-signature': new Webhook(secret).sign(id, at, body),
    },
  };
}
