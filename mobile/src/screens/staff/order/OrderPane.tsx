import { isUnderWay } from '@jabita/core/order-status';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { OrderLines } from '../../../components/orders/OrderLines';
import { Loaded } from '../../../components/states/Loaded';
import { PullToRefresh } from '../../../components/states/PullToRefresh';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Page } from '../../../components/ui/Page';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { useWording } from '../../../i18n/wording';
import { selectKnownOrder } from '../../../store/staff-orders';
import { useStaffOrderQuery } from '../../../store/staff-orders-api';
import { useAppSelector } from '../../../store/store';
import { AddressCard } from './AddressCard';
import { HistoryCard } from './HistoryCard';
import { MoneyCard } from './MoneyCard';
import { stepFrom } from './next-step';
import { NextStepButton } from './NextStepButton';
import { OrderActions } from './OrderActions';
import { usePrint } from './paper/use-print';
import { SenderCard } from './SenderCard';
import { StatusCard } from './StatusCard';

interface Props {
  orderId: string;
  isBesideList?: boolean;
}

export function OrderPane({ orderId, isBesideList }: Props): ReactNode {
  const { t } = useWording();
  const printOrders = usePrint();
  const query = useStaffOrderQuery(orderId);
  const whole = query.currentData;
  // The queue's copy has the address and the lines, so they show at once and with no signal.
  const { order, readAt } = useAppSelector(
    (state) => selectKnownOrder(state, orderId),
    shallowEqual,
  );

  return (
    <Screen footer={order && stepFrom(order.status) && <NextStepButton order={order} />}>
      <TopBar isTab={isBesideList} title={order?.number ?? t('screens.StaffOrder')}>
        {order && isUnderWay(order.status) && (
          <Button
            kind="quiet"
            icon="print-outline"
            label={t('staffPaper.print')}
            onPress={() => printOrders([order])}
          />
        )}
      </TopBar>
      <Loaded query={{ ...query, currentData: order, fulfilledTimeStamp: readAt }}>
        {(known) => (
          <Page refreshControl={<PullToRefresh query={query} />}>
            <StatusCard order={known} />
            <AddressCard order={known} />
            <Card title={t('staffOrders.lines')}>
              <OrderLines order={known} />
            </Card>
            <OrderActions order={known} />
            {whole?.sender && <SenderCard sender={whole.sender} orderNumber={whole.number} />}
            {whole && <MoneyCard order={whole} />}
            {whole && <HistoryCard order={whole} />}
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}
