import { expect, test } from 'vitest';
import { openShopWithPeople } from '../test/shop';

async function withInviter() {
  const { shop, sender: inviter, staff } = await openShopWithPeople({ address: 'ana@example.com' });
  return {
    shop,
    inviter,
    staff,
    referralCode: inviter.profile.referralCode,
    deliverFor: async (sender) => staff.advance(await sender.placePaidOrder()),
  };
}

test('both friends get 500 points at the first delivery, and only then', async () => {
  const { shop, inviter, staff, referralCode, deliverFor } = await withInviter();
  const friend = await shop.sender({ referralCode });
  await friend.patch('/me', { displayName: 'Osmany Díaz' });
  await staff.move(await friend.placePaidOrder(), 'paid', 'cancelled', 'Ciclón');
  expect((await inviter.get('/me/referrals')).items).toMatchObject([
    { name: 'Osmany', state: 'signed_up' },
  ]);

  await deliverFor(friend);
  await deliverFor(friend);

  expect(await friend.ledger()).toEqual([
    ['order', 45],
    ['referral', 500],
    ['order', 45],
  ]);
  expect((await inviter.get('/me/points')).items).toMatchObject([
    { delta: 500, friendName: 'Osmany', orderId: null, orderNumber: null },
  ]);
  expect((await inviter.get('/me/referrals')).items).toMatchObject([{ state: 'rewarded' }]);
});

test('a code works in any case and with spaces, and a wrong one does not stop a sign-up', async () => {
  const { shop, inviter, referralCode } = await withInviter();
  const typed = referralCode.toLowerCase().replace(/.../, ' $& ');

  expect(await shop.visitor.get(`/referrals/${encodeURIComponent(typed)}`)).toEqual({
    code: referralCode,
  });
  expect((await shop.sender({ referralCode: typed })).profile.referredBy).toBe(inviter.profile.id);
  expect((await shop.visitor.call('GET', '/referrals/000000')).status).toBe(404);
  expect((await shop.sender({ referralCode: '000000' })).profile.referredBy).toBeNull();
});

test.each([
  ["the inviter's own mailbox", 'ana+2@example.com', () => {}],
  [
    'an account that exists',
    'luis@example.com',
    (shop) => shop.sender({ address: 'luis@example.com' }),
  ],
  [
    'a mailbox that deleted its account',
    'luis+new@example.com',
    async (shop) => (await shop.sender({ address: 'luis@example.com' })).delete('/me'),
  ],
])('a code earns nothing for %s', async (_, address, earlier) => {
  const { shop, inviter, referralCode, deliverFor } = await withInviter();
  await earlier(shop);
  const friend = await shop.sender({ address, referralCode });

  await deliverFor(friend);

  expect([await inviter.balance(), await friend.balance()]).toEqual([0, 45]);
});

test('the invitee is rewarded alone when the inviter is gone', async () => {
  const { shop, inviter, referralCode, deliverFor } = await withInviter();
  const friend = await shop.sender({ referralCode });
  await inviter.delete('/me');

  await deliverFor(friend);

  expect(await friend.balance()).toBe(545);
});
