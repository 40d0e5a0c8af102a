import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { LOOPBACK, urlOf } from '@jabita/dev/addresses';
import { LOGINS } from '@jabita/dev/logins';
import { signInOverHttp } from '@jabita/dev/sign-in';
import { startShop } from '@jabita/dev/test/practice';

process.once('disconnect', () => process.exit());

const shop = await startShop();

// Gives each test a sender of its own, so that tests share the shop and nothing else.
const newSenders = createServer(async (_request, answer) => {
  const session = await signInOverHttp(shop, `${randomUUID()}@example.com`);
  answer.setHeader('connection', 'close').end(JSON.stringify(session));
}).listen(0, LOOPBACK);
await once(newSenders, 'listening');

process.send(
  JSON.stringify({
    apiUrl: shop.apiUrl,
    consoleUrl: shop.consoleUrl,
    newSenderUrl: urlOf(LOOPBACK, newSenders.address().port),
    staff: await signInOverHttp(shop, LOGINS.staff),
    regular: await signInOverHttp(shop, LOGINS.sender),
  }),
);
