import type { Order } from '@jabita/core/api/orders';
import type { OrderStatus } from '@jabita/core/order-status';
import type { Wording } from '../../../i18n/wording';
import type { Failure } from '../../../types/failure';

const MOST_NAMED = 6;

function naming(numbers: string[]): string {
  const named = numbers.slice(0, MOST_NAMED).join(', ');
  return numbers.length > MOST_NAMED ? `${named} (+${numbers.length - MOST_NAMED})` : named;
}

/** How many moved, then each reason with the orders that it held back. */
export function batchSummary(
  orders: Pick<Order, 'id' | 'number'>[],
  failures: Partial<Record<string, Failure>>,
  to: OrderStatus,
  { t, failureText }: Wording,
): string {
  const status = t(`order.status.${to}`);
  const heldBack = new Map<string, string[]>();
  for (const { id, number } of orders) {
    const reason = failures[id] && failureText(failures[id]);
    if (reason) heldBack.set(reason, [...(heldBack.get(reason) ?? []), number]);
  }
  if (heldBack.size === 0) return t('staffQueue.movedAll', { status, count: orders.length });

  const moved = orders.filter(({ id }) => !failures[id]).length;
  return [
    t('staffQueue.movedSome', { status, moved, total: orders.length }),
    ...[...heldBack].map(([reason, numbers]) => `${naming(numbers)}: ${reason}`),
  ].join('\n');
}
