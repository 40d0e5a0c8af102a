import type { Order } from '@jabita/core/api/orders';
import { DELIVERY } from '@jabita/core/delivery';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { arrivalOf } from '../../../components/orders/order-words';
import { BackButton } from '../../../components/ui/BackButton';
import { Hero } from '../../../components/ui/Hero';
import { Pill } from '../../../components/ui/Pill';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useNow } from '../../../hooks/use-now';
import { useWording, type Wording } from '../../../i18n/wording';
import { selectIsLive } from '../../../store/connection';
import { useAppSelector } from '../../../store/store';
import { space } from '../../../theme/tokens';

function outlookOf(wording: Wording, order: Order, now: Date): string {
  const when = arrivalOf(wording, order, now);
  if (when) return wording.t('common.cubaTime', { when });
  return order.status === 'cancelled'
    ? wording.t('tracking.window.cancelled')
    : wording.t('tracking.window.oncePaid', { hours: DELIVERY[order.speed].hours });
}

export function OrderHero({ order }: { order: Order }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const now = useNow();
  const isLive = useAppSelector(selectIsLive);
  const { number, status, closedAt, pointsEarned } = order;

  return (
    <Hero>
      <Row wrap>
        <BackButton color="onFill" />
        <Text variant="section" color="onFill" selectable style={styles.number}>
          {number}
        </Text>
        {isLive && !closedAt && <Pill tone="onHero" icon="radio" label={t('common.live')} />}
      </Row>
      <Text variant="title" color="onFill" role="heading">
        {t(`order.status.${status}`)}
      </Text>
      <Text color="onFill">{outlookOf(wording, order, now)}</Text>
      {status === 'delivered' && pointsEarned > 0 && (
        <Row style={styles.points}>
          <Pill tone="accent" icon="star" label={t('tracking.earned', { count: pointsEarned })} />
        </Row>
      )}
    </Hero>
  );
}

const styles = StyleSheet.create({
  number: { flexGrow: 1, letterSpacing: 1 },
  points: { marginTop: space.xs },
});
