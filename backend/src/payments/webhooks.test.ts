import { before, MINUTE } from '@jabita/core/time';
import { expect, test } from 'vitest';
import { refusal, succeeded } from '../test/client';
import { withSubject } from '../test/outbox';
import { atTheGateway } from './test/at-the-gateway';

test.each([
  [['pending'], []],
  [['failed', 'failed'], ['payment_failed']],
  [['succeeded', 'succeeded', 'pending', 'failed'], ['paid']],
  [
    ['failed', 'succeeded', 'failed'],
    ['payment_failed', 'paid'],
  ],
])('webhooks %j for one attempt move the order through %j', async (states, moves) => {
  const { gateway, sender, order, attempt } = await atTheGateway();

  for (const state of states) succeeded(await gateway.report(attempt, state));

  expect(await sender.timeline(order)).toEqual(['awaiting_payment', ...moves]);
  expect((await sender.reload(order)).refunds).toEqual([]);
  expect(await sender.inbox()).toHaveLength(moves.length);
});

test('"Try again" reopens a failed order, without putting off its deadline', async () => {
  const { shop, gateway, sender, order, attempt } = await atTheGateway();
  await gateway.report(attempt, 'failed');
  await shop.wait(10 * MINUTE);

  expect(await sender.startPaying(order)).not.toBe(attempt);
  await gateway.report(attempt, 'failed');

  expect(await sender.reload(order)).toMatchObject({
    status: 'awaiting_payment',
    payBy: order.payBy,
  });
});

test('the late failure of an older attempt leaves the order awaiting the newer one', async () => {
  const { gateway, sender, order, attempt } = await atTheGateway();
  await sender.startPaying(order);

  await gateway.report(attempt, 'failed');

  expect(await sender.timeline(order)).toEqual(['awaiting_payment']);
});

test('when both pages are paid, the order is paid once and the second payment goes back', async () => {
  const { shop, gateway, sender, staff, order, attempt } = await atTheGateway();
  const second = await sender.startPaying(order);

  for (const paid of [attempt, second, second]) await gateway.report(paid, 'succeeded');
  await shop.runJobs();

  expect([attempt, second].map(gateway.refundsOf)).toEqual([[], [4500]]);
  expect(await staff.reload(order)).toMatchObject({
    status: 'paid',
    refundedCents: 0,
    payments: [{ state: 'succeeded' }, { state: 'refunded' }],
  });
});

test.each([
  [{ amountCents: 4499, currency: 'EUR' }, '€44.99'],
  [{ amountCents: 4501, currency: 'EUR' }, '€45.01'],
  [{ amountCents: 4500, currency: 'USD' }, '$45.00'],
])('%j does not pay €45.00: it is refunded once, and the sender told', async (received, shown) => {
  const { shop, gateway, sender, order, attempt } = await atTheGateway();

  await gateway.report(attempt, 'succeeded', received);
  await shop.runJobs();
  await gateway.report(attempt, 'succeeded', received);

  expect(await sender.inbox()).toMatchObject([{ text: expect.stringContaining(shown) }]);
  expect(await sender.reload(order)).toMatchObject({
    status: 'awaiting_payment',
    refunds: [{ ...received, state: 'sent' }],
  });
  expect(gateway.refundsOf(attempt)).toEqual([received.amountCents]);
});

test('redeeming, failing, expiring and paying late gives back the points once and the money once', async () => {
  const { shop, gateway, sender, order, attempt } = await atTheGateway({ points: 5000 });

  await gateway.report(attempt, 'failed');
  await shop.wait(31 * MINUTE);
  await gateway.report(attempt, 'succeeded');
  await shop.wait(10 * MINUTE);

  expect(await sender.timeline(order)).toEqual(['awaiting_payment', 'payment_failed', 'cancelled']);
  expect(await sender.balance()).toBe(5000);
  expect((await sender.ledger()).slice(1)).toEqual([
    ['redeem', -2000],
    ['reversal', 2000],
  ]);
  expect(gateway.refundsOf(attempt)).toEqual([2500]);
  expect(withSubject('We are refunding a payment', await sender.inbox())).toHaveLength(1);
});

test.each([
  ['has a wrong signature', { secret: `whsec_${btoa('another secret')}` }],
  ['is 10 minutes old', { at: before(new Date(), 10 * MINUTE) }],
])('a webhook that %s is refused and changes nothing', async (_, signing) => {
  const { gateway, staff, order, attempt } = await atTheGateway();
  const untouched = await staff.reload(order);

  const answer = await gateway.sendWebhook(gateway.settle(attempt, 'succeeded'), signing);

  expect(answer).toMatchObject(refusal(401, 'bad_signature'));
  expect(await staff.reload(order)).toEqual(untouched);
});

test('a signed webhook that makes no sense is refused', async () => {
  const { gateway, sender, order, attempt } = await atTheGateway();
  const report = gateway.settle(attempt, 'succeeded');

  for (const [changes, status] of [
    [{ gatewayRef: 'unheard-of' }, 404],
    [{ gatewayRef: '\0' }, 422],
    [{ state: 'maybe' }, 422],
    [{ amountCents: 45.5 }, 422],
    [{ amountCents: 2 ** 31 }, 422],
  ]) {
    expect((await gateway.sendWebhook({ ...report, ...changes })).status).toBe(status);
  }
  expect(await sender.timeline(order)).toEqual(['awaiting_payment']);
});
