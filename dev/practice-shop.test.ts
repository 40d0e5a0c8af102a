import { once } from 'node:events';
import { WebSocket } from 'undici';
import { afterEach, beforeAll, expect, test } from 'vitest';
import { LOGINS } from './logins';
import { signInOverHttp } from './sign-in';
import { SEEDING_MS, signedIn, startShop } from './test/practice';

let shop;
beforeAll(async () => {
  shop = await startShop();
  return shop.close;
}, SEEDING_MS);
afterEach(() => void (shop.switch.failure = 'none'));

function setFailure(failure) {
  return fetch(`${shop.consoleUrl}/failure`, {
    method: 'POST',
    body: new URLSearchParams({ failure }),
  });
}

test('the sender’s login has points that its ledger accounts for', async () => {
  const sender = await signedIn(shop, LOGINS.sender);
  const { items } = await sender('/me/points');
  const earned = items.reduce((sum, { delta }) => sum + delta, 0);

  expect(earned).toBeGreaterThan(500);
  expect(await sender('/me')).toMatchObject({ displayName: 'Yanelis', pointsBalance: earned });
});

test('the staff’s login has work of every kind waiting', async () => {
  const staff = await signedIn(shop, LOGINS.staff);

  expect(await staff('/staff/orders/counts')).toMatchObject({
    open: 25,
    overdue: 1,
    awaiting_transfer: 4,
  });
  expect((await staff('/staff/refunds?state=owed')).items).toHaveLength(1);
});

test.each(['EUR', 'USD'])('the %s statement matches the transfers awaited', async (currency) => {
  const staff = await signedIn(shop, LOGINS.staff);
  const form = new FormData();
  const download = await fetch(`${shop.consoleUrl}/statements/${currency}.csv`);
  form.set('file', await download.blob(), 'statement.csv');

  const { lines } = await staff(`/staff/statements?currency=${currency}`, form);
  expect(lines.map(({ verdict }) => verdict)).toEqual(['match', 'match']);
});

test('no mail is sent about the seeded orders', async () => {
  const sender = await signedIn(shop, LOGINS.sender);
  const request = JSON.stringify({ email: LOGINS.sender, message: '¿Entregan los domingos?' });
  // Jobs run in order, so any that the seed had left would come before this one.
  await Promise.all([
    shop.mailbox.next(({ to }) => to === shop.variables.SUPPORT_EMAIL),
    sender('/support', new Blob([request], { type: 'application/json' })),
  ]);

  expect(shop.mailbox.messages.filter(({ subject }) => /JB\w{6}/.test(subject))).toEqual([]);
});

test.each([
  ['none', 401],
  ['500', 500],
])('with failure %s, the app’s origin can read a %i and no other can', async (failure, status) => {
  await setFailure(failure);
  const askFrom = (origin) => fetch(`${shop.apiUrl}/me`, { headers: { origin } });
  const [own, other] = await Promise.all([askFrom(shop.appUrl), askFrom('https://other.test')]);

  expect(own.status).toBe(status);
  expect(own.headers.get('access-control-allow-origin')).toBe(shop.appUrl);
  expect(other.headers.get('access-control-allow-origin')).toBeNull();
});

test('an unreachable API cuts its live sockets', async () => {
  const { token } = await signInOverHttp(shop, LOGINS.sender);
  const socket = new WebSocket(`${shop.apiUrl}/live`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await once(socket, 'message');

  const [[closed]] = await Promise.all([once(socket, 'close'), setFailure('unreachable')]);
  expect(closed.wasClean).toBe(false);
});
