import { SECOND } from '@jabita/core/time';
import { expect, test } from '../support/fixtures';
import { loseAnswer } from '../support/network';
import { button, text } from '../support/screen';
import { payButton, qtyShown, reorderButton } from '../support/sender-screens';
import { readyToPay } from '../support/trade';

test('a reorder whose answer is lost leads to the cart, which has its lines once', async ({
  shop,
  openApp,
  pageLog,
}) => {
  pageLog.expectFailedRequests();
  const [sender, beans] = await Promise.all([shop.sender(), shop.addProduct()]);
  const order = await sender.placePaidOrder({ lines: [[beans, 3]] });
  const page = await openApp(sender, 'orders');
  await page.route('**/reorder', loseAnswer);

  await reorderButton(page, order).click();

  await expect(text(page, 'Revisa tu carrito antes de repetirlo')).toBeVisible();
  await expect(qtyShown(page, 'Frijoles negros', 3)).toBeVisible();
});

test('no second payment is offered until the gateway’s page has had time to come', async ({
  shop,
  openApp,
}) => {
  const { sender } = await readyToPay(shop);
  const page = await openApp(sender, 'checkout', { prepare: ({ clock }) => clock.install() });
  const isGateway = (url) => new URL(url).origin !== shop.url;
  // A browser that is answered "No content" stays where it is, as it does while it waits.
  await page.route(isGateway, (route) => route.fulfill({ status: 204 }));
  const leaving = page.waitForRequest((request) => isGateway(request.url()));

  await payButton(page).click();
  await leaving;

  await expect(button(page, /^Abriendo/)).toBeDisabled();
  await page.clock.fastForward(15 * SECOND);
  await expect(button(page, /^Intentar de nuevo 45,00/)).toBeEnabled();
});
