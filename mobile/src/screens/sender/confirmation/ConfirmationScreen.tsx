import { isUnpaid } from '@jabita/core/order-status';
import type { ReactNode } from 'react';
import { UnpaidOrderCard } from '../../../components/payment/UnpaidOrderCard';
import { Loaded } from '../../../components/states/Loaded';
import { Button } from '../../../components/ui/Button';
import { Page } from '../../../components/ui/Page';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { useOrderUntilPaid } from '../../../hooks/use-order-until-paid';
import { useWording } from '../../../i18n/wording';
import type { ScreenProps } from '../../../types/routes';
import { ConfirmationHero } from './ConfirmationHero';
import { ReceiptCard } from './ReceiptCard';

export function ConfirmationScreen({ route, navigation }: ScreenProps<'Confirmation'>): ReactNode {
  const { orderId } = route.params;
  const { t } = useWording();
  const query = useOrderUntilPaid(orderId);

  return (
    <Screen>
      <Loaded query={query} headerMeanwhile={<TopBar title={t('screens.Confirmation')} />}>
        {(order) => (
          <Page hero={<ConfirmationHero status={order.status} />}>
            <ReceiptCard order={order} />
            <UnpaidOrderCard order={order} />
            <Button
              kind={isUnpaid(order.status) ? 'secondary' : 'primary'}
              label={t('payment.confirmation.see')}
              onPress={() => navigation.replace('Order', { orderId })}
            />
            <Button
              kind="quiet"
              label={t('payment.confirmation.home')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
            />
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}
