import type { Order } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { useLastAttempt, useStartPayment } from '../../hooks/use-payment-attempt';
import { useWording } from '../../i18n/wording';
import { selectIsOnline } from '../../store/connection';
import { useAppSelector } from '../../store/store';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

export function RetryPayment({ order }: { order: Order }): ReactNode {
  const { t, money, failureText } = useWording();
  const isOnline = useAppSelector(selectIsOnline);
  const startPayment = useStartPayment();
  const { isOpening, failure } = useLastAttempt(order.id);

  if (isOpening) return <Button busy label={t('payment.opening')} />;
  return (
    <>
      {failure ? (
        <Notice tone="danger" text={failureText(failure)} />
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
