import { after, HOUR, MINUTE, SECOND } from '@jabita/core/time';
import { expect, test } from 'vitest';
import { LINE_KEY_PREFIX } from '../store/payments';
import { refusal } from '../test/client';
import { withSubject } from '../test/outbox';
import { atOnce, race } from '../test/race';
import { openShopWithPeople } from '../test/shop';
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

test.each([
  ['owed back on', (staff, order, key) => staff.recordStray(order, 4500, key)],
  [
    'the payment of',
    (staff, { id, status }, transferKey) =>
      staff.call('POST', `/staff/orders/${id}/status`, { from: status, to: 'paid', transferKey }),
  ],
])("a statement's line that is being owed back cannot also be %s another order", async (_, use) => {
  const { shop, sender, staff } = await openShopWithPeople();
  const order = await sender.placeOrder();
  const other = await (await shop.sender()).placeOrder({ paymentMethod: 'bank_transfer' });
  const key = `${LINE_KEY_PREFIX}line-1`;

  const answers = await race(shop, {
    first: () => staff.recordStray(order, 4500, key),
    pausedAfter: 'refunds.insert',
    rival: () => use(staff, other, key),
  });

  expect(answers).toMatchObject([{ status: 201 }, refusal(422, 'idempotency_mismatch')]);
  expect(await staff.reload(other)).toMatchObject({
    status: 'awaiting_transfer',
    payments: [],
    refunds: [],
  });
});
