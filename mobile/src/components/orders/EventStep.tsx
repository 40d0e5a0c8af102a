import type { Order, OrderEvent } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { themedStyles } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { DeliveryPhoto } from './DeliveryPhoto';
import { lookOfEvent } from './event-look';
import { TimelineStep, type StepPlace } from './TimelineStep';

interface Props extends StepPlace {
  order: Order;
  event: OrderEvent;
  /** When it happened and, for staff, who did it. */
  detail: string;
}

export function EventStep({ order, event, ...step }: Props): ReactNode {
  const styles = useStyles();
  const { t, money, nameOf } = useWording();
  const { icon, title } = lookOfEvent(event);
  const { cents = 0, points = 0, items = [] } = event.givenBack ?? {};

  const missing = order.items.flatMap((item) =>
    items
      .filter(({ productId }) => productId === item.productId)
      .map(({ qty }) => `${qty}× ${nameOf(item)}`),
  );
  const returned = [
    cents > 0 && t('order.moneyBack', { amount: money(cents, order.currency) }),
    points > 0 && t('order.pointsBack', { count: points }),
  ].filter(Boolean);

  return (
    <TimelineStep icon={icon} title={t(title)} {...step}>
      {missing.length > 0 && <Text variant="small">{missing.join('\n')}</Text>}
      {returned.length > 0 && (
        <Text variant="label" color="success">
          {returned.join(' · ')}
        </Text>
      )}
      {event.note !== null && (
        <Text variant="small" style={styles.note}>
          {event.note}
        </Text>
      )}
      {event.photoUrl !== null && <DeliveryPhoto url={event.photoUrl} />}
    </TimelineStep>
  );
}

const useStyles = themedStyles((colors) => ({
  note: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.picture,
    backgroundColor: colors.warningWash,
    overflow: 'hidden',
  },
}));
