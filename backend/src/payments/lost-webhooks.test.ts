import { HOUR, MINUTE, SECOND } from '@jabita/core/time';
import { expect, test, vi } from 'vitest';
import { atTheGateway } from './test/at-the-gateway';

test('a payment whose webhook is lost is found within a minute', async () => {
  const { shop, gateway, sender, order, attempt } = await atTheGateway();

  gateway.settle(attempt, 'succeeded');
  await shop.wait(MINUTE);

  expect(await sender.timeline(order)).toEqual(['awaiting_payment', 'paid']);
});

test('the gateway is asked once more before an order expires', async () => {
  const { shop, gateway, sender, order, attempt } = await atTheGateway();
  await shop.wait(30 * MINUTE - SECOND);

  gateway.settle(attempt, 'succeeded');
  await shop.wait(SECOND);

  expect(await sender.timeline(order)).toEqual(['awaiting_payment', 'paid']);
});

test.each([
  ['succeeded', 'paid'],
  ['pending', 'cancelled'],
])(
  'expiry waits for a silent gateway, and its "%s" then leaves the order %s',
  async (state, status) => {
    const { shop, gateway, sender, order, attempt } = await atTheGateway();
    gateway.settle(attempt, state);

    gateway.fail('unreachable');
    await shop.wait(31 * MINUTE);
    expect(await sender.timeline(order)).toEqual(['awaiting_payment']);

    gateway.fail('none');
    await shop.wait(HOUR);
    expect(await sender.timeline(order)).toEqual(['awaiting_payment', status]);
  },
);

test('money paid for a cancelled order is found and refunded with no webhook', async () => {
  const { shop, gateway, sender, order, attempt } = await atTheGateway();
  await sender.post(`/orders/${order.id}/cancel`);
  await shop.wait(29 * MINUTE);

  gateway.settle(attempt, 'succeeded');
  await shop.wait(10 * MINUTE);

  expect(gateway.refundsOf(attempt)).toEqual([4500]);
  expect((await sender.reload(order)).status).toBe('cancelled');
});

test('an abandoned attempt is not asked about for ever', async () => {
  const { shop } = await atTheGateway();
  await shop.wait(HOUR);
  const check = vi.spyOn(shop.parts.gateway, 'check');

  await shop.wait(24 * HOUR);

  expect(check).not.toHaveBeenCalled();
});
