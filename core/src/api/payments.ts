import * as z from 'zod/mini';
import { cents, currency, instant } from './fields';

export const PAYMENT_STATES = ['pending', 'succeeded', 'failed', 'refunded'] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];

/** The holder, and the fields that this method needs in this currency. */
const transferAccount = z.object({
  holder: z.string(),
  iban: z.optional(z.string()),
  routingNumber: z.optional(z.string()),
  accountNumber: z.optional(z.string()),
  zelleRecipient: z.optional(z.string()),
});
export type TransferAccount = z.output<typeof transferAccount>;

export const transferInstructions = z.extend(transferAccount, {
  kind: z.literal('transfer'),
  reference: z.string(),
  amountCents: cents,
  currency,
  payBy: instant,
});
export type TransferInstructions = z.output<typeof transferInstructions>;

const hostedPayment = z.object({
  kind: z.literal('hosted'),
  url: z.string(),
  /** The gateway's page leaves for this address when the sender is done with it. */
  returnUrl: z.string(),
});
export type HostedPayment = z.output<typeof hostedPayment>;

export const howToPay = z.discriminatedUnion('kind', [hostedPayment, transferInstructions]);
export type HowToPay = z.output<typeof howToPay>;
