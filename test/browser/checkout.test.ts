import { CARIDAD } from '@jabita/backend/test/people';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { button, heading, radio, text, textbox } from './support/screen';
import { cutApi, loseAnswer, ordersOf, payButton, readyToPay, restartAt } from './support/shopping';

const RAMON = {
  ...CARIDAD,
  fullName: 'Ramón Leyva',
  provinceId: 'holguin',
  municipality: 'Gibara',
};

test('the order is what Checkout showed: recipient, speed, note and points', async ({
  shop,
  openApp,
}) => {
  const { sender, product } = await readyToPay(shop);
  await shop.staff.advance(await sender.placePaidOrder({ lines: [] }));
  await sender.fillCart([[product, 1]]);
  await sender.post('/recipients', RAMON);
  const page = await openApp(sender, 'cart');
  await page.getByRole('switch', { name: /Tienes 45 puntos/ }).click();
  await button(page, /^Continuar 44,55/).click();
  await radio(page, /^Exprés/).click();
  await button(page, 'Nota para el mensajero').click();
  await textbox(page, 'Nota para el mensajero').fill('Es la casa azul');
  await radio(page, 'Transferencia').click();
  await expectAccessible(page);

  await button(page, /^Caridad Fuentes/).click();
  await expectAccessible(page);
  await radio(page, /^Ramón Leyva/).click();
  await expect(radio(page, /^Exprés/)).toBeDisabled();
  await expect(text(page, 'En Holguín no hay entrega exprés.')).toBeVisible();
  await expect(text(page, 'no disponible en Holguín')).toBeVisible();
  await expect(button(page, /^Pagar 44,55/)).toBeDisabled();

  await restartAt(page, 'checkout');
  await button(page, /^Ramón Leyva/).click();
  await radio(page, /^Caridad Fuentes/).click();
  await expect(text(page, 'Ganarás 51 puntos')).toBeVisible();
  await button(page, /^Pagar 51,55/).dblclick();

  await expect(heading(page, 'Solo falta el pago')).toBeVisible();
  expect(await ordersOf(sender)).toMatchObject([
    {
      addressSnapshot: { fullName: 'Caridad Fuentes' },
      speed: 'express',
      courierNote: 'Es la casa azul',
      pointsRedeemed: 45,
      totalCents: 5155,
    },
    { status: 'delivered' },
  ]);
});

test('whatever changed behind Checkout is shown, and no order is made', async ({
  shop,
  openApp,
  pageLog,
}) => {
  pageLog.expectFailedRequests();
  const { sender, product, recipient } = await readyToPay(shop);
  await sender.post('/recipients', RAMON);
  const page = await openApp(sender, 'checkout');
  async function payJustAfter(change) {
    await page.route('**/orders', (route) => change().then(() => route.continue()), { times: 1 });
    await payButton(page).click();
  }

  await payJustAfter(() =>
    shop.staff.patch(`/staff/products/${product.id}`, { priceEurCents: 4200 }),
  );
  await expect(text(page, /era 45,00\s€ y ahora es 47,00\s€/)).toBeVisible();
  await expect(button(page, /^Pagar 47,00/)).toBeEnabled();

  await payJustAfter(() => sender.fillCart([[product, 2]]));
  await expect(text(page, 'Tu carrito cambió')).toBeVisible();
  await expect(button(page, /^Pagar 89,00/)).toBeEnabled();

  const stock = { 'la-habana': { inStock: true, maxPerOrder: 1 } };
  await payJustAfter(() => shop.staff.patch(`/staff/products/${product.id}`, { stock }));
  await expect(text(page, 'Baja la cantidad para pagar')).toBeVisible();
  await button(page, 'Bajar a 1').click();
  await expect(button(page, /^Pagar 47,00/)).toBeEnabled();
  await expect(text(page, 'Baja la cantidad para pagar')).toBeHidden();

  await button(page, /^Caridad Fuentes/).click();
  await radio(page, /^Caridad Fuentes/).click();
  await payJustAfter(() => sender.delete(`/recipients/${recipient.id}`));
  await expect(text(page, 'Aún no tienes a nadie en La Habana')).toBeVisible();
  await expect(payButton(page)).toBeDisabled();
  expect(await ordersOf(sender)).toEqual([]);
});

test.describe('in a paused province', () => {
  const setHolguin =
    (changes) =>
    ({ shop }) =>
      shop.staff.patch('/staff/provinces/holguin', changes);
  test.beforeEach(setHolguin({ active: false, notice: 'Volvemos después del ciclón.' }));
  test.afterEach(setHolguin({ active: true, notice: null }));

  test("Pay is blocked, with the staff's notice", async ({ shop, openApp }) => {
    const { sender, recipient } = await readyToPay(shop);
    await sender.patch(`/recipients/${recipient.id}`, RAMON);
    const page = await openApp(sender, 'checkout');
    await expect(text(page, 'Volvemos después del ciclón.')).toBeVisible();
    await expect(text(page, 'no tomamos pedidos para esa provincia')).toBeVisible();
    await expect(payButton(page)).toBeDisabled();
  });
});

test('a lost answer ends at the same order, also across a restart', async ({
  shop,
  openApp,
  pageLog,
}) => {
  pageLog.expectFailedRequests();
  const { sender, product } = await readyToPay(shop);
  const page = await openApp(sender, 'checkout');
  async function expectNewestShown(count) {
    await expect(heading(page, 'Solo falta el pago')).toBeVisible();
    const orders = await ordersOf(sender);
    expect(orders).toHaveLength(count);
    await expect(text(page, orders[0].number)).toBeVisible();
  }

  await page.route('**/orders', loseAnswer, { times: 1 });
  await payButton(page).click();
  await expectNewestShown(1);

  await sender.fillCart([[product, 1]]);
  await restartAt(page, 'checkout');
  await page.route('**/orders', loseAnswer);
  await payButton(page).click();
  await expect(heading(page, 'Estamos confirmando tu pedido')).toBeVisible();
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await shop.staff.patch(`/staff/products/${product.id}`, { priceEurCents: 4200 });
  await page.goto('');
  await expectNewestShown(2);
});

test("only the API's answer decides whether one can pay", async ({ shop, openApp, pageLog }) => {
  pageLog.expectFailedRequests();
  const { sender } = await readyToPay(shop);
  const page = await openApp(sender, 'checkout');
  const networkSays = (isOnline) =>
    page.evaluate((value) => {
      Object.defineProperty(navigator, 'onLine', { value, configurable: true });
      navigator.connection.dispatchEvent(new Event('change'));
    }, isOnline);
  await radio(page, 'Transferencia').click();

  const reconnect = await cutApi(page);
  await networkSays(true);
  await expect(button(page, /^Conéctate para pagar/)).toBeDisabled();

  await reconnect();
  await networkSays(false);
  await payButton(page).click();
  await expect(heading(page, 'Solo falta el pago')).toBeVisible();
});
