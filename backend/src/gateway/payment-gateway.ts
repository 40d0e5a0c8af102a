import type { IncomingHttpHeaders } from 'node:http';
import { requiredText, wholeNumber } from '@jabita/core/api/fields';
import type { Currency } from '@jabita/core/money';
import type { PaymentMethod } from '@jabita/core/payment-methods';
import type { Language } from '@jabita/core/preferences';
import * as z from 'zod/mini';

export interface PaymentRequest {
  orderNumber: string;
  amountCents: number;
  currency: Currency;
  method: PaymentMethod;
  language: Language;
  returnUrl: string;
  expiresAt: string;
}

export const paymentReport = z.object({
  gatewayRef: requiredText(200),
  state: z.enum(['pending', 'succeeded', 'failed']),
  amountCents: wholeNumber(0, 2 ** 31 - 1),
  currency: requiredText(10).check(z.toUpperCase()),
});

/** What the gateway says of one attempt, with the text in which it said so. */
export type PaymentReport = z.output<typeof paymentReport> & { raw: string };

/** Every call is safe to repeat, and rejects when the gateway gives no clear answer. */
export interface PaymentGateway {
  /** Gives the address of the page on which the sender pays. */
  open(gatewayRef: string, request: PaymentRequest): Promise<string>;
  /** Null when the gateway never heard of the attempt. */
  check(gatewayRef: string): Promise<PaymentReport | null>;
  refund(gatewayRef: string, refundId: string, amountCents: number): Promise<void>;
  /** Throws an `ApiError` unless the gateway signed this body just now. */
  readWebhook(body: string, headers: IncomingHttpHeaders): PaymentReport;
}
