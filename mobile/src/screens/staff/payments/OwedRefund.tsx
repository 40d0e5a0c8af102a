import type { StaffRefund } from '@jabita/core/api/staff-orders';
import { memo, type ReactNode } from 'react';
import { AskFirstButton } from '../../../components/staff/AskFirstButton';
import { OrderAmount } from '../../../components/staff/OrderAmount';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { useMarkRefundSentMutation } from '../../../store/staff-payments-api';

export const OwedRefund = memo(function OwedRefund({ due }: { due: StaffRefund }): ReactNode {
  const { t, money, whenInCuba } = useWording();
  const [markSent] = useMarkRefundSentMutation();
  const { sender, orderNumber: number } = due;
  const amount = money(due.amountCents, due.currency);
  // Stray money came by transfer, however its order was to be paid.
  const method = due.reason === 'stray' ? 'bank_transfer' : due.paymentMethod;

  return (
    <Card role="group" aria-label={number}>
      <Column gap="xs">
        <OrderAmount amount={amount} orderId={due.orderId} number={number} />
        {Boolean(sender?.displayName) && <Text variant="strong">{sender?.displayName}</Text>}
        <Text variant="small" selectable>
          {sender?.email ?? sender?.phone ?? t('staffPayments.refunds.senderGone')}
        </Text>
        <Text variant="small" color="textSoft">
          {t(`order.method.${method}`)} · {t(`staffPayments.refunds.reason.${due.reason}`)}
        </Text>
        <Text variant="small" color="textMuted">
          {t('staffPayments.refunds.since', { when: whenInCuba(due.createdAt) })}
        </Text>
      </Column>
      <AskFirstButton
        label={t('staffPayments.refunds.markSent')}
        question={t('staffPayments.refunds.question', { amount })}
        caution={t('staffPayments.refunds.caution', { number })}
        yes={t('staffPayments.refunds.yes')}
        act={() => markSent(due.id)}
        done={t('staffPayments.refunds.done')}
      />
    </Card>
  );
});
