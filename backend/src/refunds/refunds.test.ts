import { SECOND } from '@jabita/core/time';
import { expect, test } from 'vitest';
import { refusal } from '../test/client';
import { withSubject } from '../test/outbox';
import { openShopWithPeople } from '../test/shop';

const owedBy = async (staff) => (await staff.get('/staff/refunds?state=owed')).items;

test.each(['lost-answer', '500'])(
  'an order cancelled twice is refunded once, though the gateway fails with %s',
  async (failure) => {
    const { shop, gateway, sender, staff } = await openShopWithPeople();
    const order = await sender.placePaidOrder();

    await staff.move(order, 'paid', 'cancelled', 'Sin transporte');
    expect(await staff.move(order, 'paid', 'cancelled', 'Sin transporte')).toMatchObject(
      refusal(409, 'stale_status'),
    );
    gateway.fail(failure);
    await shop.runJobs();
    expect((await sender.reload(order)).refunds).toMatchObject([{ state: 'pending' }]);
    gateway.fail('none');
    await shop.wait(10 * SECOND);

    expect([...gateway.payments.keys()].map(gateway.refundsOf)).toEqual([[4500]]);
    expect(await sender.reload(order)).toMatchObject({
      refundedCents: 4500,
      pointsEarned: 0,
      refunds: [{ state: 'sent' }],
    });
  },
);

test('staff cannot mark as sent a refund that the gateway has yet to send', async () => {
  const { sender, staff } = await openShopWithPeople();
  const { body } = await staff.move(await sender.placePaidOrder(), 'paid', 'cancelled', 'Ciclón');

  expect(await owedBy(staff)).toEqual([]);
  expect(await staff.call('POST', `/staff/refunds/${body.refunds[0].id}/sent`)).toMatchObject(
    refusal(409, 'refund_not_owed'),
  );
});

test('the refund of a transfer is owed until staff send it, and names who did', async () => {
  const { shop, sender, staff } = await openShopWithPeople({ points: 1000 });
  const order = await sender.placeOrder({ paymentMethod: 'bank_transfer', redeemPoints: true });
  await staff.advance(order, 'preparing');
  await staff.move(order, 'preparing', 'cancelled', 'Ciclón');
  await shop.runJobs();

  const owed = await owedBy(staff);
  expect(owed).toMatchObject([{ orderId: order.id, amountCents: 3500, currency: 'EUR' }]);
  for (const clerk of [staff, await shop.staff()])
    await clerk.post(`/staff/refunds/${owed[0].id}/sent`);

  expect(await owedBy(staff)).toEqual([]);
  expect(await sender.balance()).toBe(1000);
  expect(await staff.reload(order)).toMatchObject({
    payments: [{ state: 'refunded' }],
    refunds: [{ state: 'sent', sentBy: { id: staff.profile.id } }],
  });
});

test('a stray transfer is owed once per key, leaves its order alone, and the sender is told', async () => {
  const { sender, staff } = await openShopWithPeople();
  const order = await sender.placeOrder({ paymentMethod: 'bank_transfer' });

  const recorded = await staff.recordStray(order, 4000, 'key');

  expect((await staff.recordStray(order, 4000, 'key')).body).toEqual(recorded.body);
  expect(await staff.recordStray(order, 400, 'key')).toMatchObject(
    refusal(422, 'idempotency_mismatch'),
  );
  expect(await owedBy(staff)).toMatchObject([{ amountCents: 4000, reason: 'stray' }]);
  expect(await sender.reload(order)).toMatchObject({
    status: 'awaiting_transfer',
    refundedCents: 0,
  });
  expect(withSubject('We are refunding a payment', await sender.inbox())).toHaveLength(1);
});

test('a transfer sent twice is refunded twice when its order is cancelled', async () => {
  const { sender, staff } = await openShopWithPeople();
  const order = await sender.placeOrder({ paymentMethod: 'bank_transfer' });
  await staff.recordStray(order, 4500);
  await staff.advance(order, 'paid');

  await staff.move(order, 'paid', 'cancelled', 'Ciclón');

  expect((await owedBy(staff)).map(({ amountCents }) => amountCents)).toEqual([4500, 4500]);
  expect((await sender.reload(order)).refundedCents).toBe(4500);
});
