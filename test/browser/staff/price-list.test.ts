import { readFile } from 'node:fs/promises';
import { expectAccessible } from '../support/accessibility';
import { chooseTable } from '../support/files';
import { expect, test } from '../support/fixtures';
import { button, heading, searchbox, text } from '../support/screen';

test('an export imports back unchanged, and a price list applies whole or not at all', async ({
  shop,
  openApp,
  pageLog,
}) => {
  pageLog.expectFailedRequests();
  const { id, sku } = await shop.addProduct({ nameEs: '=1+1' });
  const priceNow = async () => (await shop.staff.get(`/staff/products/${id}`)).priceEurCents;
  const page = await openApp(shop.staff, 'staff/catalog');

  const downloading = page.waitForEvent('download');
  await button(page, 'Exportar').click();
  const exported = await readFile(await (await downloading).path());
  expect(exported.toString()).toMatch(/^\ufeffsku,/);
  await button(page, 'Importar').click();
  await expect(heading(page, 'Importar catálogo')).toBeVisible();
  await chooseTable(page, exported);
  await expect(text(page, 'ya está igual que este archivo')).toBeVisible();

  const priceList = ['SKU;Price_EUR;granma', `${sku};19,50;4`];
  await chooseTable(page, [...priceList, 'combo-basico;barato;5']);
  await expect(text(page, 'Fila 3, columna «Price_EUR»')).toBeVisible();
  await expect(button(page, /Aplicar/)).toBeHidden();

  await chooseTable(page, priceList);
  await expect(text(page, /4,00\s€ → 19,50\s€/)).toBeVisible();
  await expect(text(page, 'Agotado → Hasta 4')).toBeVisible();
  await expectAccessible(page);
  expect(await priceNow()).toBe(400);

  await button(page, 'Aplicar a 1 producto').click();
  await searchbox(page).fill(sku);
  await expect(button(page, /=1\+1/)).toContainText('19,50');
  expect(await priceNow()).toBe(1950);
});
