import type { Checkout } from '@jabita/core/api/orders';
import type { Currency } from '@jabita/core/money';
import type { Wording } from '../../../i18n/wording';
import type { Failure } from '../../../types/failure';

export function refusalText(
  { t, money, failureText }: Wording,
  shown: Checkout,
  failure: Failure,
): string {
  if (failure.code === 'not_found') return t('checkout.recipientGone');
  if (failure.code !== 'total_changed') return failureText(failure);

  const { totalCents, currency } = failure.details as { totalCents: number; currency: Currency };
  return t('checkout.totalChanged', {
    shown: money(shown.expectedTotalCents, shown.currency),
    actual: money(totalCents, currency),
  });
}
