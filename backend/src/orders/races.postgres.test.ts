import { expect, test } from 'vitest';
import { refusal } from '../test/client';
import { withSubject } from '../test/outbox';
import { race } from '../test/race';
import { openShopWithPeople } from '../test/shop';

const amountsOf = ({ refunds }) => refunds.map(({ amountCents }) => amountCents);

test('two staff who confirm one transfer pay it once', async () => {
  const { shop, sender, staff } = await openShopWithPeople();
  const colleague = await shop.staff();
  const order = await sender.placeOrder({ paymentMethod: 'bank_transfer' });

  const answers = await race(shop, {
    first: () => staff.move(order, 'awaiting_transfer', 'paid'),
    pausedAfter: 'orders.lock',
    rival: () => colleague.move(order, 'awaiting_transfer', 'paid'),
  });

  expect(answers).toMatchObject([
    { status: 200 },
    refusal(409, 'stale_status', { status: 'paid' }),
  ]);
  expect(await sender.timeline(order)).toEqual(['awaiting_transfer', 'paid']);
  expect(withSubject('Paid', await sender.inbox())).toHaveLength(1);
});

const cancel = ({ staff, order }) => staff.move(order, 'paid', 'cancelled', 'Ciclón');
const markOne = ({ staff, order, rice }) => staff.markMissing(order, [[rice, 1]]);

test.each([
  ['two cancellations', cancel, cancel, [2500], 2000],
  ['two markings of one unit', markOne, markOne, [500], 500],
  ['a marking and a cancellation', markOne, cancel, [500, 2000], 2000],
])('%s at once give nothing back twice', async (_, first, rival, refunds, balance) => {
  const { shop, sender, staff } = await openShopWithPeople({ points: 2000 });
  const rice = await shop.addProduct();
  const order = await sender.placePaidOrder({ lines: [[rice, 4]], redeemPoints: true });
  const scene = { staff, order, rice };

  const [answer] = await race(shop, {
    first: () => first(scene),
    pausedAfter: 'orders.lock',
    rival: () => rival(scene),
  });

  expect(answer.status).toBe(200);
  expect(amountsOf(await sender.reload(order))).toEqual(refunds);
  expect(await sender.balance()).toBe(balance);
});

test('a stray transfer that is saved twice at once is owed once', async () => {
  const { shop, sender, staff } = await openShopWithPeople();
  const order = await sender.placeOrder({ paymentMethod: 'bank_transfer' });
  const save = () => staff.recordStray(order, 4000, 'key');

  const [first, second] = await race(shop, {
    first: save,
    pausedAfter: 'payments.of',
    rival: save,
  });

  expect(second.body).toEqual(first.body);
  expect(amountsOf(await sender.reload(order))).toEqual([4000]);
});
