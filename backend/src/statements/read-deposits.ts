import type { Currency } from '@jabita/core/money';
import { refuseIfAny, type Problem } from '../tables/problems';
import { readTable, strayCell } from '../tables/read-table';
import { inTurns } from '../tables/rows';
import { headedColumns, isStatementHeader } from './columns';
import { withDirection } from './direction';
import { movementsIn } from './movements';
import { readDeposit, type Deposit } from './read-deposit';
import { unheadedColumns } from './unheaded-columns';

/** The incoming lines of a bank's export. A currency that the file states wins over the account's. */
export async function readDeposits(bytes: Buffer, accountCurrency: Currency): Promise<Deposit[]> {
  const { header, rows } = await readTable(bytes, isStatementHeader);
  const moves = movementsIn({ header, rows });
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
