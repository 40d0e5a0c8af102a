import type { Order } from '@jabita/core/api/orders';
import type { StatementLine } from '@jabita/core/api/statements';
import type { ReactNode } from 'react';
import { FailureNotice } from '../../../components/forms/FailureNotice';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useAttempt } from '../../../hooks/use-attempt';
import { useWording } from '../../../i18n/wording';
import { useStaffOrderQuery } from '../../../store/staff-orders-api';
import { CandidateCard } from './CandidateCard';
import { canPay } from './findings';
import { useLineActions } from './use-line-actions';

const WORDS = {
  pay: { caution: 'statement.fits', label: 'transfers.confirm', done: 'transfers.done' },
  oweBack: { caution: 'statement.oweCaution', label: 'statement.owe', done: 'statement.owed' },
} as const;

export interface Settling {
  line: StatementLine;
  readAgain(): unknown;
  onClose(): void;
}

/** A line pays the chosen order if that awaits exactly this money. Otherwise it is owed back. */
export function SettleWithOrder(props: Settling & { order: Order }): ReactNode {
  const { line, order, readAgain, onClose } = props;
  const { t, money } = useWording();
  const sender = useStaffOrderQuery(order.id).currentData?.sender;
  const way = canPay(line, order) ? 'pay' : 'oweBack';
  const settle = useLineActions()[way];
  const facts = { number: order.number, amount: money(line.amountCents, line.currency) };
  const word = (name: keyof typeof WORDS.pay): string =>
    t(`staffPayments.${WORDS[way][name]}`, facts);
  const { start, busy, failure } = useAttempt(
    { act: () => settle(line, order.id).finally(readAgain), done: word('done') },
    onClose,
  );

  return (
    <>
      <CandidateCard order={order}>
        {sender && (
          <Text variant="small">{sender.displayName || (sender.email ?? sender.phone)}</Text>
        )}
      </CandidateCard>
      <Text>{word('caution')}</Text>
      <FailureNotice error={failure} />
      <Button label={word('label')} busy={busy} onPress={start} />
    </>
  );
}
