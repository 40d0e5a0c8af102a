import { on, once } from 'node:events';
import { LIVE_UNAUTHORIZED } from '@jabita/core/live';
import { DAY } from '@jabita/core/time';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { setRole } from '../accounts/set-role';
import { pauseAfter } from '../test/race';
import { openShopWithPeople } from '../test/shop';

async function openLiveShop() {
  const cast = await openShopWithPeople();
  const url = await cast.shop.app.listen({ host: '127.0.0.1', port: 0 });

  async function connect(greeting) {
    const socket = new WebSocket(`${url}/live`);
    const messages = on(socket, 'message');
    const closed = once(socket, 'close').then(([code]) => code);
    await once(socket, 'open');
    socket.send(greeting);
    return { closed, next: async () => JSON.parse((await messages.next()).value[0]) };
  }

  async function watchAs({ token }) {
    const socket = await connect(JSON.stringify({ token }));
    expect(await socket.next()).toEqual({ type: 'ready' });
    return socket;
  }
  return { ...cast, connect, watchAs };
}

const news = ({ id }, status) => ({ type: 'order', orderId: id, status });

test('a sender hears of their own orders alone, and staff of every order', async () => {
  const { shop, sender, staff, watchAs } = await openLiveShop();
  const [senderSocket, staffSocket] = [await watchAs(sender), await watchAs(staff)];

  const strangers = await (await shop.sender()).placeOrder();
  const own = await sender.placePaidOrder();

  expect(await staffSocket.next()).toEqual(news(strangers, 'awaiting_payment'));
  for (const socket of [senderSocket, staffSocket]) {
    expect([await socket.next(), await socket.next()]).toEqual([
      news(own, 'awaiting_payment'),
      news(own, 'paid'),
    ]);
  }
});

test('a socket with no good token is closed', async () => {
  const { connect } = await openLiveShop();

  for (const greeting of ['{"token":"wrong"}', '{"token":7}', 'null', 'hola']) {
    expect(await (await connect(greeting)).closed).toBe(LIVE_UNAUTHORIZED);
  }
});

test('signing out closes the socket of that session, and deletion closes the rest', async () => {
  const { shop, sender, watchAs } = await openLiveShop();
  const tablet = await shop.sender({ address: sender.address });
  const [phoneSocket, tabletSocket] = [await watchAs(sender), await watchAs(tablet)];

  await sender.delete('/auth/session');
  expect(await phoneSocket.closed).toBe(LIVE_UNAUTHORIZED);
  expect(await tabletSocket.next()).toEqual({ type: 'ready' });
  await tablet.delete('/me');
  expect(await tabletSocket.closed).toBe(LIVE_UNAUTHORIZED);
});

test('a sign-out while the socket is being admitted still closes it', async () => {
  const { shop, staff, connect } = await openLiveShop();
  const pause = pauseAfter(shop.parts.store, 'sessions.withProfile');
  const socket = await connect(JSON.stringify({ token: staff.token }));

  await pause.reached;
  await staff.delete('/auth/session');
  pause.release();

  expect(await Promise.race([socket.closed, socket.next()])).toBe(LIVE_UNAUTHORIZED);
});

test("staff who lose the role stop hearing of others' orders", async () => {
  const { shop, sender, staff, watchAs } = await openLiveShop();
  const socket = await watchAs(staff);

  await setRole(shop.parts, staff.address, 'sender');
  expect(await socket.next()).toEqual({ type: 'ready' });
  await sender.placeOrder();
  const own = await (await shop.sender({ address: staff.address })).placeOrder();

  expect(await socket.next()).toEqual(news(own, 'awaiting_payment'));
});

test('a socket does not outlive a session that ends from disuse', async () => {
  const { shop, sender, staff, watchAs } = await openLiveShop();
  const socket = await watchAs(staff);

  shop.clock.advance(7 * DAY);
  await sender.placeOrder();

  expect(await Promise.race([socket.closed, socket.next()])).toBe(LIVE_UNAUTHORIZED);
});
