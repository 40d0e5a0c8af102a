import { fold } from '@jabita/core/text';
import type { Row } from '../tables/rows';
import { MONEY_IN, MONEY_OUT, type Column } from './columns';

const OUTGOING_AMOUNT = /^\D*[-−–(]|(-|[^a-z](dr|db|d))$/i;

type Direction = 'in' | 'out';

function directionOfWord(word: string): Direction | undefined {
  if (MONEY_IN.test(word)) return 'in';
  return MONEY_OUT.test(word) ? 'out' : undefined;
}

/** Reads "D", "Haber", "ACH_CREDIT" or "Transferencia emitida". */
export function directionOf(cell: string): Direction | undefined {
  const text = fold(cell);
  return [text, ...(text.match(/[a-z]{2,}/g) ?? [])].map(directionOfWord).find(Boolean);
}

export function isOutgoingAmount(cell: string): boolean {
  return OUTGOING_AMOUNT.test(cell);
}

function isMostlyMarks(cells: string[]): boolean {
  const marks = cells.filter((cell) => directionOfWord(fold(cell).replace('.', '')));
  // A bank may also fill a column that it has no use for with dashes.
  return marks.length > cells.length / 2 && marks.some((mark) => mark !== '-');
}

/**
 * Marks the column that says which way the money went, whatever its heading. One that says so
 * only on some lines counts when no sign or debit column does.
 */
export function withDirection(columns: Column[], rows: Row[]): Column[] {
  if (columns.some(({ role }) => role === 'direction')) return columns;

  const amountAt = columns.findIndex(({ role }) => role === 'amount');
  const moves = rows.filter(({ cells }) => cells[amountAt]);
  const cellsAt = (at: number): string[] => moves.map(({ cells }) => cells[at] ?? '');
  const isSigned =
    columns.some(({ role }) => role === 'debit') || cellsAt(amountAt).some(isOutgoingAmount);

  const found = columns.find(({ role }, at) => {
    if (role !== 'text' && role !== 'type') return false;
    const cells = cellsAt(at);
    if (isSigned) return cells.every(directionOf) && isMostlyMarks(cells);
    return isMostlyMarks(cells) || (role === 'type' && cells.some(directionOf));
  });
  return columns.map((column) => (column === found ? { ...column, role: 'direction' } : column));
}
