import { CARIDAD } from '@jabita/backend/test/people';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { hold } from '../support/network';
import { button, tab, text } from '../support/screen';
import { orderRow, payAtGateway, reorderButton } from '../support/sender-screens';
import { editProduct, ordersOf, stockOf } from '../support/trade';

test('the history lists every order, newest first', async ({ shop, openApp }) => {
  const [sender, beans] = await Promise.all([shop.sender(), shop.addProduct()]);
  const rows = [];
  for (const [qty, total] of [
    [1, '9,00'],
    [2, '13,00'],
    [3, '17,00'],
  ]) {
    const { number } = await sender.placeOrder({ lines: [[beans, qty]] });
    rows.unshift(new RegExp(`${number}.*Esperando el pago.*Caridad Fuentes\\d+ \\w+.*${total}`));
  }
  // Pages of two orders, on a screen that they overflow.
  const page = await openApp(sender, 'orders', {
    viewport: { width: 390, height: 480 },
    prepare: (page) =>
      page.route(/\/orders\?/, (route) =>
        route.continue({ url: `${route.request().url()}&limit=2` }),
      ),
  });

  await expect(orderRow(page, { number: 'JB' })).toHaveText(rows);
  await expectAccessible(page);
});

test('Reorder waits for queued edits, and names what it capped and what it left out', async ({
  shop,
  openApp,
}) => {
  const [sender, rice, oil] = await Promise.all([
    shop.sender(),
    shop.addProduct({ nameEs: 'Arroz', stock: stockOf({ 'la-habana': 10 }) }),
    shop.addProduct({ nameEs: 'Aceite' }),
  ]);
  const order = await sender.placePaidOrder({
    lines: [
      [rice, 5],
      [oil, 1],
    ],
  });
  await editProduct(shop, oil, { stock: stockOf({ 'la-habana': 0 }) });
  await sender.fillCart([[rice, 7]]);
  const page = await openApp(sender, 'cart');
  const release = await hold(page, `**/cart/${rice.id}`);

  await button(page, 'Añadir Arroz').click();
  await tab(page, 'Pedidos').click();
  await reorderButton(page, order).click();
  await expect(reorderButton(page, order)).toBeDisabled();
  release();

  await expect(text(page, 'Arroz: llevas 10 en el carrito, y no caben más')).toBeVisible();
  await expect(text(page, 'Aceite: ahora no hay en La Habana')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Ir al carrito').click();
  await expect(text(page, 'Productos (10)')).toBeVisible();
  expect(await sender.get('/cart')).toMatchObject([{ product: { id: rice.id }, qty: 10 }]);
});

test('from Home, the last order is paid for again, to the same person, within five taps', async ({
  shop,
  openApp,
}) => {
  const [sender, beans] = await Promise.all([
    shop.sender(),
    shop.addProduct({ stock: stockOf({ granma: 20 }) }),
  ]);
  const inBayamo = { ...CARIDAD, provinceId: 'granma', municipality: 'Bayamo' };
  await sender.post('/recipients', CARIDAD);
  await sender.post('/recipients', { ...inBayamo, fullName: 'Mirta Solís' });
  const ramon = await sender.post('/recipients', { ...inBayamo, fullName: 'Ramón Leyva' });
  await shop.staff.advance(
    await sender.placePaidOrder({ lines: [[beans, 3]], recipientId: ramon.id }),
  );
  const page = await openApp(sender);

  await button(page, /^Repetir tu último pedido Para Ramón/).click();
  await button(page, /^Continuar/).click();
  await payAtGateway(page);

  const again = { recipientId: ramon.id, items: [{ productId: beans.id, qty: 3 }], status: 'paid' };
  expect(await ordersOf(sender)).toMatchObject([again, { status: 'delivered' }]);

  await sender.delete(`/recipients/${ramon.id}`);
  await page.goto('');
  await expect(
    button(page, /^Recibimos el pago del pedido de Ramón Llega .* en Cuba/),
  ).toBeVisible();
  await button(page, /^Repetir tu último pedido/).click();
  await expect(text(page, 'Ramón ya no está entre tus destinatarios')).toBeVisible();
});
