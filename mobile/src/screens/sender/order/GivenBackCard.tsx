import type { OrderDetail } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { RefundRow } from './RefundRow';

/** What did not arrive, and the money and points that go back to the sender. */
export function GivenBackCard({ order }: { order: OrderDetail }): ReactNode {
  const { t, nameOf } = useWording();
  const { refunds, pointsReturned } = order;
  const items = order.items
    .filter(({ missingQty }) => missingQty > 0)
    .map((item) => `${item.missingQty}× ${nameOf(item)}`)
    .join(', ');

  if (items === '' && refunds.length === 0 && pointsReturned === 0) return null;
  return (
    <Card title={t('tracking.givenBack.title')}>
      {items !== '' && <Text color="textSoft">{t('tracking.givenBack.missing', { items })}</Text>}
      {refunds.map((refund) => (
        <RefundRow key={refund.id} refund={refund} />
      ))}
      {pointsReturned > 0 && (
        <Notice icon="star" text={t('tracking.givenBack.points', { count: pointsReturned })} />
      )}
    </Card>
  );
}
