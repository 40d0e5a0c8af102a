import { isUnpaid } from '@jabita/core/order-status';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { useOrderUntilPaid } from '../../../hooks/use-order-until-paid';
import { useLastAttempt } from '../../../hooks/use-payment-attempt';
import { useToast } from '../../../hooks/use-toast';
import { useWording } from '../../../i18n/wording';
import type { ScreenProps } from '../../../types/routes';
import { HostedPage } from './HostedPage';

/** The gateway's page on a phone. However it ends, the screen beneath tells what became of the order. */
export function PaymentScreen({ route, navigation }: ScreenProps<'Payment'>): ReactNode {
  const { orderId } = route.params;
  const { t } = useWording();
  const { say } = useToast();
  const isFocused = useIsFocused();
  const { page } = useLastAttempt(orderId);
  const { currentData: order } = useOrderUntilPaid(orderId);
  const [hasReturned, setHasReturned] = useState(false);
  // Paid in the browser or in the bank's app, the page here never returns.
  const isOver = hasReturned || (order !== undefined && !isUnpaid(order.status));

  useEffect(() => {
    if (!isFocused) return;
    if (!page) navigation.replace('Confirmation', { orderId });
    else if (isOver) navigation.goBack();
  }, [isFocused, page, isOver, navigation, orderId]);

  function openOutside(url: string): void {
    Linking.openURL(url).catch(() => say(t('payment.sheet.noApp')));
  }

  if (!page) return null;
  return (
    <Screen
      footer={
        <Button
          kind="quiet"
          icon="open-outline"
          label={t('payment.sheet.inBrowser')}
          onPress={() => openOutside(page.url)}
        />
      }
    >
      <TopBar title={t('payment.sheet.title')} />
      <HostedPage page={page} onReturn={() => setHasReturned(true)} onAppLink={openOutside} />
    </Screen>
  );
}
