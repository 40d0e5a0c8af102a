import type { Order } from '@jabita/core/api/orders';
import { memo, type ReactNode } from 'react';
import { OrderAmount } from '../../../components/staff/OrderAmount';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { NextStepButton } from '../order/NextStepButton';

export const AwaitedTransfer = memo(function AwaitedTransfer({ due }: { due: Order }): ReactNode {
  const { t, money, whenInCuba } = useWording();
  const { id, number } = due;
  const amount = money(due.totalCents, due.currency);
  const name = due.addressSnapshot?.fullName;
  const facts = [
    t(`order.method.${due.paymentMethod}`),
    name && t('staffPayments.recipient', { name }),
  ];

  return (
    <Card role="group" aria-label={number}>
      <Column gap="xs">
        <OrderAmount amount={amount} orderId={id} number={number} />
        <Text>{facts.filter(Boolean).join(' · ')}</Text>
        <Text variant="small" color="textMuted">
          {t('staffPayments.transfers.deadline', { when: whenInCuba(due.payBy) })}
        </Text>
      </Column>
      <NextStepButton order={due} />
    </Card>
  );
});
