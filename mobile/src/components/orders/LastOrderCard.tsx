import type { Order } from '@jabita/core/api/orders';
import { sumOf } from '@jabita/core/money';
import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { LinkCard } from '../ui/LinkCard';
import { recipientNameOf } from './order-words';
import { Reorder } from './Reorder';

export function LastOrderCard({ order }: { order: Order }): ReactNode {
  const { t } = useWording();
  const detail = t('tracking.reorder.lastDetail', {
    name: recipientNameOf(order),
    products: t('order.products', { count: sumOf(order.items, (item) => item.qty) }),
  });

  return (
    <Reorder order={order}>
      {({ onPress, busy }) => (
        <LinkCard
          icon="repeat"
          tone="success"
          title={t('tracking.reorder.last')}
          detail={busy ? t('tracking.reorder.adding') : detail}
          onPress={onPress}
        />
      )}
    </Reorder>
  );
}
