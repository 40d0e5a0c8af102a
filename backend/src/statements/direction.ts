import { fold } from '@jabita/core/text';
import type { Row } from '../tables/rows';
import { MONEY_IN, MONEY_OUT, type Column } from './columns';

const OUTGOING_AMOUNT = /^\D*[-−–(]|(-|\b(dr|db|d))$/i;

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

/**
 * Marks the column that says which way the money went, whatever its heading. A "Type" that says
 * so only on some lines counts when no sign or debit column does.
 */
export function withDirection(columns: Column[], rows: Row[]): Column[] {
  if (columns.some(({ role }) => role === 'direction')) return columns;

  const amountAt = columns.findIndex(({ role }) => role === 'amount');
  const moves = rows.filter(({ cells }) => cells[amountAt]);
  const valuesAt = (at: number): string[] => [
    ...new Set(moves.map(({ cells }) => cells[at] ?? '')),
  ];
  const isSigned =
    columns.some(({ role }) => role === 'debit') || valuesAt(amountAt).some(isOutgoingAmount);

  const found =
    columns.find(
      ({ role }, at) =>
        ['text', 'type'].includes(role) &&
        valuesAt(at).every((cell) => directionOfWord(fold(cell))),
    ) ??
    columns.find(({ role }, at) => !isSigned && role === 'type' && valuesAt(at).some(directionOf));
  return columns.map((column) => (column === found ? { ...column, role: 'direction' } : column));
}
