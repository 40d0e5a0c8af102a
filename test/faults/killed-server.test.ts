import { CARIDAD } from '@jabita/backend/test/people';
import { expect, test, vi } from 'vitest';
import { overHttp } from '../shop/over-http';
import { startShop } from '../shop/shop';
import { during, expectSoundBooks, runningJobs, subjectsAbout } from './fixtures';

const SENDERS = 6;
const KILLS = 3;

/** Sends each request again until it is answered, as the app and the gateway do. */
function persistently(transport, unanswered) {
  const attempt = (request) =>
    transport.inject(request).catch((error) => {
      unanswered.push(request.url);
      throw error;
    });
  return { inject: (request) => vi.waitFor(() => attempt(request), { timeout: 60_000 }) };
}

test('a server killed amid checkouts and webhooks loses and doubles nothing', async (context) => {
  const shop = await during(context, startShop());
  const unanswered = [];
  const counter = shop.at(shop.url, persistently(overHttp(shop.url), unanswered));
  const [rice] = await shop.visitor.get('/products');
  const senders = await Promise.all(Array.from({ length: SENDERS }, () => counter.sender()));
  await Promise.all(senders.map((sender) => sender.post('/recipients', CARIDAD)));
  const orders = [];
  const buy = (sender) => sender.placePaidOrder({ lines: [[rice, 2]], redeemPoints: true });
  // A first delivery gives each sender points to spend.
  for (const sender of senders) orders.push(await shop.staff.advance(await buy(sender)));

  // So that each server dies with jobs in its hands.
  shop.mailbox.smtp = 'hanging';
  let isOver = false;
  const shopping = senders.map(async (sender) => {
    while (!isOver) orders.push(await buy(sender));
  });
  let { server } = shop;
  for (let kill = 1; kill <= KILLS; kill++) {
    const enough = orders.length + SENDERS;
    await expect.poll(() => orders.length, { interval: 10 }).toBeGreaterThan(enough);
    await server.stop('SIGKILL');
    isOver = kill === KILLS;
    if (isOver) shop.mailbox.smtp = 'up';
    server = await shop.startServer();
  }
  await Promise.all(shopping);

  expect(unanswered).not.toEqual([]);
  expect(await runningJobs(shop)).toContain('announce_event');
  await expectSoundBooks(shop, orders);
  for (const order of orders.slice(SENDERS)) {
    const { events, refunds } = await shop.staff.reload(order);
    expect(events.map(({ status }) => status)).toEqual(['awaiting_payment', 'paid']);
    expect(refunds).toEqual([]);
    expect(subjectsAbout(shop, order)).toEqual(['Pagado']);
  }
});
