import type { Order } from '@jabita/core/api/orders';
import { isClosed, isUnpaid } from '@jabita/core/order-status';
import { unitsIn } from '@jabita/core/pricing';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { arrivalOf } from '../../../components/orders/order-words';
import { StatusPill } from '../../../components/orders/StatusPill';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useNow } from '../../../hooks/use-now';
import { useWording } from '../../../i18n/wording';
import { Fact } from './Fact';

export function ReceiptCard({ order }: { order: Order }): ReactNode {
  const wording = useWording();
  const { t, money } = wording;
  const now = useNow();
  const { status, addressSnapshot: address } = order;
  const when = arrivalOf(wording, order, now);
  const arrival = when
    ? t('common.cubaTime', { when })
    : t(`payment.confirmation.afterPayment.${order.speed}`);

  return (
    <Card>
      <Row spread wrap>
        <View>
          <Text variant="small" color="textMuted">
            {t('order.number')}
          </Text>
          <Text variant="section" selectable>
            {order.number}
          </Text>
        </View>
        <StatusPill status={status} />
      </Row>
      <Divider />
      {address && (
        <Fact icon="home" label={t('payment.confirmation.recipient')} value={address.fullName} />
      )}
      {!isClosed(status) && (
        <Fact icon="calendar" label={t('payment.confirmation.window')} value={arrival} />
      )}
      {!isUnpaid(status) && (
        <Fact
          icon="bag-handle"
          label={t('order.products', { count: unitsIn(order.items) })}
          value={money(order.totalCents, order.currency)}
        />
      )}
    </Card>
  );
}
