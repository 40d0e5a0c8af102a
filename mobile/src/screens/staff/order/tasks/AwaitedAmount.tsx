import type { Order } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import { useWording } from '../../../../i18n/wording';

/** What to look for at the bank. */
export function AwaitedAmount({ order }: { order: Order }): ReactNode {
  const { t, money } = useWording();
  return (
    <Row spread wrap>
      <View>
        <Text variant="section">{order.number}</Text>
        <Text variant="small" color="textMuted">
          {t(`order.method.${order.paymentMethod}`)}
        </Text>
      </View>
      <Text variant="heading">{money(order.totalCents, order.currency)}</Text>
    </Row>
  );
}
