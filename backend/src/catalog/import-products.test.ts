import { LIMITS } from '@jabita/core/limits';
import { expect, test } from 'vitest';
import { upload } from '../tables/test/files';
import { refusal, succeeded } from '../test/client';
import { somePhoto } from '../test/photos';
import { openShop } from '../test/shop';

async function openCatalog(fields) {
  const shop = await openShop();
  const [rice, staff] = [await shop.addProduct({ sku: 'arroz', ...fields }), await shop.staff()];
  return {
    rice,
    staff,
    products: () => staff.get('/staff/products'),
    send: (file, query = '') => upload(staff, `/staff/products/import${query}`, file),
  };
}

test('a list of one price changes only that price', async () => {
  const { send, products } = await openCatalog();
  const [before] = await products();
  expect(succeeded(await send('SKU;Price (€)\nArroz;19,50 €'))).toMatchObject({
    created: 0,
    updated: 1,
  });
  expect(await products()).toEqual([{ ...before, priceEurCents: 1950 }]);
});

test('a dry run shows each change, old and new, and makes none', async () => {
  const { send, products } = await openCatalog();
  const before = await products();

  const { changes } = succeeded(
    await send('sku,unit,price_usd,Holguín,granma\narroz,5 lb,12,,4', '?dryRun=true'),
  );

  expect(changes).toMatchObject([{ row: 2, sku: 'arroz', action: 'updated' }]);
  expect(changes[0].fields).toEqual([
    { column: 'price_usd', from: '11.00', to: '12.00' },
    { column: 'granma', from: '20', to: '4' },
    { column: 'holguin', from: '20', to: '' },
  ]);
  expect(await products()).toEqual(before);
});

test('one bad row among 300 is named, and nothing changes until it is mended', async () => {
  const { send, products } = await openCatalog();
  const rows = Array.from(
    { length: 300 },
    (_, n) => `p${n},Despensa,Sal,Salt,1 kg,${n === 200 ? '1.234' : 2},3`,
  );
  const list = ['sku,category,name_es,name_en,unit,price_eur,price_usd', ...rows].join('\n');

  expect(await send(list)).toMatchObject(
    refusal(422, 'invalid_table', {
      rows: [
        { row: 202, column: 'price_eur', cause: expect.stringContaining('"1.234" is ambiguous') },
      ],
    }),
  );
  expect(await products()).toHaveLength(1);

  expect(succeeded(await send(list.replace('1.234', '1.23')))).toMatchObject({ created: 300 });
  expect(await products()).toHaveLength(301);
});

test('a doubtful cell is named instead of being guessed at', async () => {
  const { send } = await openCatalog();
  const cases = [
    ['price_eur', '$19.50', { problem: 'wrong_currency' }],
    ['price_eur', '', { problem: 'required' }],
    ['price_usd', '-4', { problem: 'too_small', limit: 0.01 }],
    ['price_usd', '10000', { problem: 'too_big', limit: 9999.99 }],
    ['name_es', '', { problem: 'required' }],
    ['category', 'toys', { problem: 'unknown_category' }],
    ['active', 'maybe', { problem: 'not_yes_or_no' }],
    ['granma', '2.5', { problem: 'not_whole_number' }],
  ];
  for (const [column, value, expected] of cases) {
    const { body } = await send(`sku,${column}\narroz,${value}`);
    expect(body.details.rows).toMatchObject([{ row: 2, column, value, ...expected }]);
  }
  const { body } = await send('sku,price_eur\narroz,5\nARROZ,6\narros,7\nsal,19,50');
  expect(body.details.rows.map(({ problem }) => problem)).toEqual([
    'duplicate',
    'unknown_sku',
    'extra_cell',
  ]);
});

test('an export opens as text in a spreadsheet, and imports again unchanged', async () => {
  const { send, staff } = await openCatalog({
    nameEs: '=1+1',
    nameEn: "'=1+1",
    descriptionEs: '- "Ñame", yuca;\r\n- malanga',
    keywords: ['@casa', 'a,b'],
  });

  const csv = await staff.get('/staff/products/export');

  expect(csv).toMatch(/^\ufeffsku,category,/);
  expect(csv).toContain(`"'=1+1","''=1+1"`);
  expect(succeeded(await send(csv))).toMatchObject({ created: 0, updated: 0, unchanged: 1 });
});

test('an upload never takes a picture away', async () => {
  const { send, staff, rice, products } = await openCatalog();
  const pictured = succeeded(
    await upload(staff, `/staff/products/${rice.id}/images`, await somePhoto()),
  );

  succeeded(await send('sku,pictures\narroz,'));
  expect(succeeded(await send('sku,pictures\narroz,other.webp'))).toMatchObject({
    picturesIgnored: true,
  });
  expect(await products()).toEqual([pictured]);
});

test('a file over the size limit is refused', async () => {
  const { send } = await openCatalog();
  expect(await send(Buffer.alloc(LIMITS.tableBytes + 1, 'a'))).toMatchObject(
    refusal(413, 'too_large', { limit: 5, unit: 'MB' }),
  );
});
