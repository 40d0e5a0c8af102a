import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import * as z from 'zod/mini';
import { ApiError } from '../http/api-error';
import { callService, type Answer } from '../http/call';
import { ServiceFailure } from '../http/failures';
import { validate } from '../http/validate';
import type { GatewaySettings } from '../settings/settings';
import { paymentReport, type PaymentGateway } from './payment-gateway';

const hostedPage = z.object({ url: z.url({ protocol: /^https?$/ }) });
const SIGNATURE_HEADERS = ['webhook-id', 'webhook-timestamp', 'webhook-signature'];

function textOf(answer: Answer): string {
  if (!answer.ok) throw new ServiceFailure(`The gateway answered ${answer.status}`);
  return answer.text;
}

export function createHttpGateway({ url, apiKey, webhookSecret }: GatewaySettings): PaymentGateway {
  const webhook = new Webhook(webhookSecret);
  const authorization = `Bearer ${apiKey}`;

  const put = (path: string, body: object): Promise<Answer> =>
    callService(url + path, {
      method: 'PUT',
      headers: { authorization, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });

  return {
    async open(gatewayRef, request) {
      const answer = await put(`/payments/${gatewayRef}`, request);
      return hostedPage.parse(JSON.parse(textOf(answer))).url;
    },

    async check(gatewayRef) {
      const answer = await callService(`${url}/payments/${gatewayRef}`, {
        method: 'GET',
        headers: { authorization },
      });
      if (answer.status === 404) return null;
      return { ...paymentReport.parse(JSON.parse(textOf(answer))), raw: answer.text };
    },

    async refund(gatewayRef, refundId, amountCents) {
      textOf(await put(`/payments/${gatewayRef}/refunds/${refundId}`, { amountCents }));
    },

    readWebhook(body, headers) {
      const signature = SIGNATURE_HEADERS.map((name) => [name, String(headers[name])] as const);
      let payload: unknown;
      try {
        payload = webhook.verify(body, Object.fromEntries(signature));
      } catch (error) {
        throw new ApiError(
          error instanceof WebhookVerificationError ? 'bad_signature' : 'bad_request',
        );
      }
      return { ...validate(paymentReport, payload), raw: body };
    },
  };
}
