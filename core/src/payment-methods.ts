import { CURRENCIES, type Currency } from './money';
import type { OrderStatus } from './order-status';
import { HOUR, MINUTE } from './time';

export const PAYMENT_METHODS = [
  'card',
  'wallet',
  'instant_transfer_es',
  'instant_transfer_us',
  'bank_transfer',
] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

interface PaymentTerms {
  currencies: readonly Currency[];
  settledBy: 'gateway' | 'staff';
  payWithinMs: number;
}

export const PAYMENT_TERMS: Record<PaymentMethod, PaymentTerms> = {
  card: { currencies: CURRENCIES, settledBy: 'gateway', payWithinMs: 30 * MINUTE },
  wallet: { currencies: CURRENCIES, settledBy: 'gateway', payWithinMs: 30 * MINUTE },
  instant_transfer_es: { currencies: ['EUR'], settledBy: 'gateway', payWithinMs: 72 * HOUR },
  // Zelle has no webhook.
  instant_transfer_us: { currencies: ['USD'], settledBy: 'staff', payWithinMs: 72 * HOUR },
  bank_transfer: { currencies: CURRENCIES, settledBy: 'staff', payWithinMs: 72 * HOUR },
};

export function usesGateway(method: PaymentMethod): boolean {
  return PAYMENT_TERMS[method].settledBy === 'gateway';
}

export function firstStatus(method: PaymentMethod): OrderStatus {
  return usesGateway(method) ? 'awaiting_payment' : 'awaiting_transfer';
}
