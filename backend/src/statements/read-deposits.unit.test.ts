import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { workbook } from '../tables/test/files';
import { readDeposits } from './read-deposits';

const read = (file) => readDeposits(Buffer.from(file), 'EUR');
const summary = async (file) =>
  (await read(file)).map(({ amountCents, orderNumbers }) =>
    [amountCents, ...orderNumbers].join(' '),
  );

test.each([
  ['spain.csv', ['4760 JB7K4Q2M', '111300 JB5NC8WD', '3130']],
  ['us.csv', ['5840 JB2XR6HE', '3590']],
  ['us-two-columns.csv', ['102400 JB3HW8RC']],
])('%s gives its incoming lines alone', async (name, expected) => {
  expect(
    await summary(readFileSync(new URL(`../../../dev/statements/${name}`, import.meta.url))),
  ).toEqual(expected);
});

test.each([
  [
    'debit and credit columns',
    'Fecha;Concepto;Debe;Haber\n5/1/27;jb-7k4q-2m;0,00;47,60\n5/1/27;Luz;9,00;0,00',
  ],
  ['a column for the direction', 'Importe;D/H;Concepto\n47,60;H;JB7K4Q2M\n9,00;D;Luz'],
  [
    'a type and no signs',
    'Date,Type,Amount,Memo\n1/5/27,ACH_CREDIT,47.60,JB7K4Q2M\n1/5/27,Debit card,9.00,Fuel',
  ],
  ['a direction under an unknown heading', 'Memo,Flow,Amount\nJB7K4Q2M,Cr.,47.60\nFuel,Dr.,9.00'],
  ['dashes in an unused column', 'Concepto;Referencia;Importe\nJB7K4Q2M;-;47,60'],
  ['marks after the amounts', 'Date,Memo,Amount\n1/5/27,JB7K4Q2M,47.60 CR\n1/5/27,Fuel,9.00DR'],
  [
    'totals and balances',
    'Ingresos;47,60\nF. Valor;Concepto;Importe (€)\n1/1/27;Saldo inicial;900,00\n5/1/27;JB7K4Q2M;47,60\n;Total;47,60\nPágina 1',
  ],
  ['a bare sum at the foot', 'Fecha;Concepto;Importe\n5/1/27;JB7K4Q2M;47,60\n;;47,60'],
  [
    'a header on each page',
    'Importe;Concepto\n-9,00;Luz\nPágina 2\nImporte;Concepto\n47,60;JB7K4Q2M',
  ],
  [
    'money that has not arrived',
    'Reference,Amount,State\nJB7K4Q2M,47.60,COMPLETED\nJB5NC8WD,20.00,PENDING',
  ],
  [
    'no header',
    '"01/05/2027","47.60","*","","ZELLE JB7K4Q2M"\n"01/05/2027","-9.00","*","1041","CHECK"',
  ],
  ['no header but a balance', '5 ene 2027;Luz;100,00;-9,00\n6 ene 2027;JB7K4Q2M;147,60;47,60'],
  [
    'the form of a workbook',
    workbook([['Movimientos'], ['Concepto', 'Importe'], ['JB7K4Q2M', 47.6], ['Luz', -9]]),
  ],
])('a statement with %s gives its one deposit', async (_, file) => {
  expect(await summary(file)).toEqual(['4760 JB7K4Q2M']);
});

test('initials before an order number do not hide it', async () => {
  const [{ orderNumbers }] = await read('Payer,Memo,Amount\nAna J.B.,jb 7k4q2m,5.00');
  expect(orderNumbers).toContain('JB7K4Q2M');
});

test.each([
  'Memo,Amount,Currency\nx,5.00,USD',
  'Memo,Amount (USD)\nx,5.00',
  'Memo,Amount\nx,$5.00',
])('dollars in %j are not taken for euros', async (file) => {
  expect(await read(file)).toMatchObject([{ amountCents: 500, currency: 'USD' }]);
});

test.each([
  ['amount_ambiguous', 'Concepto;Importe\nx;1.113'],
  ['extra_cell', 'Concepto,Importe\nx,47,60'],
  ['required', 'Concepto,Importe\nJB7K4Q2M'],
  ['wrong_currency', 'Memo,Amount,Currency\nx,5.00,GBP'],
  ['unknown_direction', 'Memo,Type,Amount\nx,Credit,5.00\ny,Transfer,6.00'],
  ['duplicate_column', 'Memo,Amount,Importe\nx,5.00,6.00'],
  ['missing_column', '1/5/2027,x,5.00,\n1/6/2027,y,,6.00'],
  ['missing_column', 'Date,Memo,Debit\n1/5/2027,Refund JB7K4Q2M,47.60'],
  ['missing_column', 'sku,price_eur\narroz,5.00'],
])('a doubtful statement is refused with %s', async (problem, file) => {
  await expect(read(file)).rejects.toMatchObject({ details: { rows: [{ problem }] } });
});
