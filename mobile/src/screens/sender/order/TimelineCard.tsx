import type { Order, OrderEvent } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EventStep } from '../../../components/orders/EventStep';
import { STATUS_LOOK } from '../../../components/orders/status-look';
import { TimelineStep, type StepPlace } from '../../../components/orders/TimelineStep';
import { Card } from '../../../components/ui/Card';
import { useWording } from '../../../i18n/wording';
import { untoldSteps } from './untold-steps';

const PASSED: StepPlace = { progress: 'done', isLast: false };

interface Props {
  order: Order;
  /** Empty until they have been read. */
  events: OrderEvent[];
}

export function TimelineCard({ order, events }: Props): ReactNode {
  const { t, when } = useWording();
  const lastEvent = events.at(-1);
  const untold = untoldSteps(order.status, lastEvent?.status);
  const lastTold: StepPlace = untold.some(({ progress }) => progress === 'current')
    ? PASSED
    : { progress: 'current', isLast: untold.length === 0 };

  return (
    <Card>
      <View role="list" aria-label={t('tracking.timeline')}>
        {!lastEvent && (
          <TimelineStep
            {...lastTold}
            icon="receipt"
            title={t('order.event.placed')}
            detail={when(order.createdAt)}
          />
        )}
        {events.map((event) => (
          <EventStep
            key={event.id}
            {...(event === lastEvent ? lastTold : PASSED)}
            order={order}
            event={event}
            detail={when(event.at)}
          />
        ))}
        {untold.map(({ status, progress }, index) => (
          <TimelineStep
            key={status}
            progress={progress}
            isLast={index === untold.length - 1}
            icon={STATUS_LOOK[status].icon}
            title={t(`order.status.${status}`)}
            detail={
              status === 'delivered' && progress === 'ahead' ? t('tracking.photoAhead') : undefined
            }
          />
        ))}
      </View>
    </Card>
  );
}
