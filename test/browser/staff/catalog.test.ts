import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expectAccessible, openAccessibly } from '../support/accessibility';
import { DESKTOP, returnToApp } from '../support/device';
import { choosePhoto } from '../support/files';
import { expect, test } from '../support/fixtures';
import { fill } from '../support/gestures';
import { button, heading, radio, searchbox, tab, text, textbox, toggle } from '../support/screen';
import { editProduct, stockOf } from '../support/trade';

const reload = (shop, { id }) => shop.staff.get(`/staff/products/${id}`);

async function addPicture(page, name, place) {
  await choosePhoto(page, await readFile(`dev/catalog/pictures/${name}.webp`));
  await expect(button(page, `Quitar la foto ${place}`)).toBeVisible();
}

/** Also gives the growing list of times that the whole catalog was downloaded. */
async function openCatalog(openApp, shop, options) {
  const downloads = [];
  const note = (request) =>
    request.method() === 'GET' && request.url().endsWith('/products') && downloads.push(request);
  const prepare = (page) => page.on('request', note);
  return { page: await openApp(shop.staff, 'staff/catalog', { ...options, prepare }), downloads };
}

test('a new product is created once, with its pictures, though an upload fails', async ({
  shop,
  openApp,
  pageLog,
}) => {
  pageLog.expectFailedRequests();
  const sku = randomUUID();
  const { page, downloads } = await openCatalog(openApp, shop);
  await button(page, 'Nuevo producto').click();
  await fill(page, {
    'Nombre en español': 'Turrón de maní',
    'Nombre en inglés': 'Peanut nougat',
    'Precio en euros': '1.234',
    'Precio en dólares': '21,50 €',
    Presentación: '200 g',
    SKU: 'combo-basico',
  });
  await button(page, 'Crear producto').click();
  await expect(page.getByRole('alert')).toHaveText([/miles o decimales/, /otra moneda/, /Falta/]);
  await expectAccessible(page);

  await fill(page, { 'Precio en euros': '19,50 €', 'Precio en dólares': '21.5' });
  await openAccessibly(button(page, /^Categoría/));
  await radio(page, 'Arroz y granos').click();
  await toggle(page, 'Todas las provincias').click();
  await fill(page, { 'Máximo por pedido: Todas las provincias': '6' });
  await toggle(page, 'Granma').click();
  await addPicture(page, 'arroz-blanco-5lb', 1);
  await addPicture(page, 'combo-basico', 2);
  await button(page, 'Crear producto').click();
  await expect(textbox(page, 'SKU')).toBeFocused();

  await fill(page, { SKU: sku });
  await page.route('**/images', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await button(page, 'Crear producto').click();
  await expect(text(page, 'faltan las fotos')).toBeVisible();
  await button(page, 'Atrás').click();
  await button(page, 'Seguir aquí').click();
  await button(page, 'Guardar').click();

  await searchbox(page).fill(sku.slice(2, 12));
  await expect(button(page, /Turrón de maní/)).toContainText('En 15 provincias');
  expect(downloads).toHaveLength(1);
  const created = (await shop.staff.get('/staff/products')).find((product) => product.sku === sku);
  expect(created).toMatchObject({ priceEurCents: 1950, priceUsdCents: 2150 });
  expect(created.stock).toMatchObject({ holguin: { maxPerOrder: 6 }, granma: { inStock: false } });
  expect(created.imageIds).toHaveLength(2);

  await button(page, /Turrón de maní/).click();
  await button(page, 'Quitar la foto 1').click();
  await addPicture(page, 'aceite-girasol-1l', 2);
  await button(page, 'Poner de portada la foto 2').click();
  await button(page, 'Guardar').click();
  await expect(heading(page, 'Catálogo')).toBeVisible();
  expect((await reload(shop, created)).imageIds).toEqual([
    expect.not.stringMatching(created.imageIds[0]),
    created.imageIds[1],
  ]);
});

test("an edit beside the list is never lost unasked, and undoes nothing of a colleague's", async ({
  shop,
  openApp,
}) => {
  const batch = randomUUID();
  const guava = await shop.addProduct({ sku: `${batch}-1`, nameEs: 'Guayaba' });
  await shop.addProduct({ sku: `${batch}-2`, nameEs: 'Mamey', active: false });
  const colleagueSets = (changes) => editProduct(shop, guava, changes);
  const { page, downloads } = await openCatalog(openApp, shop, DESKTOP);
  await searchbox(page).fill(batch);
  await button(page, /^Guayaba/).click();
  await fill(page, { 'Precio en euros': '7,5', 'Máximo por pedido: La Habana': '3' });
  await expectAccessible(page);

  for (const wayOut of [button(page, /^Mamey/), tab(page, 'Catálogo')]) {
    await wayOut.click();
    await button(page, 'Seguir aquí').click();
  }
  await page.setViewportSize({ width: 800, height: 1280 });
  await expect(searchbox(page)).toBeHidden();
  await page.setViewportSize(DESKTOP.viewport);
  await colleagueSets({ unit: '3 lb', priceEurCents: 100 });
  await returnToApp(page);
  await expect(textbox(page, 'Presentación')).toHaveValue('3 lb');

  await colleagueSets({ priceUsdCents: 999, stock: stockOf({ granma: 2 }) });
  await button(page, 'Guardar').click();
  await expect(textbox(page, 'Precio en euros')).toHaveValue('7,50');
  expect(await reload(shop, guava)).toMatchObject({
    unit: '3 lb',
    priceEurCents: 750,
    priceUsdCents: 999,
    maxPerOrder: { 'la-habana': 3, granma: 2 },
  });
  await expect(button(page, /^Guayaba/)).toContainText('7,50');
  expect(downloads).toHaveLength(1);

  await fill(page, { 'Precio en euros': '8' });
  await openAccessibly(button(page, /^Mostrar/));
  await radio(page, /^Ocultos/).click();
  await expect(button(page, /^Guayaba/)).toBeHidden();
  await button(page, /^Mamey/).click();
  await button(page, 'Salir sin guardar').click();
  await expect(textbox(page, 'Precio en euros')).toHaveValue('4,00');
});
