import { expect, test } from 'vitest';
import { race } from '../test/race';
import { openShopWithPeople } from '../test/shop';

async function withInvitee() {
  const { shop, sender: inviter, staff } = await openShopWithPeople();
  const friend = await shop.sender({ referralCode: inviter.profile.referralCode });
  async function deliveryAtTheDoor() {
    const order = await staff.advance(await friend.placePaidOrder(), 'out_for_delivery');
    return () => staff.move(order, 'out_for_delivery', 'delivered');
  }
  return { shop, inviter, friend, deliveryAtTheDoor };
}

test('two first orders delivered at once reward the referral once', async () => {
  const { shop, inviter, friend, deliveryAtTheDoor } = await withInvitee();

  await race(shop, {
    first: await deliveryAtTheDoor(),
    pausedAfter: 'referrals.ofInvitee',
    rival: await deliveryAtTheDoor(),
  });

  expect([await inviter.balance(), await friend.balance()]).toEqual([500, 590]);
});

test('an inviter who leaves during the delivery does not stop it', async () => {
  const { shop, inviter, friend, deliveryAtTheDoor } = await withInvitee();

  const answers = await race(shop, {
    first: await deliveryAtTheDoor(),
    pausedAfter: 'referrals.ofInvitee',
    rival: () => inviter.call('DELETE', '/me'),
  });

  expect(answers).toMatchObject([{ status: 200 }, { status: 204 }]);
  expect(await friend.balance()).toBe(545);
});

test('an inviter who leaves during the sign-up does not stop it', async () => {
  const { shop, sender: inviter } = await openShopWithPeople();

  const [friend] = await race(shop, {
    first: () => shop.sender({ referralCode: inviter.profile.referralCode }),
    pausedAfter: 'profiles.byReferralCode',
    rival: () => inviter.delete('/me'),
  });

  expect(await friend.get('/me')).toMatchObject({ referredBy: null });
});
