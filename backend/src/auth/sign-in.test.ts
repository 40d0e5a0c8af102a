import { MINUTE } from '@jabita/core/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createClient, refusal } from '../test/client';
import { openShop, PUBLIC_URL, WITH_SMS } from '../test/shop';
import * as secrets from './secrets';
import { atTheCodeField, lastCodeIn, openSignIn, signInThroughForms } from './test/browser';

test.each(['jabita://auth', `${PUBLIC_URL}/app/auth`])(
  'the forms lead back to %s, and on to a session',
  async (redirectUri) => {
    const shop = await openShop();
    const browser = await atTheCodeField(shop, 'ana@example.com', { redirect_uri: redirectUri });

    const { status, headers } = await browser.giveCode();
    const { token } = (await browser.exchange({ currency: 'USD', language: 'en' })).body;

    expect(status).toBe(303);
    expect(headers.location.replace(/code=[\w-]+/, 'code=X')).toBe(
      `${redirectUri}?code=X&state=kept-by-the-app`,
    );
    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
    expect(await createClient(shop.app, token).get('/me')).toMatchObject({
      email: 'ana@example.com',
      displayName: '',
      role: 'sender',
      currency: 'USD',
      language: 'en',
    });
  },
);

test("an address is one account however it is typed, and Welcome's choices count only once", async () => {
  const shop = await openShop();
  const { profile } = await signInThroughForms(shop, ' Ana@Example.com ', { currency: 'USD' });

  for (const typed of ['ana@example.com', '\u202aana@example.com\u202c\u00a0']) {
    expect((await signInThroughForms(shop, typed, { currency: 'EUR' })).profile).toEqual(profile);
  }
});

test('the code 004217 can be typed as "004 217"', async () => {
  const shop = await openShop();
  onTestFinished(vi.spyOn(secrets, 'randomCode').mockReturnValueOnce('004217').mockRestore);
  const browser = await atTheCodeField(shop);

  expect(lastCodeIn(shop.outbox)).toBe('004217');
  expect((await browser.giveCode('004 217')).status).toBe(303);
});

test('someone who starts again can use the code that they already have', async () => {
  const shop = await openShop();
  await atTheCodeField(shop);

  const reopened = await atTheCodeField(shop);
  await reopened.giveCode();

  expect(shop.outbox.messages).toHaveLength(1);
  expect((await reopened.exchange()).status).toBe(200);
});

test('the page answers alike for a known and an unknown address', async () => {
  const shop = await openShop();
  await shop.sender({ address: 'ana@example.com' });
  const pageFor = async (address) =>
    (await atTheCodeField(shop, address)).page.body.replace(/(value|href)=".*?"|\w+@/g, '');

  expect(await pageFor('ana@example.com')).toBe(await pageFor('luis@example.com'));
});

test('a request that the app would not make gets an error page, and no redirect', async () => {
  const shop = await openShop();

  for (const changes of [
    { redirect_uri: 'jabita://auth/' },
    { redirect_uri: `${PUBLIC_URL}/app/auth?next=1` },
    { redirect_uri: 'https://elsewhere.test/app/auth' },
    { code_challenge_method: 'plain' },
    { code_challenge: '' },
    { client_id: 'other' },
    { response_type: 'token' },
  ]) {
    expect((await openSignIn(shop, changes)).page.status).toBe(400);
    expect((await (await atTheCodeField(shop)).giveCode(undefined, changes)).status).toBe(400);
  }
});

test.each([
  ['a second time', ({ browser }) => browser.exchange(), {}],
  ['after 2 minutes', ({ shop }) => shop.clock.advance(2 * MINUTE), {}],
  ['with another verifier', () => {}, { codeVerifier: 'v'.repeat(43) }],
  ['for another redirect', () => {}, { redirectUri: `${PUBLIC_URL}/app/auth` }],
])('an authorization code does not work %s', async (_, earlier, fields) => {
  const shop = await openShop();
  const browser = await atTheCodeField(shop);
  await browser.giveCode();
  await earlier({ shop, browser });

  expect(await browser.exchange(fields)).toMatchObject(refusal(401, 'invalid_grant'));
});

test('a mistyped address stays in its field, as text', async () => {
  const shop = await openShop();

  const { page } = await atTheCodeField(shop, '"><b>ana@');

  expect(page.status).toBe(422);
  expect(page.body).toContain('value="&quot;&gt;&lt;b&gt;ana@"');
  expect(shop.outbox.messages).toEqual([]);
});

test.each([
  ['es-CU', 'Escribe tu código', 'es tu código'],
  ['fr en-GB', 'Enter your code', 'is your Jabita code'],
  ['fr', 'Escribe tu código', 'es tu código'],
])(
  'for the languages "%s" the page says "%s", and the mail follows it',
  async (tags, title, subject) => {
    const shop = await openShop();

    const { page } = await atTheCodeField(shop, 'ana@example.com', { ui_locales: tags });

    expect(page.body).toContain(title);
    expect(shop.outbox.messages[0].subject).toContain(subject);
  },
);

test('a phone number signs in by SMS, however it is dialled', async () => {
  const shop = await openShop(WITH_SMS);

  const { profile } = await signInThroughForms(shop, '+1 (305) 555-0100');

  expect(profile).toMatchObject({ phone: '+13055550100', email: null });
  expect((await signInThroughForms(shop, '001 305 555 0100')).profile).toEqual(profile);
  expect(shop.outbox.to('+13055550100')).toHaveLength(2);
});

test.each([
  ['+44 7700 900123', WITH_SMS],
  ['305 555 0100', WITH_SMS],
  ['+1 305 555 0100', {}],
])('no SMS goes to %s when the settings do not cover it', async (phone, settings) => {
  const shop = await openShop(settings);

  expect((await atTheCodeField(shop, phone)).page.status).toBe(422);
  expect(shop.outbox.messages).toEqual([]);
});

test('when the database is down, the form leads to a page that offers another try', async () => {
  const shop = await openShop();
  vi.spyOn(shop.parts.store, 'transaction').mockRejectedValue(new Error('Connection terminated'));

  const { page } = await atTheCodeField(shop);

  expect(page).toMatchObject({
    status: 503,
    body: expect.stringMatching(/href="\/auth\/authorize.*Try again/),
  });
});
