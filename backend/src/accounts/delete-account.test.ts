import { HOUR } from '@jabita/core/time';
import { expect, test } from 'vitest';
import { refusal } from '../test/client';
import { openShopWithPeople } from '../test/shop';

test('deletion waits, and says why, while money or food is on its way', async () => {
  const { sender, staff } = await openShopWithPeople();
  const byCard = await sender.placeOrder();
  const order = await sender.placeOrder({ paymentMethod: 'bank_transfer' });
  const leave = () => sender.call('DELETE', '/me');

  expect(await leave()).toMatchObject(
    refusal(409, 'transfer_awaited', { orderNumber: order.number }),
  );
  for (const status of ['paid', 'preparing', 'out_for_delivery']) {
    await staff.advance(order, status);
    expect(await leave()).toMatchObject(refusal(409, 'order_under_way'));
  }
  await staff.advance(order);
  const { body: refund } = await staff.recordStray(order, 100);
  expect(await leave()).toMatchObject(refusal(409, 'refund_owed'));
  expect((await sender.reload(byCard)).status).toBe('awaiting_payment');

  await staff.post(`/staff/refunds/${refund.id}/sent`);
  expect((await leave()).status).toBe(204);
});

test('deletion cancels unpaid orders, and money that arrives later goes back with no message', async () => {
  const { shop, gateway, sender, staff } = await openShopWithPeople({ points: 500 });
  const order = await sender.placeOrder({ redeemPoints: true });
  const attempt = await sender.startPaying(order);

  await sender.delete('/me');
  await gateway.report(attempt, 'succeeded');
  await shop.wait(HOUR);

  expect(gateway.refundsOf(attempt)).toEqual([4000]);
  expect(shop.outbox.messages).toEqual([]);
  expect(await staff.reload(order)).toMatchObject({
    status: 'cancelled',
    sender: null,
    addressSnapshot: null,
    trackingUrl: null,
    items: order.items,
    totalCents: 4000,
    provinceId: 'la-habana',
    createdAt: order.createdAt,
  });
});

test('signing in after deletion gives a new, empty profile, and no old session works', async () => {
  const { shop, sender } = await openShopWithPeople({ points: 500 });
  const tablet = await shop.sender({ address: sender.address });
  const rice = await shop.addProduct();
  await sender.placeOrder();
  await sender.fillCart([[rice, 1]]);
  await sender.put(`/favorites/${rice.id}`);

  await sender.delete('/me');
  const again = await shop.sender({ address: sender.address });

  expect(await tablet.call('GET', '/me')).toMatchObject(refusal(401, 'unauthorized'));
  expect(await again.balance()).toBe(0);
  for (const url of ['/cart', '/favorites', '/recipients'])
    expect(await again.get(url)).toEqual([]);
  for (const url of ['/orders', '/me/points']) expect((await again.get(url)).items).toEqual([]);
});
