import type { Order } from '@jabita/core/api/orders';
import { memo, type ReactNode } from 'react';
import { AskFirstButton } from '../../../components/staff/AskFirstButton';
import { OrderAmount } from '../../../components/staff/OrderAmount';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { useChangeStatusMutation } from '../../../store/staff-orders-api';

export const AwaitedTransfer = memo(function AwaitedTransfer({ due }: { due: Order }): ReactNode {
  const { t, money, whenInCuba } = useWording();
  const [changeStatus] = useChangeStatusMutation();
  const { id, number } = due;
  const amount = money(due.totalCents, due.currency);
  const facts = [t(`order.method.${due.paymentMethod}`), due.addressSnapshot?.fullName];

  return (
    <Card role="group" aria-label={number}>
      <Column gap="xs">
        <OrderAmount amount={amount} orderId={id} number={number} />
        <Text>{facts.filter(Boolean).join(' · ')}</Text>
        <Text variant="small" color="textMuted">
          {t('staffPayments.transfers.deadline', { when: whenInCuba(due.payBy) })}
        </Text>
      </Column>
      <AskFirstButton
        label={t('staffPayments.transfers.confirm')}
        question={t('staffPayments.transfers.question', { amount })}
        caution={t('staffPayments.transfers.caution', { number })}
        yes={t('staffPayments.transfers.yes')}
        act={() => changeStatus({ id, from: 'awaiting_transfer', to: 'paid' })}
        done={t('staffPayments.transfers.done', { number })}
      />
    </Card>
  );
});
