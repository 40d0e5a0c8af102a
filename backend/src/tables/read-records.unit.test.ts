import { LIMITS } from '@jabita/core/limits';
import { expect, test } from 'vitest';
import { readRecords } from './read-records';
import { workbook } from './test/files';

const HEADER = ['sku', 'name_es', 'price_eur'];
const COFFEE = ['cafe', 'Café, molido', '21.45'];

async function read(file) {
  const { records } = await readRecords(Buffer.from(file), 'sku', HEADER);
  return records.map(({ cells }) => HEADER.map((name) => cells.get(name)));
}

test.each([
  ['commas', 'sku,name_es,price_eur\ncafe,"Café, molido",21.45\n'],
  ['semicolons and a byte-order mark', '\ufeffsku;name_es;price_eur\r\ncafe;Café, molido;21.45'],
  ['tabs and capitals', 'PRICE_EUR\tSKU\tName ES\r21.45\t cafe \tCafé, molido'],
  [
    'titles and empty rows',
    'Precios, enero, 2027\n\nsku;name_es;price_eur;\n;;;\ncafe;Café, molido;21.45;\n;;;',
  ],
  [
    'a workbook with a cover sheet',
    workbook([['Notas']], [['Precios'], [], HEADER, ['cafe', 'Café, molido', 19.5 * 1.1]]),
  ],
])('a table with %s reads like a clean one', async (_, file) => {
  expect(await read(file)).toEqual([COFFEE]);
});

test.each([
  ['not_utf8', 1, Buffer.from('sku,name_es\ncafe,Café', 'latin1')],
  ['not_utf8', 1, Buffer.from('sku,name_es\nsal,Sal', 'utf16le')],
  ['missing_column', 1, 'code,name_es\ncafe,Café'],
  ['unknown_column', 2, 'Precios\nsku,prize_eur\ncafe,5'],
  ['duplicate_column', 1, 'sku,price_eur,Price EUR\ncafe,5,6'],
  ['broken_quotes', 3, 'sku,name_es\n\ncafe,"Café\nsal,Sal'],
  ['too_wide', 2, `sku,name_es\n${'a,'.repeat(200)}`],
  ['unreadable', 1, workbook([HEADER]).slice(0, 100)],
  ['several_sheets', 1, workbook([HEADER, COFFEE], [HEADER, COFFEE])],
  ['formula_error', 2, workbook([HEADER, ['cafe', '#N/A', 5]])],
])('a refusal names %s at row %i', async (problem, row, file) => {
  await expect(read(file)).rejects.toMatchObject({ details: { rows: [{ problem, row }] } });
});

test('a table may have as many rows as the limit, and no more', async () => {
  const table = (rows) => `Precios\nsku\n${'a\n'.repeat(rows)}`;
  expect(await read(table(LIMITS.tableRows))).toHaveLength(LIMITS.tableRows);
  await expect(read(table(LIMITS.tableRows + 1))).rejects.toMatchObject({ code: 'too_large' });
});

test.each([
  ['unpacks to a huge size', () => ' '.repeat(45e6)],
  ['has a cell in the far corner', () => '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'],
])('a small workbook that %s is refused', async (_, sheet) => {
  await expect(read(workbook(sheet()))).rejects.toMatchObject({ code: 'too_large' });
});
