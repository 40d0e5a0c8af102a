import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { somePhoto } from '../test/photos';
import { openShop } from '../test/shop';
import { importCatalogFolder } from './import-folder';

async function folderWith({ picture = 'sal.jpg', price = '1.50' } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'catalog-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await mkdir(join(folder, 'pictures'));
  const files = {
    'categories.csv': 'id,name_es,name_en,sort,picture\npantry,Despensa,Pantry,1,sal.jpg',
    'products.csv': `sku,category,name_es,name_en,unit,price_eur,price_usd,pictures,granma\nsal,pantry,Sal,Salt,1 kg,${price},2,${picture},5`,
    'pictures/sal.jpg': await somePhoto(),
    'pictures/torn.jpg': 'not a picture',
    'private.jpg': await somePhoto(),
  };
  for (const [name, content] of Object.entries(files)) await writeFile(join(folder, name), content);
  return folder;
}

test('a folder gives categories, products and pictures, and repeating it changes nothing', async () => {
  const [shop, folder] = [await openShop(), await folderWith()];
  const unchanged = { created: 0, updated: 0, unchanged: 1 };

  expect(await importCatalogFolder(shop.parts, folder)).toEqual({
    created: 1,
    updated: 0,
    unchanged: 0,
  });
  const [salt] = await shop.visitor.get('/products');
  expect(salt).toMatchObject({ priceEurCents: 150, maxPerOrder: { granma: 5 } });
  expect(await shop.visitor.get('/categories')).toMatchObject([
    { id: 'pantry', imageUrl: salt.imageUrls[0] },
  ]);
  expect(await shop.visitor.call('GET', salt.imageUrls[0])).toMatchObject({ status: 200 });
  expect(await importCatalogFolder(shop.parts, folder)).toEqual(unchanged);

  await writeFile(
    join(folder, 'products.csv'),
    await (await shop.staff()).get('/staff/products/export'),
  );
  expect(await importCatalogFolder(shop.parts, folder)).toEqual(unchanged);
});

test('a fault is named by file, row and column, and nothing is imported', async () => {
  const shop = await openShop();
  const faults = [
    [{ price: 'free' }, 'products.csv:\nRow 2, price_eur: "free" is not an amount'],
    [{ picture: '../private.jpg' }, '"../private.jpg" is not in the pictures folder'],
    [{ picture: 'torn.jpg' }, '"torn.jpg" is not a whole JPEG'],
  ];
  for (const [fault, message] of faults) {
    await expect(importCatalogFolder(shop.parts, await folderWith(fault))).rejects.toThrow(message);
  }
  await expect(
    importCatalogFolder(shop.parts, join(await folderWith(), 'pictures')),
  ).rejects.toThrow('categories.csv is missing');
  expect(await shop.visitor.get('/categories')).toEqual([]);
});
