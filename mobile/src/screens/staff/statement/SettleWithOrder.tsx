import type { Order } from '@jabita/core/api/orders';
import type { StatementLine } from '@jabita/core/api/statements';
import type { ReactNode } from 'react';
import { FailureNotice } from '../../../components/forms/FailureNotice';
import { personName } from '../../../components/staff/person-name';
import { Notice } from '../../../components/ui/Notice';
import { ShieldedButton } from '../../../components/ui/ShieldedButton';
import { Text } from '../../../components/ui/Text';
import { useAttempt } from '../../../hooks/use-attempt';
import { useWording } from '../../../i18n/wording';
import { useStaffOrderQuery } from '../../../store/staff-orders-api';
import { CandidateCard } from './CandidateCard';
import { canPay, mayHavePaid } from './findings';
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

interface Props extends Settling {
  order: Order;
}

/** A line pays the chosen order if that awaits exactly this money. Otherwise it is owed back. */
export function SettleWithOrder({ line, order, readAgain, onClose }: Props): ReactNode {
  const { t, money } = useWording();
  const name = personName(useStaffOrderQuery(order.id).currentData?.sender ?? null);
  const way = canPay(line, order) ? 'pay' : 'oweBack';
  const settle = useLineActions()[way];
  const facts = { number: order.number, amount: money(line.amountCents, line.currency) };
  const word = (part: keyof typeof WORDS.pay): string =>
    t(`staffPayments.${WORDS[way][part]}`, facts);
  const { start, busy, failure } = useAttempt(
    { act: () => settle(line, order.id).finally(readAgain), done: word('done') },
    onClose,
  );

  return (
    <>
      <CandidateCard order={order}>
        {name !== undefined && <Text variant="small">{t('staffPayments.sender', { name })}</Text>}
      </CandidateCard>
      {mayHavePaid(line, order) && <Notice text={t('staffPayments.statement.alreadyPaid')} />}
      <Text>{word('caution')}</Text>
      <FailureNotice error={failure} />
      <ShieldedButton label={word('label')} busy={busy} onPress={start} />
    </>
  );
}
