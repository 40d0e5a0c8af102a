import type { Order } from '@jabita/core/api/orders';
import type { StatementLine } from '@jabita/core/api/statements';
import type { ReactNode } from 'react';
import { MoreButton } from '../../../components/states/MoreButton';
import { Pending } from '../../../components/states/Pending';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { itemsOf } from '../../../store/pages';
import { useOrderSearchInfiniteQuery } from '../../../store/staff-orders-api';
import { CandidateCard } from './CandidateCard';
import { canPay } from './findings';

interface Props {
  line: StatementLine;
  typed: string;
  onChoose(order: Order): void;
}

/** The orders that a search finds or, before one, those that await exactly this money. */
export function Candidates({ line, typed, onChoose }: Props): ReactNode {
  const { t, money } = useWording();
  const q = typed.trim();
  const query = useOrderSearchInfiniteQuery({ q, status: q ? undefined : 'awaiting_transfer' });
  if (!query.currentData) return <Pending query={query} />;

  const found = itemsOf(query.currentData);
  const orders = q ? found : found.filter((order) => canPay(line, order));
  const amount = money(line.amountCents, line.currency);

  return (
    <>
      {orders.length === 0 && (
        <Text color="textSoft">
          {t(`staffPayments.statement.${q ? 'noOrders' : 'noSameAmount'}`, { amount })}
        </Text>
      )}
      {orders.length > 0 && !q && (
        <Text variant="label">{t('staffPayments.statement.sameAmount', { amount })}</Text>
      )}
      {orders.map((order) => (
        <CandidateCard key={order.id} order={order} onPress={() => onChoose(order)} />
      ))}
      <MoreButton query={query} label={t('staffPayments.statement.moreOrders')} />
    </>
  );
}
