import { Html } from '@jabita/core/html';

/** Black on white, and several slips to a sheet: toner and paper are scarce. */
export const PAPER_STYLE = new Html(`
  @page { margin: 12mm }
  body { margin: 0; font: 11pt/1.35 system-ui, sans-serif; color: black; overflow-wrap: anywhere }
  h1, h2, p { margin: 0 }
  h1, h2 { font-size: 17pt }
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 4mm; margin-bottom: 2mm }
  table { width: 100%; border-collapse: collapse }
  caption { caption-side: bottom; padding-top: 1mm; text-align: right; font-weight: bold }
  tr, .slip { break-inside: avoid }
  td { padding: 1mm; border-bottom: 0.5pt solid gray; vertical-align: baseline }
  .narrow { width: 1%; white-space: nowrap; text-align: right }
  .box { display: inline-block; width: 3mm; height: 3mm; border: 1pt solid }
  .tag { padding: 0.6mm 1.5mm; border: 1pt solid; border-radius: 1mm; font-size: 9pt; text-transform: uppercase; vertical-align: middle }
  .numbers { margin-bottom: 2mm }
  .slip { margin-top: 7mm; padding-top: 6mm; border-top: 1pt dashed }
  .halves { display: grid; grid-template-columns: 1fr 1fr; gap: 6mm; align-items: start }
  .where { display: grid; gap: 1.5mm }
  .name { font-size: 13pt }
  .note { padding: 1.5mm 2mm; border: 1pt solid; border-radius: 1mm; white-space: pre-line }
  footer { display: flex; gap: 6mm; margin-top: 13mm; font-size: 9pt }
  footer p { flex: 1; border-top: 1pt solid }
`);
