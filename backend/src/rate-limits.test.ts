import { expect, test } from 'vitest';
import { openSignIn } from './auth/test/browser';
import { refusal } from './test/client';
import { openShop } from './test/shop';

const headers = { 'retry-after': expect.stringMatching(/^\d+$/) };

test.each([
  ['POST', '/auth/session', 600],
  ['GET', '/referrals/ABCDEF', 240],
  ['POST', '/support', 120],
])(
  '%s %s serves %i calls from one network, then asks only that network to wait',
  async (method, url, allowed) => {
    const { visitor } = await openShop();
    const callFrom = (address) =>
      visitor.call(method, url, undefined, { 'x-forwarded-for': address });

    for (let count = 0; count < allowed; count++)
      expect((await callFrom('192.0.2.1')).status).not.toBe(429);

    expect(await callFrom('192.0.2.1')).toMatchObject({ ...refusal(429, 'rate_limited'), headers });
    expect((await callFrom('192.0.2.2')).status).not.toBe(429);
  },
);

test('the sign-in form serves 600 calls from one network, then a page that asks for patience', async () => {
  const browser = await openSignIn(await openShop());

  for (let count = 0; count < 600; count++)
    expect((await browser.giveAddress('ana')).status).toBe(422);

  expect(await browser.giveAddress('ana')).toMatchObject({
    status: 429,
    headers,
    body: expect.stringContaining('Wait a minute'),
  });
});
