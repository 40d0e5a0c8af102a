import type { Order } from '@jabita/core/api/orders';
import type { StatementLine } from '@jabita/core/api/statements';
import { usesGateway } from '@jabita/core/payment-methods';
import { paysInFull } from '@jabita/core/pricing';

type Doubt =
  | 'unknown'
  | 'other_currency'
  | 'too_little'
  | 'too_much'
  | 'late'
  | 'doubled'
  | 'extra'
  | 'other_method';

export const GROUPS = ['matches', 'doubts', 'handled'] as const;

export function groupOf({ handled, verdict }: StatementLine): (typeof GROUPS)[number] {
  if (handled) return 'handled';
  return verdict === 'match' ? 'matches' : 'doubts';
}

/** Why a line does not pay the order that it names. */
export function doubtAbout(line: StatementLine): Doubt {
  const { orderStatus: status, orderTotalCents: totalCents } = line;
  if (totalCents === null) return 'unknown';
  // First, since a statement read in the wrong currency makes each settled line look doubled.
  if (line.currency !== line.orderCurrency) return 'other_currency';
  if (line.verdict === 'wrong_amount') {
    return line.amountCents < totalCents ? 'too_little' : 'too_much';
  }
  if (status === 'cancelled') return 'late';
  if (status === 'awaiting_payment' || status === 'payment_failed') return 'other_method';
  return line.amountCents === totalCents ? 'doubled' : 'extra';
}

export function canPay(line: StatementLine, order: Order): boolean {
  return order.status === 'awaiting_transfer' && paysInFull(line, order);
}

/** An order that was confirmed by hand keeps no trace of a line that did not name it. */
export function mayHavePaid(line: StatementLine, order: Order): boolean {
  const wasPaid = order.expectedBy !== null;
  return wasPaid && !usesGateway(order.paymentMethod) && paysInFull(line, order);
}
