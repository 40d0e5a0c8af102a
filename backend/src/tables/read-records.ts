import { fold } from '@jabita/core/text';
import { invalidTable, refuseIfAny, type Fault, type Problem } from './problems';
import { readTable, strayCell, wordsOf } from './read-table';
import type { Row } from './rows';

export interface TableRecord {
  row: number;
  /** By column name, for the columns that the file has. */
  cells: Map<string, string>;
  /** What is wrong with the row as a whole. */
  problem: Problem | undefined;
}

export interface Records {
  records: TableRecord[];
  /** Places a fault under the heading as the file spells it. */
  locate(row: number, column: string, fault: Fault): Problem;
}

function headerProblems({ number, cells }: Row, names: (string | undefined)[]): Problem[] {
  return cells.flatMap((heading, index): Problem[] => {
    const place = { row: number, column: heading, value: heading };
    if (!names[index]) return heading ? [{ ...place, problem: 'unknown_column' }] : [];
    return names.indexOf(names[index]) < index ? [{ ...place, problem: 'duplicate_column' }] : [];
  });
}

/** Reads a table that has some of the known columns, in any order, and one row for each key. */
export async function readRecords(bytes: Buffer, key: string, known: string[]): Promise<Records> {
  const byWords = new Map(known.map((name) => [wordsOf(name), name]));
  const nameOf = (heading: string): string | undefined => byWords.get(wordsOf(heading));
  const { header, rows } = await readTable(bytes, (cells) => cells.map(nameOf).includes(key));
  if (!header) throw invalidTable([{ row: 1, column: key, problem: 'missing_column', value: key }]);

  const names = header.cells.map(nameOf);
  refuseIfAny(headerProblems(header, names));
  const locate: Records['locate'] = (row, column, fault) => ({
    row,
    column: header.cells[names.indexOf(column)] ?? column,
    ...fault,
  });

  const seen = new Set<string>();
  const records = rows.map((row): TableRecord => {
    const cells = new Map<string, string>();
    names.forEach((name, index) => name && cells.set(name, row.cells[index] ?? ''));
    const value = cells.get(key) ?? '';
    const keyProblem =
      !value || seen.has(fold(value))
        ? locate(row.number, key, { problem: value ? 'duplicate' : 'required', value })
        : undefined;
    seen.add(fold(value));
    return { row: row.number, cells, problem: strayCell(names, row) ?? keyProblem };
  });
  return { records, locate };
}
