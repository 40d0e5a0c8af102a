import type { Table } from '../tables/read-table';
import { TITLE_ROWS, type Row } from '../tables/rows';
import { isDate } from './bank-dates';
import { orderNumbersIn } from './order-numbers';

const WORD = /\p{L}{4}/u;
const BALANCE =
  /^((opening|closing|beginning|starting|ending|previous|available) balance|balance (brought |carried )?forward|saldo (inicial|final|anterior|actual|disponible))\b/i;
const TOTAL = /^((sub|grand )?total(s|es)?|sumas?|saldo|balance)\b/i;

/** Leaves out balances, totals, page notes and repeated headers, but no row that names an order. */
export function movementsIn({ header, rows }: Table): Row[] {
  const headings = header?.cells.join('');
  const hasDates = rows.slice(0, TITLE_ROWS).some(({ cells }) => cells.some(isDate));

  return rows.filter(({ cells }) => {
    const says = (label: RegExp): boolean => cells.some((cell) => label.test(cell));
    if (orderNumbersIn(cells.join('')).length > 0) return true;
    if (says(BALANCE) || cells.join('') === headings) return false;
    if (says(WORD) && cells.filter(Boolean).length === 1) return false;

    // A payer can be called "Total Wine", but that line has a date.
    const looksLikeSum = says(TOTAL) || (hasDates && !says(WORD));
    return !looksLikeSum || cells.some(isDate);
  });
}
