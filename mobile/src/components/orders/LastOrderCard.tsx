import type { Order } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { LinkCard } from '../ui/LinkCard';
import { recipientNameOf } from './order-words';
import { Reorder } from './Reorder';

export function LastOrderCard({ order }: { order: Order }): ReactNode {
  const { t, day } = useWording();
  const detail = t('tracking.reorder.lastDetail', {
    name: recipientNameOf(order),
    day: day(order.createdAt),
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
