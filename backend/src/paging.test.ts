import { expect, test } from 'vitest';
import { refusal } from './test/client';
import { openShopWithPeople } from './test/shop';

async function pagesOf(person, url, cursor = '') {
  const { items, nextCursor } = await person.get(`${url}?limit=2&cursor=${cursor}`);
  return nextCursor ? [items, ...(await pagesOf(person, url, nextCursor))] : [items];
}

test('each list that grows gives every row once, also rows of the same instant', async () => {
  const { shop, sender, staff } = await openShopWithPeople();
  for (let count = 0; count < 4; count++) {
    await staff.recordStray(await staff.advance(await sender.placePaidOrder()), 100);
    await shop.sender({ referralCode: sender.profile.referralCode });
  }

  for (const url of ['/orders', '/me/points', '/me/referrals', '/staff/orders', '/staff/refunds']) {
    const person = url.startsWith('/staff') ? staff : sender;
    const { items } = await person.get(`${url}?limit=100`);
    expect(items, url).toHaveLength(4);
    expect(await pagesOf(person, url), url).toEqual([items.slice(0, 2), items.slice(2)]);
    expect(await person.call('GET', `${url}?limit=101&cursor=x`)).toMatchObject(
      refusal(422, 'invalid_input', {
        fields: { limit: { limit: 100 }, cursor: { code: 'invalid' } },
      }),
    );
  }
});

test('the history is newest first, and a new order does not shift its next page', async () => {
  const { sender } = await openShopWithPeople();
  const [older, newer] = [await sender.placeOrder(), await sender.placeOrder()];

  const { items, nextCursor } = await sender.get('/orders?limit=1');
  await sender.placeOrder();

  expect(items).toEqual([newer]);
  expect(await sender.get(`/orders?cursor=${nextCursor}`)).toEqual({
    items: [older],
    nextCursor: null,
  });
});
