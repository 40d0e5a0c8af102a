import { SECOND } from '@jabita/core/time';
import { stopClock } from '../support/device';
import { expect, test } from '../support/fixtures';
import { button, heading, tab, text } from '../support/screen';
import { cartOf, readyToPay } from '../support/trade';

const ROUTES = { read: /\/orders\?/, 'queued edit': /\/cart\/./ };

for (const [kind, address] of Object.entries(ROUTES)) {
  test(`a ${kind} that keeps failing while the rest answers is tried again at a slow pace`, async ({
    shop,
    openApp,
    pageLog,
  }) => {
    pageLog.expectFailedRequests();
    const { sender } = await readyToPay(shop);
    const page = await openApp(sender, 'orders', { prepare: ({ clock }) => clock.install() });
    await expect(heading(page, 'Aún no tienes pedidos')).toBeVisible();
    await tab(page, 'Carrito').click();
    let tries = 0;
    await page.route(address, (route) => {
      tries += 1;
      return route.fulfill({ status: 503 });
    });
    await button(page, 'Añadir Frijoles negros').click();
    await tab(page, 'Pedidos').click();
    await expect.poll(() => tries).toBeGreaterThan(0);

    // With the clock stopped only a storm goes on, and it has as many turns as these round trips.
    await stopClock(page);
    const before = tries;
    await page.evaluate(async () => {
      for (let trip = 0; trip < 100; trip++) await (await fetch('/health')).text();
    });
    expect(tries - before).toBeLessThanOrEqual(4);

    await page.unroute(address);
    await page.clock.fastForward(10 * SECOND);
    await page.clock.resume();
    await expect.poll(() => cartOf(sender)).toEqual({ 'Frijoles negros': 2 });
    await expect(text(page, /Actualizado/)).toHaveCount(0);
  });
}
