import { ORDER_STATUSES } from '@jabita/core/order-status';
import { HOUR } from '@jabita/core/time';
import { expect, test } from 'vitest';
import { refusal } from '../test/client';
import { openShopWithPeople } from '../test/shop';

const NOTE_REQUIRED = refusal(422, 'invalid_input', { fields: { note: { code: 'required' } } });

test('staff can make no move that the table lacks', async () => {
  const { sender, staff } = await openShopWithPeople();
  const order = await sender.placeOrder({ paymentMethod: 'bank_transfer' });

  for (const [from, ...allowed] of [
    ['awaiting_transfer', 'paid', 'cancelled'],
    ['paid', 'preparing', 'cancelled'],
    ['preparing', 'out_for_delivery', 'cancelled'],
    ['out_for_delivery', 'delivered', 'preparing'],
    ['delivered'],
  ]) {
    await staff.advance(order, from);
    for (const to of ORDER_STATUSES.filter((status) => !allowed.includes(status))) {
      expect(await staff.move(order, from, to, 'Nota'), `${from} to ${to}`).toMatchObject(
        refusal(409, 'move_not_allowed'),
      );
    }
  }
});

test('only the gateway can say that a card has paid', async () => {
  const { sender, staff } = await openShopWithPeople();

  expect(await staff.move(await sender.placeOrder(), 'awaiting_payment', 'paid')).toMatchObject(
    refusal(409, 'move_not_allowed'),
  );
});

test('a sender who cancels twice gets the points back once, and expiry adds nothing', async () => {
  const { shop, sender } = await openShopWithPeople({ points: 900 });
  const order = await sender.placeOrder({ redeemPoints: true });

  await sender.post(`/orders/${order.id}/cancel`);
  const again = await sender.post(`/orders/${order.id}/cancel`);
  await shop.wait(HOUR);

  expect(again).toMatchObject({ refundedCents: 0, pointsReturned: 900, refunds: [] });
  expect(await sender.timeline(order)).toEqual(['awaiting_payment', 'cancelled']);
  expect(await sender.balance()).toBe(900);
});

test('a paid order is cancelled only by staff, and only with a note', async () => {
  const { sender, staff } = await openShopWithPeople();
  const order = await sender.placePaidOrder();

  expect(await sender.call('POST', `/orders/${order.id}/cancel`)).toMatchObject(
    refusal(409, 'move_not_allowed'),
  );
  expect(await staff.move(order, 'paid', 'cancelled', '  ')).toMatchObject(NOTE_REQUIRED);
  expect((await sender.reload(order)).status).toBe('paid');
});

test('a failed attempt needs a note, names who wrote it, and keeps the deadline', async () => {
  const { shop, sender, staff } = await openShopWithPeople();
  const order = await sender.placePaidOrder();
  await staff.advance(order, 'out_for_delivery');
  shop.clock.advance(HOUR);

  expect(await staff.move(order, 'out_for_delivery', 'preparing')).toMatchObject(NOTE_REQUIRED);
  const { body } = await staff.move(order, 'out_for_delivery', 'preparing', 'No había nadie');

  expect(body.expectedBy).toBe(order.expectedBy);
  expect(body.events.at(-1)).toMatchObject({
    note: 'No había nadie',
    actor: { email: staff.address },
  });
  expect(await sender.ledger()).toEqual([]);
  await staff.advance(order);
  expect(await sender.ledger()).toEqual([['order', 45]]);
});

test('the open orders of a paused province go on', async () => {
  const { shop, gateway, sender, staff } = await openShopWithPeople();
  const order = await sender.placeOrder();
  await shop.parts.store.provinces.update('la-habana', { active: false });

  await gateway.report(await sender.startPaying(order), 'succeeded');

  expect((await staff.advance(order)).status).toBe('delivered');
});
