import type { RefundState } from '@jabita/core/api/refunds';
import type { StaffOrder, StaffPayment } from '@jabita/core/api/staff-orders';
import type { ReactNode } from 'react';
import { personName } from '../../../components/staff/person-name';
import { Card } from '../../../components/ui/Card';
import { useWording } from '../../../i18n/wording';
import type { Tone } from '../../../theme/colors';
import { MoneyRow } from './MoneyRow';

const STATE_TONES: Record<StaffPayment['state'] | RefundState, Tone> = {
  pending: 'neutral',
  failed: 'danger',
  succeeded: 'success',
  refunded: 'success',
  owed: 'warning',
  sent: 'success',
};

export function MoneyCard({ order }: { order: StaffOrder }): ReactNode {
  const { t, money, whenInCuba } = useWording();
  const method = t(`order.method.${order.paymentMethod}`);
  return (
    <Card title={t('staffOrders.money')}>
      {!order.payments.some((payment) => payment.paysOrder) && (
        <MoneyRow
          title={method}
          amount={money(order.totalCents, order.currency)}
          state={t('staffOrders.noPayment')}
          tone="warning"
        />
      )}
      {order.payments.map((payment) => (
        <MoneyRow
          key={payment.id}
          title={payment.paysOrder || payment.gatewayRef ? method : t('order.method.bank_transfer')}
          detail={whenInCuba(payment.updatedAt)}
          amount={money(payment.amountCents, payment.currency)}
          state={t(`staffOrders.payment.${payment.state}`)}
          tone={STATE_TONES[payment.state]}
        />
      ))}
      {order.refunds.map((refund) => (
        <MoneyRow
          key={refund.id}
          title={t(`staffOrders.refundFor.${refund.reason}`)}
          detail={[
            whenInCuba(refund.sentAt ?? refund.createdAt),
            personName(refund.sentBy ?? refund.recordedBy),
          ]
            .filter(Boolean)
            .join(' · ')}
          amount={money(-refund.amountCents, refund.currency)}
          state={t(`staffOrders.refund.${refund.state}`)}
          tone={STATE_TONES[refund.state]}
        />
      ))}
    </Card>
  );
}
