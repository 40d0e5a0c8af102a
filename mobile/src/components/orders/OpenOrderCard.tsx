import type { Order } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useNow } from '../../hooks/use-now';
import { useWording } from '../../i18n/wording';
import { LinkCard } from '../ui/LinkCard';
import { arrivalOf, headlineOf, payDeadlineOf } from './order-words';
import { STATUS_LOOK } from './status-look';

export function OpenOrderCard({ order }: { order: Order }): ReactNode {
  const wording = useWording();
  const navigation = useAppNavigation();
  const now = useNow();
  const when = arrivalOf(wording, order, now);

  return (
    <LinkCard
      {...STATUS_LOOK[order.status]}
      title={headlineOf(wording, order)}
      detail={
        when ? wording.t('tracking.window.inCuba', { when }) : payDeadlineOf(wording, order, now)
      }
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
    />
  );
}
