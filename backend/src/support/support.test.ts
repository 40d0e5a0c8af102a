import { HOUR, SECOND } from '@jabita/core/time';
import { expect, test } from 'vitest';
import { refusal } from '../test/client';
import { openShop } from '../test/shop';

const email = 'ana@example.com';

test("a visitor's message reaches support once, though mail was down, and can be answered", async () => {
  const shop = await openShop();
  shop.outbox.isDown = true;
  await shop.visitor.post('/support', {
    email,
    message: '¿Y mi <b>jaba</b>?',
    orderNumber: 'jb 7k4\r\nq2m',
  });
  await shop.runJobs();

  shop.outbox.isDown = false;
  await shop.wait(10 * SECOND);
  await shop.wait(HOUR);

  expect(shop.outbox.messages).toEqual([
    {
      to: 'ayuda@jabita.test',
      replyTo: email,
      subject: 'Ayuda de Jabita · JB7K4Q2M',
      text: expect.stringContaining('¿Y mi <b>jaba</b>?'),
    },
  ]);
});

test('a message has at most 4,000 characters and one address to answer', async () => {
  const { visitor } = await openShop();
  const send = (fields) => visitor.call('POST', '/support', { email, message: 'Hola', ...fields });

  expect((await send({ message: 'ñ'.repeat(4000) })).status).toBe(202);
  expect(await send({ message: 'ñ'.repeat(4001) })).toMatchObject(
    refusal(422, 'invalid_input', { fields: { message: { limit: 4000 } } }),
  );
  expect(await send({ email: `${email}\r\nBcc: luis@example.com` })).toMatchObject(
    refusal(422, 'invalid_input', { fields: { email: { code: 'email_invalid' } } }),
  );
});
