import type { Order } from '@jabita/core/api/orders';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { OrderGlance } from '../../../components/orders/OrderGlance';
import { OrderLines } from '../../../components/orders/OrderLines';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Divider } from '../../../components/ui/Divider';
import { Tappable } from '../../../components/ui/Tappable';
import { layout } from '../../../theme/layout';
import { space } from '../../../theme/tokens';
import { DeliveryDetails } from './DeliveryDetails';

export function ContentsCard({ order }: { order: Order }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <Tappable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.summary}>
        <OrderGlance order={order} chevron={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Tappable>
      {isOpen && (
        <>
          <Divider />
          <Column style={layout.padded}>
            <OrderLines order={order} />
            <Divider />
            <DeliveryDetails order={order} />
          </Column>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { padding: space.md },
});
