import type { Currency } from '@jabita/core/money';
import { refuseIfAny, type Problem } from '../tables/problems';
import { readTable, strayCell } from '../tables/read-table';
import { inTurns, type Row } from '../tables/rows';
import { isDate } from './bank-dates';
import { headedColumns, isStatementHeader } from './columns';
import { withDirection } from './direction';
import { orderNumbersIn } from './order-numbers';
import { readDeposit, type Deposit } from './read-deposit';
import { unheadedColumns } from './unheaded-columns';

const BALANCE =
  /^((opening|closing|beginning|starting|ending|previous|available) balance|balance (brought |carried )?forward|saldo (inicial|final|anterior|actual|disponible))\b/i;
const TOTAL = /^((sub|grand )?total(s|es)?|sumas?|saldo|balance)\b/i;

/** A payer can be called "Total Wine", but that line has a date. */
function isSummary({ cells }: Row): boolean {
  const says = (label: RegExp): boolean => cells.some((cell) => label.test(cell));
  const isLabelled = says(BALANCE) || (says(TOTAL) && !cells.some(isDate));
  return isLabelled && orderNumbersIn(cells.join('')).length === 0;
}

/** The incoming lines of a bank's export. A currency that the file states wins over the account's. */
export async function readDeposits(bytes: Buffer, accountCurrency: Currency): Promise<Deposit[]> {
  const { header, rows } = await readTable(bytes, isStatementHeader);
  const moves = rows.filter((row) => !isSummary(row));
  const columns = withDirection(header ? headedColumns(header) : unheadedColumns(moves), moves);

  const deposits: Deposit[] = [];
  const problems: Problem[] = [];
  for await (const row of inTurns(moves)) {
    const line = strayCell(columns, row) ?? readDeposit(row, columns, accountCurrency);
    if (line && 'problem' in line) problems.push(line);
    else if (line) deposits.push(line);
  }
  refuseIfAny(problems);
  return deposits;
}
