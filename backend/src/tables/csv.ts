import { isUtf8 } from 'node:buffer';
import { invalidFile } from './problems';
import { addRow, MAX_COLUMNS, TITLE_ROWS, type IsHeader, type Row } from './rows';

// Commas go last, since they also stand in text and in amounts.
const DELIMITERS = ['\t', ';', ',', '|'];
const OPENING_CHARS = 65_536;
const BYTE_ORDER_MARK = '\ufeff';
// Text that already looks escaped is escaped again, so that reading takes off exactly one mark.
const FORMULA = /^'*[=+\-@\t\r]/;
const FORMULA_ESCAPE = /^'(?='*[=+\-@])/;

export async function readCsv(bytes: Buffer, isHeader: IsHeader): Promise<Row[]> {
  if (!isUtf8(bytes) || bytes.includes(0)) throw invalidFile({ problem: 'not_utf8' });
  const { default: papa } = await import('papaparse');
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n').trimEnd();

  const fits = DELIMITERS.map((delimiter) => {
    const { data } = papa.parse<string[]>(text.slice(0, OPENING_CHARS), {
      delimiter,
      preview: TITLE_ROWS,
    });
    const hasHeader = data.some((cells) => isHeader(cells.slice(0, MAX_COLUMNS)));
    return hasHeader ? Infinity : data.filter((cells) => cells.length > 1).length;
  });

  const rows: Row[] = [];
  let number = 0;
  papa.parse<string[]>(text, {
    delimiter: DELIMITERS[fits.indexOf(Math.max(...fits))],
    step({ data, errors }) {
      number += 1;
      if (errors.length > 0) throw invalidFile({ problem: 'broken_quotes' }, number);
      addRow(
        rows,
        number,
        data.map((cell) => cell.replace(FORMULA_ESCAPE, '')),
      );
    },
  });
  return rows;
}

/** Excel needs the byte-order mark to show accents. Text that looks like a formula stays text. */
export async function writeCsv(rows: string[][]): Promise<string> {
  const { default: papa } = await import('papaparse');
  return `${BYTE_ORDER_MARK}${papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}
