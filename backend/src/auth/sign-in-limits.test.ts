import { DAY, HOUR, MINUTE, SECOND } from '@jabita/core/time';
import { expect, test } from 'vitest';
import { jobHandlers } from '../jobs';
import { atOnce } from '../test/race';
import { openShop } from '../test/shop';
import { atTheCodeField, lastCodeIn, openSignIn } from './test/browser';

async function repeat(times, act) {
  for (let count = 0; count < times; count++) await act();
}

test.each([
  [10 * MINUTE - SECOND, 0, 303],
  [10 * MINUTE, 0, 422],
  [0, 4, 303],
  [0, 5, 422],
])('after %i ms and %i wrong tries, the right code gets %i', async (age, wrongTries, status) => {
  const shop = await openShop();
  const browser = await atTheCodeField(shop);

  shop.clock.advance(age);
  await repeat(wrongTries, browser.giveWrongCode);

  expect((await browser.giveCode()).status).toBe(status);
});

test('a code works once, and only for its address', async () => {
  const shop = await openShop();
  const stranger = await atTheCodeField(shop, 'luis@example.com');
  const [first, second] = [await atTheCodeField(shop), await atTheCodeField(shop)];

  expect((await stranger.giveCode()).status).toBe(422);
  expect((await first.giveCode()).status).toBe(303);
  expect((await second.giveCode()).status).toBe(422);
});

test('half a code costs no try', async () => {
  const browser = await atTheCodeField(await openShop());

  await repeat(6, () => browser.giveCode('123'));

  expect((await browser.giveCode()).status).toBe(303);
});

test('a button tapped twice sends one mail, and "Send again" replaces the code', async () => {
  const shop = await openShop();
  const browser = await openSignIn(shop);

  await atOnce(2, () => browser.giveAddress('ana@example.com'));
  const firstCode = lastCodeIn(shop.outbox);
  await atOnce(2, browser.sendAgain);

  expect(shop.outbox.messages).toHaveLength(2);
  expect(browser.page.body).toContain('We sent a new code');
  expect((await browser.giveCode(firstCode)).status).toBe(422);
  expect((await browser.giveCode()).status).toBe(303);
});

test('an address gets 5 codes an hour', async () => {
  const shop = await openShop();
  const browser = await atTheCodeField(shop);
  shop.clock.advance(MINUTE);

  await repeat(5, browser.sendAgain);

  expect(browser.page).toMatchObject({ status: 429, headers: { 'retry-after': '3540' } });
  expect(shop.outbox.messages).toHaveLength(5);
  expect(browser.page.body).not.toContain('We sent a new code');
  shop.clock.advance(59 * MINUTE);
  expect((await browser.sendAgain()).status).toBe(200);
});

test('an address gets 20 wrong tries a day, across codes and spellings', async () => {
  const shop = await openShop();
  for (const typed of [
    'ana@example.com',
    ' Ana@Example.com ',
    'ANA@example.com',
    'ana@EXAMPLE.com',
  ]) {
    await repeat(5, (await atTheCodeField(shop, typed)).giveWrongCode);
  }

  shop.clock.advance(DAY - HOUR);
  await jobHandlers(shop.parts).hourly();
  expect(await (await atTheCodeField(shop)).giveCode()).toMatchObject({
    status: 429,
    headers: { 'retry-after': '3600' },
  });
  shop.clock.advance(HOUR);
  expect((await (await atTheCodeField(shop)).giveCode()).status).toBe(303);
});

test('signing in resets both counts', async () => {
  const shop = await openShop();

  await repeat(6, async () => {
    const browser = await atTheCodeField(shop);
    await repeat(4, browser.giveWrongCode);
    expect((await browser.giveCode()).status).toBe(303);
  });
});

test('a code that could not be sent is owned up to, and does not count', async () => {
  const shop = await openShop();
  const browser = await openSignIn(shop);

  shop.outbox.isDown = true;
  await repeat(6, () => browser.giveAddress('ana@example.com'));
  expect(browser.page).toMatchObject({
    status: 503,
    body: expect.stringContaining('could not send'),
  });
  shop.outbox.isDown = false;
  await browser.giveAddress('ana@example.com');

  expect((await browser.giveCode()).status).toBe(303);
});

test('when "Send again" fails, the code that was sent still works', async () => {
  const shop = await openShop();
  const browser = await atTheCodeField(shop);

  shop.outbox.isDown = true;

  expect((await browser.sendAgain()).status).toBe(503);
  expect((await browser.giveCode()).status).toBe(303);
});
