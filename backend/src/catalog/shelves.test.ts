import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { refusal } from '../test/client';
import { openShop } from '../test/shop';

test('a visitor sees active products, by province and by category', async () => {
  const { addProduct, visitor } = await openShop();
  await addProduct({ sku: 'rice', stock: { granma: { inStock: false, maxPerOrder: 5 } } });
  await addProduct({ sku: 'soap', categoryId: 'hygiene' });
  await addProduct({ sku: 'retired', active: false });
  const skus = async (query) => (await visitor.get(`/products${query}`)).map(({ sku }) => sku);

  expect(await skus('')).toEqual(['rice', 'soap']);
  expect(await skus('?province=granma')).toEqual(['soap']);
  expect(await skus('?province=&category=pantry')).toEqual(['rice']);
  expect(await skus('?category=toys')).toEqual([]);
  expect(await visitor.call('GET', '/products?province=miami')).toMatchObject(
    refusal(422, 'invalid_input'),
  );
});

test('the catalog is sent again only once it has changed', async () => {
  const shop = await openShop();
  const [product, staff] = [await shop.addProduct(), await shop.staff()];
  const { etag } = (await shop.visitor.call('GET', '/products')).headers;
  const askAgain = () =>
    shop.visitor.call('GET', '/products', undefined, { 'if-none-match': etag });
  expect(await askAgain()).toMatchObject({ status: 304 });

  await staff.patch(`/staff/products/${product.id}`, { priceEurCents: 1250 });

  expect(await askAgain()).toMatchObject({ status: 200, body: [{ priceEurCents: 1250 }] });
});

test('the compressed catalog is the same catalog', async () => {
  const { addProduct, visitor } = await openShop();
  await addProduct();
  const { bytes } = await visitor.call('GET', '/products', undefined, {
    'accept-encoding': 'gzip',
  });
  expect(JSON.parse(gunzipSync(bytes))).toEqual(await visitor.get('/products'));
});

test('a province is paused with a notice that everyone sees, and resumed without it', async () => {
  const shop = await openShop();
  const staff = await shop.staff();
  const granma = async () =>
    (await shop.visitor.get('/provinces')).find(({ id }) => id === 'granma');

  await staff.patch('/staff/provinces/granma', { active: false, notice: 'Sin combustible' });
  await staff.patch('/staff/provinces/granma', { expressAvailable: true });
  expect(await granma()).toMatchObject({
    active: false,
    expressAvailable: true,
    notice: 'Sin combustible',
  });

  await staff.patch('/staff/provinces/granma', { active: true, notice: ' ' });
  expect(await granma()).toMatchObject({ active: true, notice: null });
});
