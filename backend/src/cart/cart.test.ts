import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { refusal } from '../test/client';
import { atOnce } from '../test/race';
import { openShopWithPeople } from '../test/shop';

const inHavana = (inStock, maxPerOrder) => ({ 'la-habana': { inStock, maxPerOrder } });
const linesOf = async (sender) =>
  (await sender.get('/cart')).map(({ product, qty }) => [product.id, qty]);

test('edits set a quantity, so they can be replayed, and a line keeps its place', async () => {
  const { shop, sender } = await openShopWithPeople();
  const [rice, beans, oil] = await atOnce(3, () => shop.addProduct());

  await sender.fillCart([
    [rice, 2],
    [beans, 1],
    [oil, 1],
    [rice, 5],
    [rice, 5],
  ]);
  await atOnce(2, () => sender.delete(`/cart/${oil.id}`));

  expect(await linesOf(sender)).toEqual([
    [rice.id, 5],
    [beans.id, 1],
  ]);
});

test('the cart takes 1 to 20 of any product that exists, whatever its stock', async () => {
  const { shop, sender } = await openShopWithPeople();
  const rice = await shop.addProduct({ active: false, stock: inHavana(false, 2) });

  for (const [qty, status] of [
    [20, 200],
    [21, 422],
    [0, 422],
    [1.5, 422],
    ['2', 422],
  ]) {
    expect((await sender.call('PUT', `/cart/${rice.id}`, { qty })).status).toBe(status);
  }
  expect(await sender.call('PUT', `/cart/${randomUUID()}`, { qty: 1 })).toMatchObject(
    refusal(404, 'not_found'),
  );
  expect(await sender.get('/cart')).toMatchObject([{ qty: 20, product: { active: false } }]);
});

test('a full cart takes no new line, from a reorder either, but can still be edited', async () => {
  const { shop, sender } = await openShopWithPeople();
  const [extra, ...products] = await atOnce(101, () => shop.addProduct());
  const order = await sender.placeOrder({
    lines: [
      [products[0], 1],
      [extra, 1],
    ],
  });
  await sender.fillCart(products.map((product) => [product, 1]));
  const full = refusal(409, 'cart_full', { limit: 100 });

  await sender.fillCart([[products[0], 3]]);

  expect(await sender.call('PUT', `/cart/${extra.id}`, { qty: 1 })).toMatchObject(full);
  expect(await sender.call('POST', `/orders/${order.id}/reorder`)).toMatchObject(full);
  expect((await linesOf(sender))[0]).toEqual([products[0].id, 3]);
});

test('a reorder adds to the cart up to each limit, and reports what it left out', async () => {
  const { shop, sender } = await openShopWithPeople();
  const [rice, oil, beans] = await atOnce(3, () => shop.addProduct({ stock: inHavana(true, 10) }));
  const order = await sender.placeOrder({
    lines: [
      [rice, 5],
      [oil, 1],
      [beans, 2],
    ],
  });
  await shop.addProduct({ ...oil, stock: inHavana(false, 10) });
  await sender.fillCart([[rice, 8]]);

  const { lines } = await sender.post(`/orders/${order.id}/reorder`);

  expect(lines.map(({ outcome }) => outcome)).toEqual(['capped', 'unavailable', 'added']);
  expect(await linesOf(sender)).toEqual([
    [rice.id, 10],
    [beans.id, 2],
  ]);
});
