import { fastify } from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpSmsSender } from './http-sms-sender';

async function openSmsGateway(status) {
  const received = [];
  const app = fastify({ forceCloseConnections: true });
  app.get('/send', ({ query }, reply) => reply.code(status).send(received.push({ ...query })));
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  return { received, sms: createHttpSmsSender(`${url}/send?text={text}&to={to}`) };
}

test('the number and the text reach the SMS gateway unchanged', async () => {
  const { received, sms } = await openSmsGateway(202);
  const text = 'Calle 17 #10 &to=1 100% {to} $&\n¡Llegó!';

  await sms.send('+13055550100', text);

  expect(received).toEqual([{ to: '+13055550100', text }]);
});

test('a refusal by the SMS gateway is a failure', async () => {
  const { sms } = await openSmsGateway(403);

  await expect(sms.send('+13055550100', 'Hola')).rejects.toThrow('403');
});
