import { DAY, SECOND } from '@jabita/core/time';
import { expect, test, vi } from 'vitest';
import { UndeliverableMail } from '../mail/mailer';
import { withSubject } from '../test/outbox';
import { openShop, openShopWithPeople, PUBLIC_URL, WITH_SMS } from '../test/shop';

function expectToSay({ text, html }, phrases) {
  for (const phrase of phrases) {
    expect(text).toContain(phrase);
    expect(html).toContain(phrase);
  }
}

test.each([
  [
    'es',
    'Pagado',
    [
      '4 × Arroz blanco',
      '40,00\u00a0€',
      '−6,40\u00a0€',
      '38,60\u00a0€',
      '15 mar, 13:00, hora de Cuba',
    ],
  ],
  ['en', 'Paid', ['4 × White rice', '€40.00', '−€6.40', '€38.60', 'Mar 15, 1:00', 'Cuba time']],
])(
  "a payment brings a receipt in %s, with Cuba's time and a link to the order",
  async (language, news, phrases) => {
    const shop = await openShop();
    shop.clock.set('2027-03-12T17:00Z');
    const sender = await shop.sender({ language, points: 640 });

    const order = await sender.placePaidOrder({
      lines: [[await shop.addProduct(), 4]],
      redeemPoints: true,
    });

    const [receipt] = withSubject(news, await sender.inbox());
    expectToSay(receipt, [...phrases, order.number, `${PUBLIC_URL}/app/orders/${order.id}`]);
  },
);

test('someone who pays by transfer gets the details by mail, and hears when time runs out', async () => {
  const { shop, sender } = await openShopWithPeople();
  await sender.placeOrder({ paymentMethod: 'bank_transfer' });
  await shop.runJobs();
  await shop.wait(3 * DAY);

  const [details, expiry] = await sender.inbox();

  expectToSay(details, ['ES00 0000', 'Reference', '€45.00']);
  expectToSay(expiry, ['did not arrive in time']);
});

test('mail that was held up does not ask for money for an order that no longer takes it', async () => {
  const { sender } = await openShopWithPeople();
  const order = await sender.placeOrder({ paymentMethod: 'bank_transfer' });

  await sender.post(`/orders/${order.id}/cancel`);

  const [late] = withSubject('Awaiting your transfer', await sender.inbox());
  expectToSay(late, ['nothing to pay']);
  expect(late.text).not.toContain('ES00 0000');
});

test('bad news comes with its note, and with what goes back', async () => {
  const { shop, sender, staff } = await openShopWithPeople({ points: 2000 });
  const rice = await shop.addProduct();
  const order = await sender.placePaidOrder({ lines: [[rice, 4]], redeemPoints: true });
  await staff.markMissing(order, [[rice, 1]], 'Se acabó');
  await staff.advance(order, 'out_for_delivery');
  await staff.move(order, 'out_for_delivery', 'preparing', 'No había nadie');
  await staff.move(order, 'preparing', 'cancelled', 'Se mudó');

  const inbox = await sender.inbox();

  for (const [news, phrases] of [
    ['Some items were missing', ['Se acabó', '1 × White rice', '€5.00', ': 500']],
    ['We could not deliver it', ['No había nadie']],
    ['Cancelled', ['Se mudó', '€20.00', ': 1500']],
  ]) {
    expectToSay(withSubject(news, inbox)[0], phrases);
  }
});

test("people's words stay text in a mail", async () => {
  const { shop, sender, staff } = await openShopWithPeople();
  const order = await sender.placePaidOrder({
    lines: [[await shop.addProduct({ nameEn: '<u>Rice</u>' }), 1]],
  });
  await staff.move(order, 'paid', 'preparing', '<u>Listo</u>');

  const inbox = await sender.inbox();

  expect(inbox).toHaveLength(2);
  for (const { html } of inbox) expect(html.match(/<u>|&lt;u&gt;/g)).toEqual(['&lt;u&gt;']);
});

test('with notifications off, the order goes on in silence', async () => {
  const { sender, staff } = await openShopWithPeople();
  await sender.patch('/me', { notifications: false });

  await staff.advance(await sender.placePaidOrder());

  expect(await sender.inbox()).toEqual([]);
});

test('a mail server that is down delays the message by seconds, and never the order', async () => {
  const { shop, sender } = await openShopWithPeople();
  shop.outbox.isDown = true;

  expect((await sender.placePaidOrder()).status).toBe('paid');
  expect(await sender.inbox()).toEqual([]);
  shop.outbox.isDown = false;
  await shop.wait(10 * SECOND);

  expect(await sender.inbox()).toHaveLength(1);
});

test('a mailbox that no longer exists is not tried again', async () => {
  const { shop, sender } = await openShopWithPeople();
  const send = vi.spyOn(shop.parts.mailer, 'send').mockRejectedValue(new UndeliverableMail());
  await sender.placePaidOrder();

  await shop.runJobs();
  await shop.wait(DAY);

  expect(send).toHaveBeenCalledOnce();
});

test("a phone's account hears by SMS, and is promised no receipt that an SMS lacks", async () => {
  const shop = await openShop(WITH_SMS);
  const sender = await shop.sender({ address: '+13055550100', language: 'en' });

  const order = await sender.placePaidOrder();

  const [{ text, html }] = await sender.inbox();
  expect(html).toBeUndefined();
  for (const phrase of [order.number, 'Total: €45.00', `/app/orders/${order.id}`])
    expect(text).toContain(phrase);
  expect(text).not.toMatch(/receipt|White rice/i);
});
