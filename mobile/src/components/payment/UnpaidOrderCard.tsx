import type { Order } from '@jabita/core/api/orders';
import { isUnpaid } from '@jabita/core/order-status';
import { usesGateway } from '@jabita/core/payment-methods';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../../i18n/wording';
import { space } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { CancelOrder } from './CancelOrder';
import { RetryPayment } from './RetryPayment';
import { TransferDetails } from './TransferDetails';

/** How to pay an order, by when, and the way out of it. */
export function UnpaidOrderCard({ order }: { order: Order }): ReactNode {
  const { t, when } = useWording();
  if (!isUnpaid(order.status)) return null;

  const HowToPay = usesGateway(order.paymentMethod) ? RetryPayment : TransferDetails;
  return (
    <Card key={order.id} style={styles.card}>
      <HowToPay order={order} />
      <Notice icon="time" text={t('payment.deadline', { when: when(order.payBy) })} />
      <CancelOrder order={order} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: space.sm } });
