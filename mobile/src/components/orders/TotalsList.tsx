import type { Currency } from '@jabita/core/money';
import type { Totals } from '@jabita/core/pricing';
import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { AmountRow } from '../ui/AmountRow';
import { Column } from '../ui/Column';

interface Props {
  totals: Totals & { refundedCents?: number };
  units: number;
  currency: Currency;
}

export function TotalsList({ totals, units, currency }: Props): ReactNode {
  const { t, money } = useWording();
  const {
    subtotalCents,
    deliveryFeeCents,
    pointsRedeemed,
    discountCents,
    totalCents,
    refundedCents = 0,
  } = totals;
  return (
    <Column gap="xs">
      <AmountRow label={t('order.subtotal', { units })} amount={money(subtotalCents, currency)} />
      <AmountRow label={t('order.delivery')} amount={money(deliveryFeeCents, currency)} />
      {pointsRedeemed > 0 && (
        <AmountRow
          color="success"
          label={t('order.points', { count: pointsRedeemed })}
          amount={money(-discountCents, currency)}
        />
      )}
      <AmountRow isTotal label={t('order.total')} amount={money(totalCents, currency)} />
      {refundedCents > 0 && (
        <AmountRow
          color="success"
          label={t('order.refunded')}
          amount={money(-refundedCents, currency)}
        />
      )}
    </Column>
  );
}
