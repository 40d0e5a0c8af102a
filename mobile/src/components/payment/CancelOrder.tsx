import type { Order } from '@jabita/core/api/orders';
import { useState, type ReactNode } from 'react';
import { useLastAttempt } from '../../hooks/use-payment-attempt';
import { useToast } from '../../hooks/use-toast';
import { useWording } from '../../i18n/wording';
import { useCancelUnpaidMutation } from '../../store/payment-api';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

export function CancelOrder({ order }: { order: Order }): ReactNode {
  const { t } = useWording();
  const { sayFailure } = useToast();
  const { isOpening } = useLastAttempt(order.id);
  const [cancelUnpaid, { isLoading, isSuccess }] = useCancelUnpaidMutation();
  const [isAsking, setIsAsking] = useState(false);

  function cancel(): void {
    setIsAsking(false);
    cancelUnpaid(order.id).unwrap().catch(sayFailure);
  }

  return (
    <>
      <Button
        kind="quiet"
        label={t('payment.cancel.action')}
        busy={isLoading || isSuccess}
        disabled={isOpening}
        onPress={() => setIsAsking(true)}
      />
      <Dialog
        visible={isAsking}
        title={t('payment.cancel.question', { number: order.number })}
        message={t('payment.cancel.message')}
        confirm={{ kind: 'danger', label: t('payment.cancel.confirm'), onPress: cancel }}
        closeLabel={t('payment.cancel.keep')}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
