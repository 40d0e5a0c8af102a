import { ApiError } from '../http/api-error';
import { checkWorkbook } from './check-workbook';
import { invalidFile } from './problems';
import { addRow, type Row } from './rows';

// What a spreadsheet itself keeps; further digits are the noise of binary fractions.
const SIGNIFICANT_DIGITS = 15;

export interface Sheet {
  name: string;
  rows: Row[];
}

export function isWorkbook(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}

function textOf(cell: unknown): string {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '';
  if (typeof cell === 'number') return String(Number(cell.toPrecision(SIGNIFICANT_DIGITS)));
  return typeof cell === 'string' || typeof cell === 'boolean' ? String(cell) : '';
}

function refuse(error: unknown): never {
  throw error instanceof ApiError ? error : invalidFile({ problem: 'unreadable' });
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  await checkWorkbook(bytes).catch(refuse);
  const { default: readSheets } = await import('read-excel-file/node');
  const sheets = await readSheets(bytes).catch(refuse);
  return sheets.map(({ sheet, data }) => {
    const rows: Row[] = [];
    data.forEach((cells, index) => addRow(rows, index + 1, cells.map(textOf)));
    return { name: sheet, rows };
  });
}
