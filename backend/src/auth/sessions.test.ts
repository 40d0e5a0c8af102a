import { DAY, HOUR } from '@jabita/core/time';
import { expect, test } from 'vitest';
import { setRole } from '../accounts/set-role';
import { jobHandlers } from '../jobs';
import { openShopWithPeople } from '../test/shop';

const statusFor = async (person, url = '/me') => (await person.call('GET', url)).status;

test.each([
  ['sender', 90],
  ['staff', 7],
])(
  'the session of a %s lasts while it is used, and ends after %i days unused',
  async (role, days) => {
    const { shop, [role]: person } = await openShopWithPeople();

    for (const [idleMs, status] of [
      [days * DAY - HOUR, 200],
      [days * DAY - HOUR, 200],
      [days * DAY, 401],
    ]) {
      shop.clock.advance(idleMs);
      await jobHandlers(shop.parts).hourly();
      expect(await statusFor(person)).toBe(status);
    }
  },
);

test('signing out ends that session and no other', async () => {
  const { shop, sender } = await openShopWithPeople();
  const tablet = await shop.sender({ address: sender.address });

  await sender.delete('/auth/session');

  expect([await statusFor(sender), await statusFor(tablet)]).toEqual([401, 200]);
});

test('a change of role holds from the next request', async () => {
  const { shop, sender, staff } = await openShopWithPeople();

  await setRole(shop.parts, sender.address, 'staff');
  await setRole(shop.parts, staff.address, 'sender');

  expect(await statusFor(sender, '/staff/orders')).toBe(200);
  expect(await statusFor(staff, '/staff/orders')).toBe(403);
});

test('a grant that is revoked before the first sign-in gives no role', async () => {
  const { shop } = await openShopWithPeople();
  const address = 'luis@example.com';

  await setRole(shop.parts, address, 'staff');
  await setRole(shop.parts, address, 'sender');

  expect((await shop.sender({ address })).profile.role).toBe('sender');
});

test('a staff session that has ended stays ended when the role is revoked', async () => {
  const { shop, sender, staff } = await openShopWithPeople();
  shop.clock.advance(8 * DAY);

  await setRole(shop.parts, staff.address, 'sender');

  expect([await statusFor(staff), await statusFor(sender)]).toEqual([401, 200]);
});
