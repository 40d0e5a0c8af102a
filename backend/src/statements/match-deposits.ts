import type { StatementLine } from '@jabita/core/api/statements';
import { paysInFull } from '@jabita/core/pricing';
import type { Parts } from '../parts';
import type { PaymentRow } from '../store/payments';
import { identifyDeposits, type IdentifiedDeposit } from './identify-deposits';
import type { Deposit } from './read-deposit';
import { recordedTransfers } from './recorded-transfers';

type Verdict = StatementLine['verdict'];

function presentLine(
  { order, ...deposit }: IdentifiedDeposit,
  verdict: Verdict,
  payment?: PaymentRow,
): StatementLine {
  const handling = payment?.paysOrder ? 'paid_order' : 'recorded_owed';
  return {
    ...deposit,
    verdict,
    handled: payment ? handling : null,
    orderId: order?.id ?? null,
    orderNumber: order?.number ?? null,
    orderStatus: order?.status ?? null,
    orderTotalCents: order?.totalCents ?? null,
    orderCurrency: order?.currency ?? null,
  };
}

/** Changes nothing: staff confirm the matches afterwards. */
export async function matchDeposits(parts: Parts, deposits: Deposit[]): Promise<StatementLine[]> {
  const identified = await identifyDeposits(parts.store, deposits);
  const recorded = await recordedTransfers(parts, identified);
  const matchedOrders = new Set<string>();

  function judge(deposit: IdentifiedDeposit): Verdict {
    const { order, key } = deposit;
    if (!order) return 'unknown';
    if (order.status !== 'awaiting_transfer') return 'not_awaiting';
    if (!paysInFull(deposit, order)) return 'wrong_amount';
    if (recorded.has(key) || matchedOrders.has(order.id)) return 'not_awaiting';
    matchedOrders.add(order.id);
    return 'match';
  }
  return identified.map((deposit) =>
    presentLine(deposit, judge(deposit), recorded.get(deposit.key)),
  );
}
