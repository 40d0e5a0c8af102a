import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createClients } from '@jabita/backend/clients';
import { readSettings } from '@jabita/backend/settings/read-settings';
import { describe, expect, onTestFinished, test } from 'vitest';
import { freePort, LOOPBACK, urlOf } from './addresses';
import { startServices } from './services';

const MAIL = { to: 'ana@example.com', subject: 'Llegó', text: 'Ya está en casa' };
const PAYMENT = {
  orderNumber: 'JB7K4Q2M',
  amountCents: 3130,
  currency: 'EUR',
  method: 'card',
  language: 'es',
  returnUrl: 'jabita://orders',
};

/** The stand-ins, the shop's real clients for them, and the webhooks that the shop would accept. */
async function openServices() {
  const port = await freePort(LOOPBACK);
  const webhooks = [];
  const shop = createServer(async (request, response) => {
    webhooks.push(clients.gateway.readWebhook(await text(request), request.headers).state);
    response.end();
  }).listen(port, LOOPBACK);
  const services = await startServices({
    host: LOOPBACK,
    ports: { smtp: 0, gateway: 0, console: 0 },
    publicUrl: urlOf(LOOPBACK, port),
  });
  const clients = createClients(
    readSettings({ ...services.variables, DATABASE_URL: 'postgres://none' }),
  );
  onTestFinished(() => Promise.all([clients.mailer.close(), shop.close(), services.close()]));
  return { ...services, ...clients, shop, webhooks };
}

function press(url, choice) {
  return fetch(url, { method: 'POST', body: new URLSearchParams({ choice }), redirect: 'manual' });
}

describe('the gateway’s page', () => {
  test.each([
    ['pay', 'succeeded', ['succeeded'], PAYMENT.returnUrl],
    ['fail', 'failed', ['failed'], PAYMENT.returnUrl],
    ['duplicate', 'succeeded', ['succeeded', 'succeeded'], PAYMENT.returnUrl],
    ['decline', 'pending', [], null],
  ])(
    '%s leaves the payment %s and signs the webhooks %j',
    async (choice, state, sent, location) => {
      const { gateway, webhooks } = await openServices();
      const answer = await press(await gateway.open('ref', PAYMENT), choice);

      expect(answer.headers.get('location')).toBe(location);
      expect(webhooks).toEqual(sent);
      expect(await gateway.check('ref')).toMatchObject({ state, amountCents: 3130 });
    },
  );

  test('keeps money taken while the shop is down, whatever is pressed next', async () => {
    const { gateway, shop } = await openServices();
    const url = await gateway.open('ref', PAYMENT);
    shop.close();

    expect((await press(url, 'pay')).status).toBe(303);
    await press(url, 'fail');
    expect(await gateway.check('ref')).toMatchObject({ state: 'succeeded' });
  });
});

describe('the mailbox', () => {
  test('holds mail and SMS as they were sent', async () => {
    const { mailer, sms, mailbox } = await openServices();
    const texted = mailbox.next(({ channel }) => channel === 'sms');
    await mailer.send(MAIL);
    await sms.send('+34612345678', 'Arroz & café, 100%');

    expect(await texted).toMatchObject({ to: '+34612345678', text: 'Arroz & café, 100%' });
    expect(mailbox.messages[0]).toMatchObject({
      ...MAIL,
      text: expect.stringContaining(MAIL.text),
    });
  });

  test('refuses mail while it is down, also on a connection already open', async () => {
    const { mailer, mailbox } = await openServices();
    await mailer.send(MAIL);
    mailbox.smtp = 'down';
    await expect(mailer.send(MAIL)).rejects.toMatchObject({ responseCode: 421 });
    mailbox.smtp = 'up';
    await mailer.send(MAIL);

    expect(mailbox.messages).toHaveLength(2);
  });

  test('lets no mail run a script in the console', async () => {
    const { mailer, consoleUrl } = await openServices();
    const script = '<script>alert(1)</script>';
    await mailer.send({ ...MAIL, subject: script, html: script });

    expect(await (await fetch(consoleUrl)).text()).not.toContain(script);
    const policy = (await fetch(`${consoleUrl}/messages/1`)).headers.get('content-security-policy');
    expect(policy).toMatch(/^sandbox(?!.*allow-scripts)/);
  });
});
