import { expect, test } from 'vitest';
import { createClient, refusal } from './test/client';
import { openShopWithRoutes, withParams } from './test/routes';
import { openShopWithPeople } from './test/shop';

const OPEN_ROUTES = [
  ...['/', '/app', '/app/*', '/assets/:file', '/privacy', '/terms', '/delete-account', '/t/:token'],
  ...['/health', '/openapi.json', '/live', '/auth/authorize', '/referrals/:code'],
  ...['/config', '/provinces', '/categories', '/products', '/images/:id.webp'],
]
  .map((url) => `GET ${url}`)
  .concat('POST /auth/authorize', 'POST /auth/code', 'POST /auth/session')
  .concat('POST /support', 'POST /webhooks/payments');

test('every route is on the short list of open ones or refuses a visitor, and staff routes refuse a sender', async () => {
  const { shop, sender, routes } = await openShopWithRoutes();
  const closed = routes.filter(({ name }) => !OPEN_ROUTES.includes(name));
  expect(closed.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['GET /me', 'GET /staff/orders']),
  );

  for (const { name, method, url } of closed) {
    const callAs = (person) => person.call(method, withParams(url));
    for (const visitor of [shop.visitor, createClient(shop.app, 'made-up')]) {
      expect.soft(await callAs(visitor), name).toMatchObject(refusal(401, 'unauthorized'));
    }
    if (url.startsWith('/staff'))
      expect.soft(await callAs(sender), name).toMatchObject(refusal(403, 'forbidden'));
  }
});

test("another sender's things look as if they did not exist", async () => {
  const { shop, sender } = await openShopWithPeople({ points: 100 });
  const [stranger, rice] = [await shop.sender(), await shop.addProduct()];
  await shop.sender({ referralCode: sender.profile.referralCode });
  const { id, recipientId } = await sender.placeOrder();
  await sender.fillCart([[rice, 1]]);
  await sender.put(`/favorites/${rice.id}`);
  const lists = ['/orders', '/recipients', '/cart', '/favorites', '/me/points', '/me/referrals'];
  const thingsOf = async (person) =>
    (await Promise.all(lists.map((url) => person.get(url)))).flatMap((list) => list.items ?? list);
  const untouched = await thingsOf(sender);

  expect(await thingsOf(stranger)).toEqual([]);
  await stranger.fillCart([[rice, 9]]);
  for (const [method, url, body] of [
    ['GET', `/orders/${id}`],
    ['GET', `/orders/${id}/events`],
    ['POST', `/orders/${id}/pay`],
    ['POST', `/orders/${id}/cancel`],
    ['POST', `/orders/${id}/reorder`],
    ['PATCH', `/recipients/${recipientId}`, { street: 'Otra' }],
    ['DELETE', `/recipients/${recipientId}`],
    ['POST', '/orders', await stranger.checkoutBody({ recipientId })],
  ]) {
    expect(await stranger.call(method, url, body, { 'idempotency-key': 'key' }), url).toMatchObject(
      refusal(404, 'not_found'),
    );
  }
  await stranger.delete(`/cart/${rice.id}`);
  await stranger.delete(`/favorites/${rice.id}`);

  expect(untouched).toHaveLength(lists.length);
  expect(await thingsOf(sender)).toEqual(untouched);
});

test("a sender's replies hold no internal field, and do not name the staff", async () => {
  const { sender, staff } = await openShopWithPeople();
  const order = await staff.advance(await sender.placePaidOrder());
  await staff.recordStray(order, 100);
  await sender.post(`/orders/${order.id}/reorder`);
  const urls = [
    '/me',
    '/me/points',
    '/cart',
    '/recipients',
    '/orders',
    `/orders/${order.id}`,
    `/orders/${order.id}/events`,
  ];

  const replies = JSON.stringify(await Promise.all(urls.map((url) => sender.get(url))));

  expect(replies).not.toMatch(
    /"(seq|profileId|authSubject|idempotencyKey|requestHash|searchText|queueRank|raw|paymentId)"/,
  );
  expect(replies).not.toContain(staff.profile.id);
});
