import { restartAt, returnToApp } from '../support/device';
import { expect, test } from '../support/fixtures';
import { cutApi, loseAnswer } from '../support/network';
import { button, heading, radio, text } from '../support/screen';
import { payButton } from '../support/sender-screens';
import { editProduct, ordersOf, readyToPay } from '../support/trade';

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
  await editProduct(shop, product, { priceEurCents: 4200 });
  await page.goto('');
  await expectNewestShown(2);
});

test("only the API's answer decides whether one can pay", async ({ shop, openApp, pageLog }) => {
  pageLog.expectFailedRequests();
  const { sender } = await readyToPay(shop);
  const page = await openApp(sender, 'checkout');
  await radio(page, 'Transferencia').click();

  const reconnect = await cutApi(page);
  await returnToApp(page);
  await expect(button(page, /^Conéctate para pagar/)).toBeDisabled();

  await reconnect();
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
    navigator.connection.dispatchEvent(new Event('change'));
  });
  await payButton(page).click();
  await expect(heading(page, 'Solo falta el pago')).toBeVisible();
});
