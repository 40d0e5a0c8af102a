import type { Order } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { LinkCard } from '../ui/LinkCard';
import { productCountOf, recipientNameOf } from './order-words';
import { Reorder } from './Reorder';

export function LastOrderCard({ order }: { order: Order }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const detail = t('tracking.reorder.lastDetail', {
    name: recipientNameOf(order),
    products: productCountOf(wording, order),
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
