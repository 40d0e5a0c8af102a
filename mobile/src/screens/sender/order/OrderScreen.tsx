import type { ReactNode } from 'react';
import { UnpaidOrderCard } from '../../../components/payment/UnpaidOrderCard';
import { Loaded } from '../../../components/states/Loaded';
import { PullToRefresh } from '../../../components/states/PullToRefresh';
import { Page } from '../../../components/ui/Page';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { useWording } from '../../../i18n/wording';
import type { ScreenProps } from '../../../types/routes';
import { ContentsCard } from './ContentsCard';
import { GivenBackCard } from './GivenBackCard';
import { OrderActions } from './OrderActions';
import { OrderHero } from './OrderHero';
import { PushOffer } from './PushOffer';
import { TimelineCard } from './TimelineCard';
import { useTrackedOrder } from './use-tracked-order';

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactNode {
  const { t } = useWording();
  const query = useTrackedOrder(route.params.orderId);

  return (
    <Screen>
      <Loaded query={query} headerMeanwhile={<TopBar title={t('screens.Order')} />}>
        {({ order, events }) => (
          <Page
            key={order.id}
            hero={<OrderHero order={order} />}
            refreshControl={<PullToRefresh query={query} />}
          >
            <UnpaidOrderCard order={order} />
            <GivenBackCard order={order} />
            <TimelineCard order={order} events={events} />
            <PushOffer order={order} />
            <ContentsCard order={order} />
            <OrderActions order={order} />
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}
