import { expect, test } from 'vitest';
import { refusal } from '../test/client';
import { openShopWithPeople } from '../test/shop';

/** 3 × 10.00 of rice and 10.00 of oil, paid with 2000 points and 25.00. */
async function paidWithPoints() {
  const cast = await openShopWithPeople({ points: 2000 });
  const { shop, gateway, sender } = cast;
  const [rice, oil] = [await shop.addProduct(), await shop.addProduct()];
  const order = await sender.placePaidOrder({
    lines: [
      [rice, 3],
      [oil, 1],
    ],
    redeemPoints: true,
  });
  async function refunded() {
    await shop.runJobs();
    return [...gateway.payments.keys()].flatMap(gateway.refundsOf).sort((a, b) => a - b);
  }
  return { ...cast, rice, oil, order, refunded };
}

test('a missing line comes back as money and points, once, and earns nothing', async () => {
  const { sender, staff, oil, order, refunded } = await paidWithPoints();

  await staff.markMissing(order, [[oil, 1]]);
  await staff.markMissing(order, [[oil, 1]]);

  expect(await refunded()).toEqual([500]);
  expect(await sender.balance()).toBe(500);
  expect(await staff.advance(order)).toMatchObject({
    refundedCents: 500,
    pointsEarned: 20,
    items: [{ missingQty: 0 }, { missingQty: 1 }],
  });
  expect(await sender.balance()).toBe(520);
});

test('each marking settles the difference, and a cancellation gives back what is left', async () => {
  const { sender, staff, rice, oil, order, refunded } = await paidWithPoints();

  await staff.markMissing(order, [[rice, 1]]);
  await staff.markMissing(order, [
    [rice, 2],
    [oil, 1],
  ]);
  await staff.move(order, 'paid', 'cancelled', 'No queda nada');

  expect(await refunded()).toEqual([500, 1000, 1000]);
  expect(await sender.balance()).toBe(2000);
});

test('when nothing of a delivered order arrived, the fee goes back too and it earns 0', async () => {
  const { sender, staff, rice, oil, order, refunded } = await paidWithPoints();
  await staff.advance(order);

  const { body } = await staff.markMissing(order, [
    [rice, 3],
    [oil, 1],
  ]);

  expect(body).toMatchObject({ status: 'delivered', pointsEarned: 0 });
  expect(await refunded()).toEqual([2500]);
  expect(await sender.balance()).toBe(2000);
});

test('reversing points that were already spent leaves a debt, of which nothing can be redeemed', async () => {
  const { shop, sender, staff } = await openShopWithPeople();
  const rice = await shop.addProduct();
  const order = await sender.placePaidOrder({ lines: [[rice, 4]] });
  await staff.advance(order);
  await sender.placeOrder({ redeemPoints: true });

  await staff.markMissing(order, [[rice, 1]]);

  expect(await sender.balance()).toBe(-10);
  expect(await sender.placeOrder({ redeemPoints: true })).toMatchObject({
    pointsRedeemed: 0,
    totalCents: 4500,
  });
});

test('a marking that cannot be right is refused whole', async () => {
  const { shop, staff, rice, oil, order } = await paidWithPoints();
  const { body: marked } = await staff.markMissing(order, [[rice, 2]]);

  for (const [counts, expected] of [
    [
      [
        [oil, 1],
        [rice, 1],
      ],
      refusal(409, 'missing_only_rises'),
    ],
    [
      [
        [oil, 1],
        [rice, 3],
      ],
      refusal(409, 'cancel_instead'),
    ],
    [[[oil, 2]], refusal(422, 'invalid_input')],
    [
      [
        [oil, 1],
        [oil, 0],
      ],
      refusal(422, 'invalid_input'),
    ],
    [[[await shop.addProduct(), 1]], refusal(422, 'invalid_input')],
  ]) {
    expect(await staff.markMissing(order, counts)).toMatchObject(expected);
  }
  expect(await staff.reload(order)).toEqual(marked);
});

test('an unpaid or a cancelled order has no missing items', async () => {
  const { sender, staff, rice, order } = await paidWithPoints();
  await staff.move(order, 'paid', 'cancelled', 'Ciclón');

  for (const unpaid of [order, await sender.placeOrder({ lines: [[rice, 2]] })]) {
    expect(await staff.markMissing(unpaid, [[rice, 1]])).toMatchObject(
      refusal(409, 'order_not_paid'),
    );
  }
});
