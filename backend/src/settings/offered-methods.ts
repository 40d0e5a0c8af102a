import type { TransferAccount } from '@jabita/core/api/payments';
import type { Currency } from '@jabita/core/money';
import {
  PAYMENT_METHODS,
  PAYMENT_TERMS,
  usesGateway,
  type PaymentMethod,
} from '@jabita/core/payment-methods';
import type { Settings } from './settings';

/** Where a transfer goes, or null when the operator has no such account. */
export function transferAccountFor(
  { transfers }: Settings,
  method: PaymentMethod,
  currency: Currency,
): TransferAccount | null {
  if (!transfers) return null;
  const { holder, iban, usAccount, zelleRecipient } = transfers;
  if (method === 'instant_transfer_us') return zelleRecipient ? { holder, zelleRecipient } : null;
  if (currency === 'USD') return usAccount && { holder, ...usAccount };
  return iban ? { holder, iban } : null;
}

export function offeredMethods(settings: Settings, currency: Currency): PaymentMethod[] {
  return PAYMENT_METHODS.filter(
    (method) =>
      PAYMENT_TERMS[method].currencies.includes(currency) &&
      (usesGateway(method) ? settings.gateway : transferAccountFor(settings, method, currency)),
  );
}
