import { html } from '@jabita/core/html';
import { strToU8, zipSync } from 'fflate';

const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export function upload(client, url, content) {
  const form = new FormData();
  form.set('file', new Blob([content]), 'upload');
  return client.call('POST', url, form);
}

function cellXml(value, column, row) {
  const letter = (index) => String.fromCharCode(65 + index);
  const place = `r="${column < 26 ? '' : 'A'}${letter(column % 26)}${row + 1}"`;
  if (typeof value === 'number') return `<c ${place}><v>${value}</v></c>`;
  if (value === '#N/A') return `<c ${place} t="e"><v>#N/A</v></c>`;
  return value ? `<c ${place} t="inlineStr"><is><t>${html`${value}`.markup}</t></is></c>` : '';
}

function sheetXml(rows) {
  const rowXml = (cells, row) =>
    `<row r="${row + 1}">${cells.map((value, column) => cellXml(value, column, row)).join('')}</row>`;
  return `<worksheet><sheetData>${Array.isArray(rows) ? rows.map(rowXml).join('') : rows}</sheetData></worksheet>`;
}

/** Each sheet is rows of cells, or the XML of its rows. */
export function workbook(...sheets) {
  const each = (xmlOf) => sheets.map((_, at) => xmlOf(at + 1)).join('');
  const files = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATIONS}"><sheets>${each((n) => `<sheet name="Hoja${n}" sheetId="${n}" r:id="r${n}"/>`)}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${each((n) => `<Relationship Id="r${n}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}</Relationships>`,
    ],
    ...sheets.map((rows, at) => [`xl/worksheets/sheet${at + 1}.xml`, sheetXml(rows)]),
  ];
  return zipSync(Object.fromEntries(files.map(([path, xml]) => [path, strToU8(xml)])), {
    level: 1,
  });
}
