import type { Order } from '@jabita/core/api/orders';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { OrderGlance } from '../../../components/orders/OrderGlance';
import { ReorderButton } from '../../../components/orders/ReorderButton';
import { StatusPill } from '../../../components/orders/StatusPill';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Divider } from '../../../components/ui/Divider';
import { Row } from '../../../components/ui/Row';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useWording } from '../../../i18n/wording';
import { layout } from '../../../theme/layout';
import { space } from '../../../theme/tokens';

export const OrderRow = memo(function OrderRow({ order }: { order: Order }): ReactNode {
  const { day } = useWording();
  const navigation = useAppNavigation();

  return (
    <Card style={styles.card}>
      <Tappable
        style={styles.summary}
        onPress={() => navigation.navigate('Order', { orderId: order.id })}
      >
        <Column gap="xs">
          <Row spread wrap gap="xs">
            <Text variant="section">{order.number}</Text>
            <StatusPill status={order.status} />
          </Row>
          <Row>
            <Text color="textSoft" numberOfLines={1} style={layout.fill}>
              {order.addressSnapshot?.fullName}
            </Text>
            <Text variant="small" color="textMuted">
              {day(order.createdAt)}
            </Text>
          </Row>
        </Column>
        <OrderGlance order={order} chevron="chevron-forward" />
      </Tappable>
      <Divider />
      <ReorderButton order={order} kind="quiet" />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { gap: space.md, padding: space.lg, paddingBottom: space.md },
});
