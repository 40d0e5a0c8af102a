import type { Order } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { useLastAttempt, useStartPayment } from '../../hooks/use-payment-attempt';
import { useWording } from '../../i18n/wording';
import { selectIsOnline } from '../../store/connection';
import { useAppSelector } from '../../store/store';
import { FailureNotice } from '../forms/FailureNotice';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function RetryPayment({ order }: { order: Order }): ReactNode {
  const { t, money } = useWording();
  const isOnline = useAppSelector(selectIsOnline);
  const startPayment = useStartPayment();
  const { isOpening, error } = useLastAttempt(order.id);

  if (isOpening) return <Button busy label={t('payment.opening')} />;
  return (
    <>
      {error ? (
        <FailureNotice error={error} />
      ) : (
        <Text>{t(order.status === 'payment_failed' ? 'payment.failed' : 'payment.awaited')}</Text>
      )}
      <Button
        label={t(isOnline ? 'common.tryAgain' : 'checkout.connectToPay')}
        amount={money(order.totalCents, order.currency)}
        disabled={!isOnline}
        onPress={() => void startPayment(order.id)}
      />
    </>
  );
}
