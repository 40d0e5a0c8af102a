import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { DAY, HOUR, SECOND } from '@jabita/core/time';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { succeeded } from '../test/client';
import { somePhoto } from '../test/photos';
import { openShop } from '../test/shop';

const SAMPLE_PRODUCTS = new URL('../../../dev/catalog/products.csv', import.meta.url);

const visit = (shop, order, headers) =>
  shop.visitor.call('GET', new URL(order.trackingUrl).pathname, undefined, headers);

async function wordsOn(shop, order) {
  const markup = succeeded(await visit(shop, order));
  return markup.replace(/<style>.*<\/style>|<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

test("the recipient follows the order to the door, in Spanish and in Cuba's time", async () => {
  const shop = await openShop();
  shop.clock.set('2027-03-12T17:00:00Z');
  const [sender, staff] = [await shop.sender({ language: 'en' }), await shop.staff()];

  const order = await sender.placeOrder({ paymentMethod: 'bank_transfer' });
  expect(await wordsOn(shop, order)).toContain('Por confirmar');
  await staff.advance(order, 'out_for_delivery');
  expect(await wordsOn(shop, order)).toContain(
    'En camino Llega antes del lun 15 mar, 13:00, hora de Cuba',
  );
  succeeded(await staff.move(order, 'out_for_delivery', 'preparing', 'No había nadie'));
  expect(await wordsOn(shop, order)).toContain('Lo intentaremos de nuevo');
  shop.clock.advance(73 * HOUR);
  await staff.advance(order, 'out_for_delivery');
  expect(await wordsOn(shop, order)).toContain('Se ha retrasado');
  await staff.advance(order);
  expect(await wordsOn(shop, order)).toContain('Entregado Llegó el lun 15 mar, 14:00');
});

test('the list leaves out missing units, and shows names as text', async () => {
  const shop = await openShop();
  const [sender, staff] = [await shop.sender(), await shop.staff()];
  const chicken = await shop.addProduct({ nameEs: 'Pollo <b>', unit: '4 lb', keepCold: true });
  const oil = await shop.addProduct({ nameEs: 'Aceite' });
  const order = await sender.placePaidOrder({
    lines: [
      [chicken, 3],
      [oil, 1],
    ],
  });

  succeeded(
    await staff.markMissing(
      order,
      [chicken, oil].map((product) => [product, 1]),
    ),
  );

  const words = await wordsOn(shop, order);
  expect(words).toContain('2× Pollo &lt;b&gt; 4 lb · en frío');
  expect(words).not.toContain('Aceite');
});

test('the page holds nothing private, downloads nothing and is not indexed', async () => {
  const shop = await openShop();
  const [sender, staff] = [await shop.sender(), await shop.staff()];
  const order = await staff.advance(await sender.placePaidOrder({ courierNote: 'Reja verde' }));
  succeeded(await staff.addNote(order, { note: 'Con la vecina', photo: await somePhoto() }));

  const { body, bytes, headers } = await visit(shop, order);

  expect(await wordsOn(shop, order)).not.toMatch(
    /Caridad|52345678|Vedado|Reja|vecina|@|€|\d[.,]00/,
  );
  expect(body).not.toMatch(/<script|<img|src=|url\(|href="(?!data:)/);
  expect(body).toContain('content="noindex"');
  expect(bytes.length).toBeLessThan(3000);
  expect((await visit(shop, order, { 'if-none-match': headers.etag })).status).toBe(304);
});

test('an order of 100 lines travels in under 5 KB', async () => {
  const shop = await openShop();
  const { data } = Papa.parse(await readFile(SAMPLE_PRODUCTS, 'utf8'), { header: true });
  const lines = [];
  for (const { name_es: nameEs, unit } of data.slice(0, 100)) {
    lines.push([await shop.addProduct({ nameEs, unit }), 2]);
  }
  const order = await (await shop.sender()).placeOrder({ lines });

  const { bytes } = await visit(shop, order, { 'accept-encoding': 'gzip' });

  expect(String(gunzipSync(bytes)).match(/<li>/g)).toHaveLength(100);
  expect(bytes.length).toBeLessThan(5000);
});

test('a link ends 30 days after its order, or with the account, like one that never was', async () => {
  const shop = await openShop();
  const [sender, leaver] = [await shop.sender(), await shop.sender()];
  const [order, forgotten] = [await sender.placeOrder(), await leaver.placeOrder()];
  await sender.post(`/orders/${order.id}/cancel`);
  await leaver.delete('/me');
  const { status, body } = await shop.visitor.call('GET', '/t/no%00such');

  expect({ status, body }).toEqual({ status: 404, body: expect.stringContaining('ya caducó') });
  expect(await visit(shop, forgotten)).toMatchObject({ status, body });
  shop.clock.advance(30 * DAY - SECOND);
  expect(await wordsOn(shop, order)).toContain('Cancelado');
  shop.clock.advance(SECOND);
  expect(await visit(shop, order)).toMatchObject({ status, body });
});
