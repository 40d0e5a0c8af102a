import type { Order } from '@jabita/core/api/orders';
import { isClosed, isUnderWay, isUnpaid } from '@jabita/core/order-status';
import type { ReactNode } from 'react';
import { ReorderButton } from '../../../components/orders/ReorderButton';
import { Button } from '../../../components/ui/Button';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useWording } from '../../../i18n/wording';
import { TellRecipient } from './TellRecipient';

export function OrderActions({ order }: { order: Order }): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const { status, number, addressSnapshot, trackingUrl } = order;

  return (
    <>
      {isUnderWay(status) && addressSnapshot && trackingUrl !== null && (
        <TellRecipient address={addressSnapshot} trackingUrl={trackingUrl} />
      )}
      <Button
        kind="secondary"
        icon="logo-whatsapp"
        label={t('tracking.help')}
        onPress={() => navigation.navigate('Support', { orderNumber: number })}
      />
      {!isUnpaid(status) && (
        <ReorderButton order={order} kind={isClosed(status) ? 'primary' : 'secondary'} />
      )}
    </>
  );
}
