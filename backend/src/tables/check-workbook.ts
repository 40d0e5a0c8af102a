import { text } from 'node:stream/consumers';
import { LIMITS } from '@jabita/core/limits';
import { tooLarge } from '../http/api-error';
import { invalidFile } from './problems';

// The longest allowed price list takes about half of each.
const UNPACKED_BYTES = 40 * 1024 * 1024;
const GRID_CELLS = 600_000;
const SHEET_ROWS = 2 ** 20;

const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>]*(?<!\/)>/g;
const ERROR_CELL = /\st=["']e["']/;
const ROW = /<(?:\w+:)?row\s[^<>]*?\br=["'](\d+)/g;

function checkWithin(limit: number, size: number): void {
  if (size > limit) throw tooLarge(LIMITS.tableRows, 'rows');
}

function columnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** Returns how many cells the reader will make: it fills in every gap. */
function checkSheet(xml: string): number {
  let [width, height] = [0, 0];
  for (const [tag, letters = '', row] of xml.matchAll(FILLED_CELL)) {
    // The reader gives #N/A as an empty cell, which in a price list means out of stock.
    if (ERROR_CELL.test(tag))
      throw invalidFile({ problem: 'formula_error', value: `${letters}${row}` }, Number(row));
    width = Math.max(width, columnNumber(letters));
    height = Math.max(height, Number(row));
  }
  for (const [, row] of xml.matchAll(ROW)) checkWithin(SHEET_ROWS, Number(row));
  return width * height;
}

/** The reader holds a whole workbook in memory, and a small file can unpack to gigabytes. */
export async function checkWorkbook(bytes: Buffer): Promise<void> {
  const { fromBufferPromise } = await import('yauzl');
  const zip = await fromBufferPromise(bytes);
  let [unpacked, cells] = [0, 0];
  for await (const entry of zip.eachEntry()) {
    // yauzl stops an entry that outgrows the size it declares.
    checkWithin(UNPACKED_BYTES, (unpacked += entry.uncompressedSize));
    const content = await text(await zip.openReadStreamPromise(entry));
    if (content.includes('sheetData')) checkWithin(GRID_CELLS, (cells += checkSheet(content)));
  }
}
