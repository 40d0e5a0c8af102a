import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { selectCartUnits } from '../../store/cart';
import { selectTotals } from '../../store/checkout-purchase';
import { selectCurrency } from '../../store/profile';
import { useAppSelector } from '../../store/store';
import { TotalsList } from '../orders/TotalsList';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';

export function CartTotals(): ReactNode {
  const { t } = useWording();
  const totals = useAppSelector(selectTotals);
  const units = useAppSelector(selectCartUnits);
  const currency = useAppSelector(selectCurrency);
  return (
    <Card>
      <TotalsList totals={totals} units={units} currency={currency} />
      <Row>
        <Pill
          tone="warning"
          icon="star"
          label={t('checkout.willEarn', { count: totals.pointsEarned })}
        />
      </Row>
    </Card>
  );
}
