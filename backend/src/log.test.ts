import { Mailbox } from '@jabita/dev/mailbox/mailbox';
import { signInOverHttp } from '@jabita/dev/sign-in';
import { expect, test, vi } from 'vitest';
import { createClient } from './test/client';
import { asSender, CARIDAD } from './test/people';
import { openShop } from './test/shop';

const entriesOf = (shop) => shop.logLines.map((line) => JSON.parse(line));

test("an answer carries the id of its request's line in the log", async () => {
  const shop = await openShop();

  const { headers } = await shop.visitor.call('GET', '/orders/7');

  expect(entriesOf(shop).filter(({ reqId }) => reqId === headers['x-request-id'])).toMatchObject([
    { level: 'info', method: 'GET', route: '/orders/:id', status: 401, refusal: 'unauthorized' },
  ]);
});

test('the log holds no code, token or personal detail, even when an error quotes one', async () => {
  const shop = await openShop();
  const address = 'yamila@example.com';
  const mailbox = new Mailbox();
  const send = vi.spyOn(shop.parts.mailer, 'send');
  const entrance = { apiUrl: await shop.app.listen({ host: '127.0.0.1', port: 0 }), mailbox };

  send.mockRejectedValueOnce(
    Object.assign(new Error(`<${address}> refused`), { code: 'EENVELOPE' }),
  );
  await expect(signInOverHttp(entrance, address)).rejects.toThrow('503');
  send.mockImplementationOnce(async (mail) => mailbox.receive(mail));
  const { token } = await signInOverHttp(entrance, address);
  const sender = asSender(createClient(shop.app, token), shop);
  const { pathname } = new URL((await sender.placePaidOrder()).trackingUrl);
  await shop.visitor.get(pathname);
  await shop.visitor.call('GET', `${pathname}/mistyped`);
  await (await shop.staff()).get('/staff/orders?q=Caridad');
  send.mockRejectedValue(new Error(`<${address}> refused`));
  await shop.runJobs();
  vi.spyOn(shop.parts.store.recipients, 'of').mockRejectedValue(new Error(CARIDAD.street));
  await sender.call('GET', '/recipients');

  const log = JSON.stringify(entriesOf(shop).map((entry) => ({ ...entry, pid: 0, reqId: 0 })));
  expect(log).toContain('Error EENVELOPE');
  expect(log).toContain('request failed');
  const secrets = [mailbox.latestCode(address), token, pathname];
  for (const secret of [...secrets, 'yamila', 'Caridad', CARIDAD.phone, 'Vedado']) {
    expect(log).not.toContain(secret);
  }
});
