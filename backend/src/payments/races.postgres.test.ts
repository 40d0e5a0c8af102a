import { after, HOUR, MINUTE, SECOND } from '@jabita/core/time';
import { expect, test } from 'vitest';
import { withSubject } from '../test/outbox';
import { atOnce, race } from '../test/race';
import { atTheGateway } from './test/at-the-gateway';

test('one webhook 10 times at once gives one paid event, one message and one deadline', async () => {
  const { shop, gateway, sender, order, attempt } = await atTheGateway();
  const expectedBy = after(shop.clock.now(), 72 * HOUR).toISOString();
  const webhook = () => gateway.report(attempt, 'succeeded');

  const answers = await race(shop, {
    first: webhook,
    pausedAfter: 'payments.of',
    rival: () => atOnce(9, webhook),
  });
  shop.clock.advance(MINUTE);
  await webhook();

  expect(answers.flat().map(({ status }) => status)).toEqual(Array(10).fill(200));
  expect(await sender.timeline(order)).toEqual(['awaiting_payment', 'paid']);
  expect(await sender.reload(order)).toMatchObject({ expectedBy, refunds: [] });
  expect(withSubject('Paid', await sender.inbox())).toHaveLength(1);
});

test('a webhook that commits after the expiry job has started leaves the order paid', async () => {
  const { shop, gateway, sender, order, attempt } = await atTheGateway();
  await shop.wait(30 * MINUTE - SECOND);

  await race(shop, {
    first: () => shop.wait(SECOND),
    pausedAfter: 'payments.of',
    rival: () => gateway.report(attempt, 'succeeded'),
  });

  expect(await sender.timeline(order)).toEqual(['awaiting_payment', 'paid']);
});

test.each([
  ['expiry', ({ shop }) => shop.wait(30 * MINUTE)],
  ['the sender', ({ sender, order }) => sender.post(`/orders/${order.id}/cancel`)],
])('money that arrives while %s is cancelling the order goes back', async (_, cancel) => {
  const scene = await atTheGateway();
  const { shop, gateway, sender, order, attempt } = scene;

  await race(shop, {
    first: () => cancel(scene),
    pausedAfter: 'orders.lock',
    rival: () => gateway.report(attempt, 'succeeded'),
  });
  await shop.runJobs();

  expect(await sender.timeline(order)).toEqual(['awaiting_payment', 'cancelled']);
  expect(gateway.refundsOf(attempt)).toEqual([4500]);
});

test('of two pages paid at once, one pays the order and the other goes back', async () => {
  const { shop, gateway, sender, order, attempt } = await atTheGateway();
  const second = await sender.startPaying(order);

  await race(shop, {
    first: () => gateway.report(attempt, 'succeeded'),
    pausedAfter: 'payments.of',
    rival: () => gateway.report(second, 'succeeded'),
  });
  await shop.runJobs();

  expect(await sender.timeline(order)).toEqual(['awaiting_payment', 'paid']);
  expect([attempt, second].map(gateway.refundsOf)).toEqual([[], [4500]]);
});

test('"Try again" cannot undo a payment that lands meanwhile', async () => {
  const { shop, gateway, sender, order, attempt } = await atTheGateway();
  await gateway.report(attempt, 'failed');

  await race(shop, {
    first: () => sender.startPaying(order),
    pausedAfter: 'orders.lock',
    rival: () => gateway.report(attempt, 'succeeded'),
  });

  expect((await sender.reload(order)).status).toBe('paid');
});
