import { parseAmount } from '@jabita/core/typed-amount';
import { invalidFile } from '../tables/problems';
import type { Row } from '../tables/rows';
import { isDate } from './bank-dates';
import type { Column, Role } from './columns';

const SAMPLED_ROWS = 200;

function centsOf(cell = ''): number {
  const amount = parseAmount(cell);
  return 'cents' in amount ? amount.cents : NaN;
}

/** Whether the balance moves by each of the amounts, with the oldest or the newest line first. */
function explains(amounts: string[], balances: string[]): boolean {
  return [-1, 1].some((towardsOlder) => {
    const fits = amounts.flatMap((amount, at) => {
      const older = balances[at + towardsOlder];
      return older && centsOf(amount)
        ? centsOf(balances[at]) - centsOf(older) === centsOf(amount)
        : [];
    });
    return fits.length > 0 && fits.every(Boolean);
  });
}

function roleByContent(column: string[]): Role {
  const cells = column.filter(Boolean);
  if (cells.length === 0) return 'text';
  if (cells.every(isDate)) return 'date';
  const codes = Intl.supportedValuesOf('currency');
  if (cells.every((cell) => codes.includes(cell))) return 'currency';
  // Whole numbers alone are cheque or reference numbers.
  const isMoney =
    cells.some((cell) => /\D/.test(cell)) && cells.every((cell) => !isNaN(centsOf(cell)));
  return isMoney ? 'balance' : 'text';
}

/** Of several columns of money, only a running balance can prove which one is coming in. */
export function unheadedColumns(rows: Row[]): Column[] {
  const sample = rows.slice(0, SAMPLED_ROWS);
  const width = Math.max(0, ...rows.map(({ cells }) => cells.length));
  const columns = Array.from({ length: width }, (_, at) =>
    sample.map(({ cells }) => cells[at] ?? ''),
  );

  const money = columns.filter((column) => roleByContent(column) === 'balance');
  const isIncoming = (column: string[]): boolean =>
    column.some((cell) => centsOf(cell) > 0) &&
    money.some((other) => other !== column && explains(column, other));
  const [amounts, rival] = money.length === 1 ? money : money.filter(isIncoming);
  const isDated = columns.some((column) => roleByContent(column) === 'date');
  if (!amounts || rival || !isDated)
    throw invalidFile({ problem: 'missing_column', value: 'Importe / Amount' });

  return columns.map((column) => ({
    heading: '',
    role: column === amounts ? 'amount' : roleByContent(column),
  }));
}
