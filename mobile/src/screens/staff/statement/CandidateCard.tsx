import type { Order } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { StatusPill } from '../../../components/orders/StatusPill';
import { AmountRow } from '../../../components/ui/AmountRow';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';

interface Props {
  order: Order;
  onPress?: () => void;
  children?: ReactNode;
}

export function CandidateCard({ order, onPress, children }: Props): ReactNode {
  const { t, money, day } = useWording();
  const name = order.addressSnapshot?.fullName;
  const facts = [day(order.createdAt), name && t('staffPayments.recipient', { name })];
  return (
    <Card onPress={onPress}>
      <Column gap="xs">
        <AmountRow isTotal label={order.number} amount={money(order.totalCents, order.currency)} />
        <Text variant="small" color="textMuted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {children}
        <Row>
          <StatusPill status={order.status} />
        </Row>
      </Column>
    </Card>
  );
}
