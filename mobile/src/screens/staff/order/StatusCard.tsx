import type { Order } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { StatusPill } from '../../../components/orders/StatusPill';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useNow } from '../../../hooks/use-now';
import type { TextKey } from '../../../i18n/translate';
import { useWording } from '../../../i18n/wording';
import { countdownOf } from './countdown';
import { CountdownPill } from './CountdownPill';
import { ExpressPill } from './ExpressPill';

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
