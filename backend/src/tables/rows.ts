import { setImmediate } from 'node:timers/promises';
import { LIMITS } from '@jabita/core/limits';
import { tooLarge } from '../http/api-error';
import { invalidFile } from './problems';

/** How far down a header is looked for. */
export const TITLE_ROWS = 50;
const EMPTY_ROWS = 100_000;
const ROWS_PER_TURN = 100;
export const MAX_COLUMNS = 100;

export interface Row {
  /** As a spreadsheet shows it, counting titles and empty rows. */
  number: number;
  cells: string[];
}

export type IsHeader = (cells: string[]) => boolean;

export function checkRowCount(count: number): void {
  if (count > LIMITS.tableRows) throw tooLarge(LIMITS.tableRows, 'rows');
}

/** Skips an empty row, and stops the reading as soon as the table cannot be within its limit. */
export function addRow(rows: Row[], number: number, typed: string[]): void {
  if (typed.findLastIndex(Boolean) >= MAX_COLUMNS)
    throw invalidFile({ problem: 'too_wide', limit: MAX_COLUMNS }, number);
  const cells = typed.slice(0, MAX_COLUMNS).map((cell) => cell.trim());
  if (cells.some(Boolean)) rows.push({ number, cells });
  checkRowCount(Math.max(rows.length - TITLE_ROWS, number - EMPTY_ROWS));
}

/** Lets other requests be answered while a long table is worked through. */
export async function* turnsOf<Item>(items: Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += ROWS_PER_TURN) {
    await setImmediate();
    yield items.slice(start, start + ROWS_PER_TURN);
  }
}

export async function* inTurns<Item>(items: Item[]): AsyncGenerator<Item> {
  for await (const turn of turnsOf(items)) yield* turn;
}
