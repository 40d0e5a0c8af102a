import { expect, test } from 'vitest';
import { openShop } from './test/shop';

test('an order goes from the cart to the door, with a message at each step', async () => {
  const shop = await openShop();
  const [sender, staff] = [await shop.sender({ language: 'en' }), await shop.staff()];

  const order = await sender.placePaidOrder();
  await staff.advance(order);
  await shop.runJobs();

  expect(await sender.timeline(order)).toEqual([
    'awaiting_payment',
    'paid',
    'preparing',
    'out_for_delivery',
    'delivered',
  ]);
  expect(
    shop.outbox
      .to(sender.address)
      .map(({ subject }) => subject)
      .sort(),
  ).toEqual(
    ['Being prepared', 'Delivered', 'On its way', 'Paid'].map(
      (news) => `Order ${order.number}: ${news}`,
    ),
  );
  expect(await sender.balance()).toBe(45);
});

test('the OpenAPI page describes the routes, and which of them need a session', async () => {
  const { paths } = await (await openShop()).visitor.get('/openapi.json');

  expect(paths['/products'].get.security).toEqual([]);
  expect(paths['/orders'].post.security).toEqual([{ session: [] }]);
  expect(paths['/orders'].post.requestBody.content['application/json'].schema.required).toContain(
    'expectedTotalCents',
  );
});
