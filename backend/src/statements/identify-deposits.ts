import { hash } from 'node:crypto';
import { paysInFull } from '@jabita/core/pricing';
import { fold } from '@jabita/core/text';
import type { OrderSummary } from '../store/orders';
import { LINE_KEY_PREFIX } from '../store/payments';
import type { Tables } from '../store/store';
import { inTurns } from '../tables/rows';
import { readingsOf } from './bank-dates';
import type { Deposit } from './read-deposit';

export interface IdentifiedDeposit extends Omit<Deposit, 'orderNumbers'> {
  key: string;
  order: OrderSummary | undefined;
}

/** Leaves out what differs between exports: the row, the columns' order, how the date is spelt. */
function fingerprintOf(
  { date, text, amountCents, currency }: Deposit,
  order?: OrderSummary,
): string {
  const subject =
    order?.number ??
    fold(text)
      .split(/[^a-z0-9]+/)
      .sort()
      .join('');
  return hash('sha256', JSON.stringify([readingsOf(date), amountCents, currency, subject])).slice(
    0,
    32,
  );
}

/** Gives each deposit the order that it names, and a key that it keeps from upload to upload. */
export async function identifyDeposits(
  tables: Tables,
  deposits: Deposit[],
): Promise<IdentifiedDeposit[]> {
  const numbers = new Set(deposits.flatMap(({ orderNumbers }) => orderNumbers));
  const orders = new Map(
    (await tables.orders.byNumbers([...numbers])).map((row) => [row.number, row]),
  );

  const timesSeen = new Map<string, number>();
  const identified: IdentifiedDeposit[] = [];
  for await (const deposit of inTurns(deposits)) {
    const { orderNumbers, ...facts } = deposit;
    const named = orderNumbers.flatMap((number) => orders.get(number) ?? []);
    const order = named.find((row) => paysInFull(deposit, row)) ?? named[0];

    const fingerprint = fingerprintOf(deposit, order);
    const occurrence = (timesSeen.get(fingerprint) ?? 0) + 1;
    timesSeen.set(fingerprint, occurrence);
    identified.push({ ...facts, order, key: `${LINE_KEY_PREFIX}${fingerprint}-${occurrence}` });
  }
  return identified;
}
