import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { atOnce } from '../test/race';
import { openShopWithPeople } from '../test/shop';

test('favourites are kept once each, newest first, also when they go off sale', async () => {
  const { shop, sender } = await openShopWithPeople();
  const [rice, beans, oil] = await atOnce(3, () => shop.addProduct());

  for (const { id } of [rice, beans, oil, rice]) await sender.put(`/favorites/${id}`);
  await atOnce(2, () => sender.delete(`/favorites/${oil.id}`));
  await shop.addProduct({ ...rice, active: false });

  expect((await sender.call('PUT', `/favorites/${randomUUID()}`)).status).toBe(404);
  expect(await sender.get('/favorites')).toMatchObject([
    { product: { id: beans.id } },
    { product: { id: rice.id, active: false } },
  ]);
});
