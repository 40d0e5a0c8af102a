import { expectAccessible, openAccessibly } from '../support/accessibility';
import { restartAt } from '../support/device';
import { expect, test } from '../support/fixtures';
import { pick } from '../support/gestures';
import { button, heading, radio, text, textbox, toggle } from '../support/screen';
import { payButton } from '../support/sender-screens';
import { editProduct, ordersOf, RAMON, readyToPay, stockOf } from '../support/trade';

test('the order is what Checkout showed: recipient, speed, note and points', async ({
  shop,
  openApp,
}) => {
  const { sender, product } = await readyToPay(shop);
  await shop.staff.advance(await sender.placePaidOrder({ lines: [] }));
  await sender.fillCart([[product, 1]]);
  await sender.post('/recipients', RAMON);
  const page = await openApp(sender, 'cart');
  await toggle(page, /Tienes 45 puntos/).click();
  await button(page, /^Continuar 44,55/).click();
  await radio(page, /^Exprés/).click();
  await button(page, 'Nota para el mensajero').click();
  await textbox(page, 'Nota para el mensajero').fill('Es la casa azul');
  await radio(page, 'Transferencia').click();
  await expectAccessible(page);

  await openAccessibly(button(page, /^Caridad Fuentes/));
  await radio(page, /^Ramón Leyva/).click();
  await expect(text(page, 'no disponible en Holguín')).toBeVisible();
  await expect(button(page, /^Pagar 44,55/)).toBeDisabled();

  await restartAt(page, 'checkout');
  await pick(page, 'Ramón Leyva', /^Caridad Fuentes/);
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

  await payJustAfter(() => editProduct(shop, product, { priceEurCents: 4200 }));
  await expect(text(page, /era 45,00\s€ y ahora es 47,00\s€/)).toBeVisible();
  await expect(button(page, /^Pagar 47,00/)).toBeEnabled();

  await payJustAfter(() => sender.fillCart([[product, 2]]));
  await expect(text(page, 'Tu carrito cambió')).toBeVisible();
  await expect(button(page, /^Pagar 89,00/)).toBeEnabled();

  const stock = stockOf({ 'la-habana': 1 });
  await payJustAfter(() => editProduct(shop, product, { stock }));
  await expect(text(page, 'Baja la cantidad para pagar')).toBeVisible();
  await button(page, 'Bajar a 1').click();
  await expect(button(page, /^Pagar 47,00/)).toBeEnabled();
  await expect(text(page, 'Baja la cantidad para pagar')).toBeHidden();

  await pick(page, 'Caridad Fuentes', /^Caridad Fuentes/);
  await payJustAfter(() => sender.delete(`/recipients/${recipient.id}`));
  await expect(text(page, 'Aún no tienes a nadie en La Habana')).toBeVisible();
  await expect(payButton(page)).toBeDisabled();
  expect(await ordersOf(sender)).toEqual([]);
});

test("in a paused province Pay is blocked, with the staff's notice", async ({
  shop,
  openApp,
  pauseProvince,
}) => {
  await pauseProvince('holguin', 'Volvemos después del ciclón.');
  const { sender, recipient } = await readyToPay(shop);
  await sender.patch(`/recipients/${recipient.id}`, RAMON);
  const page = await openApp(sender, 'checkout');
  await expect(text(page, 'Volvemos después del ciclón.')).toBeVisible();
  await expect(text(page, 'no tomamos pedidos para esa provincia')).toBeVisible();
  await expect(payButton(page)).toBeDisabled();
});
