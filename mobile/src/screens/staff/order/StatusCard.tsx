import { Card } from '../../../components/ui/Card';
import { CountdownPill } from './CountdownPill';
import { ExpressPill } from './ExpressPill';
import type { Order } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { Row } from '../../../components/ui/Row';
import { StatusPill } from '../../../components/orders/StatusPill';
import { Text } from '../../../components/ui/Text';
import type { TextKey } from '../../../i18n/translate';
import { countdownOf } from './countdown';
import { useNow } from '../../../hooks/use-now';
import { useWording } from '../../../i18n/wording';

function keyMomentOf({ closedAt, expectedBy, payBy }: Order): [TextKey, string] {
  if (closedAt) return ['staffOrders.closedAt', closedAt];
  return expectedBy ? ['staffOrders.deliverBy', expectedBy] : ['staffOrders.payBy', payBy];
}

export function StatusCard({ order }: { order: Order }): ReactNode {
  const { t, whenInCuba } = useWording();
  const countdown = countdownOf(order, useNow());
  const [words, moment] = keyMomentOf(order);
  return (
    <Card>
      <Row wrap>
        <StatusPill status={order.status} />
        {order.speed === 'express' && <ExpressPill />}
        {countdown && <CountdownPill {...countdown} />}
      </Row>
      <Text variant="small" color="textSoft">
        {t(words, { when: t('common.cubaTime', { when: whenInCuba(moment) }) })}
      </Text>
    </Card>
  );
}
