import { expect, test } from 'vitest';
import { atOnce, race } from '../test/race';
import { openShop } from '../test/shop';
import { atTheCodeField, openSignIn } from './test/browser';

const twice = (shop, pausedAfter, act) => race(shop, { first: act, pausedAfter, rival: act });

test('"Send" tapped twice at once sends one mail', async () => {
  const shop = await openShop();
  const browser = await openSignIn(shop);

  await twice(shop, 'signIns.lock', () => browser.giveAddress('ana@example.com'));

  expect(shop.outbox.messages).toHaveLength(1);
});

test('wrong tries made at once all count', async () => {
  const shop = await openShop();
  const browser = await atTheCodeField(shop);

  await race(shop, {
    first: browser.giveWrongCode,
    pausedAfter: 'signIns.lock',
    rival: () => atOnce(4, browser.giveWrongCode),
  });

  expect((await browser.giveCode()).status).toBe(422);
});

test('an authorization code sent twice at once opens one session', async () => {
  const shop = await openShop();
  const browser = await atTheCodeField(shop);
  await browser.giveCode();

  expect(await twice(shop, 'grants.delete', browser.exchange)).toMatchObject([
    { status: 200 },
    { status: 401 },
  ]);
});

test('two first sign-ins at once make one account', async () => {
  const shop = await openShop();

  const [phone, tablet] = await twice(shop, 'profiles.bySubject', () =>
    shop.sender({ address: 'ana@example.com' }),
  );

  expect(tablet.profile.id).toBe(phone.profile.id);
});
