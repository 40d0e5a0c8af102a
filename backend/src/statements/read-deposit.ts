import type { Currency } from '@jabita/core/money';
import type { TableProblemCode } from '@jabita/core/table-problems';
import { currencyNamedIn, parseAmount } from '@jabita/core/typed-amount';
import type { Problem } from '../tables/problems';
import type { Row } from '../tables/rows';
import type { Column, Role } from './columns';
import { directionOf, isOutgoingAmount } from './direction';
import { orderNumbersIn } from './order-numbers';

const NOT_ARRIVED =
  /pend|revert|revers|declin|fail|cancel|reject|return|rechaz|anulad|devuelt|fallid/i;
const CREDIT_MARK = /(cr|h)$/i;

/** A line of incoming money. */
export interface Deposit {
  row: number;
  date: string;
  text: string;
  amountCents: number;
  currency: Currency;
  orderNumbers: string[];
}

function joined(cells: string[]): string {
  const telling = cells.filter((cell) => /[\p{L}\d]/u.test(cell));
  return telling.join(' · ').normalize('NFKC').replace(/\s+/g, ' ');
}

/** Gives nothing for a line that brought no money in. */
export function readDeposit(
  { number: row, cells }: Row,
  columns: Column[],
  accountCurrency: Currency,
): Deposit | Problem | undefined {
  const all = (role: Role): string[] => cells.filter((_, at) => columns[at]?.role === role);
  const cell = (role: Role): string => all(role)[0] ?? '';
  const heading = (role: Role): string | undefined =>
    columns.find((column) => column.role === role)?.heading;
  const wrong = (role: Role, problem: TableProblemCode): Problem => ({
    row,
    column: heading(role) ?? '',
    problem,
    value: cell(role),
  });

  const direction = heading('direction') === undefined ? 'in' : directionOf(cell('direction'));
  if (direction === 'out' || isOutgoingAmount(cell('amount')) || NOT_ARRIVED.test(cell('status')))
    return;

  const text = joined(all('text')) || cell('type');
  const orderNumbers = orderNumbersIn(text + cell('type'));
  if (!cell('amount')) {
    const isCutShort = !cell('debit') && orderNumbersIn(cells.join('')).length > 0;
    return isCutShort ? wrong('amount', 'required') : undefined;
  }

  const amount = parseAmount(cell('amount').replace(CREDIT_MARK, ''));
  if ('problem' in amount) return wrong('amount', amount.problem);
  if (amount.cents <= 0) return;
  if (!direction) return wrong('direction', 'unknown_direction');

  const stated = currencyNamedIn(cell('currency') || (heading('amount') ?? ''));
  if (cell('currency') && !stated) return wrong('currency', 'wrong_currency');
  if (stated && amount.currency && stated !== amount.currency)
    return wrong('amount', 'wrong_currency');

  const currency = amount.currency ?? stated ?? accountCurrency;
  return { row, date: cell('date'), text, amountCents: amount.cents, currency, orderNumbers };
}
