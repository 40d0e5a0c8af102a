import { randomUUID } from 'node:crypto';
import { ERRORS } from '@jabita/core/errors';
import { expect, test } from 'vitest';
import { CARIDAD } from './test/people';
import { openShopWithRoutes, withParams } from './test/routes';
import { openShopWithPeople } from './test/shop';

const BAD_VALUES = ['a\0b', 'a\ud800', 'a'.repeat(5000), 1e300, 2 ** 31, -1, 0.5, [[]], { a: 1 }];
const BAD_IN_ADDRESSES = [
  '%00',
  '%ED%A0%80',
  '%',
  '-1',
  '1e999',
  '9'.repeat(31),
  'a'.repeat(3000),
  "o'clock",
];

function expectRefused({ status, body }, what) {
  expect.soft([status, status < 500], what).toEqual([ERRORS[body.code]?.[0], true]);
}

test('no id, cursor or filter breaks a route', async () => {
  const { staff, routes } = await openShopWithRoutes();

  for (const { method, url, schema } of routes) {
    const filters = Object.keys(schema?.querystring?.shape ?? {});
    const addresses = BAD_IN_ADDRESSES.flatMap((bad) => [
      ...(withParams(url) === url ? [] : [withParams(url, bad)]),
      ...filters.map((filter) => `${withParams(url)}?${filter}=${bad}`),
    ]);
    const doubled = filters.map((filter) => `${withParams(url)}?${filter}=1&${filter}=2`);
    for (const address of [...addresses, ...doubled]) {
      expect
        .soft((await staff.call(method, address)).status, `${method} ${address.slice(0, 80)}`)
        .toBeLessThan(500);
    }
  }
});

test('every route that reads JSON refuses a body that is broken, too large or of another kind', async () => {
  const { staff, routes } = await openShopWithRoutes();

  for (const { name, method, url } of routes.filter(({ schema }) => schema?.body)) {
    for (const [body, code, type = 'application/json'] of [
      ['{"qty":', 'bad_request'],
      ['{"__proto__":{"a":1}}', 'bad_request'],
      ['', 'invalid_input'],
      ['null', 'invalid_input'],
      ['[]', 'invalid_input'],
      [`"${'a'.repeat(64 * 1024)}"`, 'too_large'],
      ['hola', 'unsupported_type', 'text/plain'],
    ]) {
      const answer = await staff.call(method, withParams(url), body, { 'content-type': type });
      expect.soft(answer.body.code, `${name} ${body.slice(0, 20)}`).toBe(code);
    }
  }
});

test('no body breaks a route that expects a form or nothing', async () => {
  const { staff, routes } = await openShopWithRoutes();
  const types = [
    'application/json',
    'application/x-www-form-urlencoded',
    'multipart/form-data',
    'multipart/form-data; boundary=x',
  ];

  for (const { name, url } of routes.filter(({ method }) => method === 'POST')) {
    for (const type of types) {
      for (const body of ['', '7', '--x\r\n\0']) {
        const { status } = await staff.call('POST', withParams(url), body, {
          'content-type': type,
        });
        expect.soft(Math.floor(status / 100), `${name} ${type}`).toBe(4);
      }
    }
  }
});

test('one bad field in a good request is refused with a code, and changes nothing', async () => {
  const { shop, sender, staff } = await openShopWithPeople();
  const rice = await shop.addProduct();
  const order = await sender.placePaidOrder({ lines: [[rice, 2]] });
  await sender.fillCart([[rice, 1]]);
  const recipient = { ...CARIDAD, references: '', altName: '', altPhone: '', isDefault: true };
  const state = () =>
    Promise.all(
      ['/me', '/cart', '/recipients', '/orders', `/orders/${order.id}`].map((url) =>
        sender.get(url),
      ),
    );
  const untouched = await state();

  for (const [person, method, url, good] of [
    [
      sender,
      'PATCH',
      '/me',
      {
        displayName: 'Ana',
        currency: 'USD',
        language: 'es',
        appearance: 'dark',
        notifications: false,
        pushToken: 't',
      },
    ],
    [
      sender,
      'POST',
      '/auth/session',
      { code: 'c', codeVerifier: 'v', redirectUri: 'r', referralCode: '' },
    ],
    [sender, 'POST', '/support', { email: 'ana@example.com', message: 'Hola', orderNumber: '' }],
    [staff, 'PATCH', '/staff/provinces/holguin', { active: true, notice: '' }],
    [
      staff,
      'PATCH',
      `/staff/products/${rice.id}`,
      {
        sku: 'rice',
        categoryId: 'pantry',
        nameEs: 'Arroz',
        priceEurCents: 1,
        keywords: [],
        stock: {},
      },
    ],
    [sender, 'POST', '/recipients', recipient],
    [sender, 'PATCH', `/recipients/${order.recipientId}`, recipient],
    [sender, 'PUT', `/cart/${rice.id}`, { qty: 1 }],
    [sender, 'POST', '/orders', await sender.checkoutBody({ courierNote: '' })],
    [
      staff,
      'POST',
      `/staff/orders/${order.id}/status`,
      { from: 'paid', to: 'preparing', note: '' },
    ],
    [
      staff,
      'PUT',
      `/staff/orders/${order.id}/missing`,
      { items: [{ productId: rice.id, missingQty: 1 }], note: '' },
    ],
    [
      staff,
      'POST',
      `/staff/orders/${order.id}/stray-transfers`,
      { amountCents: 1, currency: 'EUR' },
    ],
  ]) {
    for (const field of Object.keys(good)) {
      for (const bad of BAD_VALUES) {
        const answer = await person.call(
          method,
          url,
          { ...good, [field]: bad },
          { 'idempotency-key': randomUUID() },
        );
        expectRefused(answer, `${method} ${url} ${field}`);
      }
    }
  }
  expect(await state()).toEqual(untouched);
});
