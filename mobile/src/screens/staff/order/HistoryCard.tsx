import type { StaffOrder } from '@jabita/core/api/staff-orders';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EventStep } from '../../../components/orders/EventStep';
import { personName } from '../../../components/staff/person-name';
import { Card } from '../../../components/ui/Card';
import { useWording } from '../../../i18n/wording';

export function HistoryCard({ order }: { order: StaffOrder }): ReactNode {
  const { t, whenInCuba } = useWording();
  return (
    <Card title={t('staffOrders.history')}>
      <View role="list">
        {order.events.map((event, index) => {
          const isLast = index === order.events.length - 1;
          const who = personName(event.actor) ?? t(`staffOrders.by.${event.by}`);
          return (
            <EventStep
              key={event.id}
              order={order}
              event={event}
              detail={`${whenInCuba(event.at)} · ${who}`}
              progress={isLast ? 'current' : 'done'}
              isLast={isLast}
            />
          );
        })}
      </View>
    </Card>
  );
}
