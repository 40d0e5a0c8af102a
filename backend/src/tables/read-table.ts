import { fold } from '@jabita/core/text';
import { readCsv } from './csv';
import { invalidFile, type Problem } from './problems';
import { checkRowCount, TITLE_ROWS, type IsHeader, type Row } from './rows';
import { isWorkbook, readWorkbook } from './workbook';

export interface Table {
  header: Row | undefined;
  /** What stands under the header, or everything when there is none. */
  rows: Row[];
}

/** "Price_EUR", "price (€)" and "priceEur" are all "price eur". */
export function wordsOf(heading: string): string {
  return fold(heading.replace(/(?<=[a-z]{2})(?=[A-Z])/g, ' '))
    .replace('€', ' eur')
    .replace('$', ' usd')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

function tableOf(rows: Row[], isHeader: IsHeader): Table {
  const at = rows.slice(0, TITLE_ROWS).findIndex(({ cells }) => isHeader(cells));
  checkRowCount(rows.length - at - 1);
  return { header: rows[at], rows: rows.slice(at + 1) };
}

/** Reads CSV or .xlsx, whatever the file's name, as trimmed text without titles or empty rows. */
export async function readTable(bytes: Buffer, isHeader: IsHeader): Promise<Table> {
  if (!isWorkbook(bytes)) return tableOf(await readCsv(bytes, isHeader), isHeader);

  const sheets = (await readWorkbook(bytes))
    .filter(({ rows }) => rows.length > 0)
    .map(({ name, rows }) => ({ name, ...tableOf(rows, isHeader) }));
  const headed = sheets.filter(({ header }) => header);
  const tables = headed.length > 0 ? headed : sheets;
  if (tables.length > 1) {
    throw invalidFile({
      problem: 'several_sheets',
      value: tables.map(({ name }) => name).join(', '),
    });
  }
  return tables[0] ?? { header: undefined, rows: [] };
}

/** A cell under no heading usually means that a comma split a value and shifted the rest. */
export function strayCell(columns: unknown[], { number, cells }: Row): Problem | undefined {
  const value = cells.find((cell, index) => cell && !columns[index]);
  return value ? { row: number, column: '', problem: 'extra_cell', value } : undefined;
}
