import { expect, test } from 'vitest';
import { refusal } from '../test/client';
import { openShopWithPeople } from '../test/shop';

test('a sender changes their own preferences, and nothing else', async () => {
  const { sender } = await openShopWithPeople();
  const changes = {
    displayName: 'Yanet',
    currency: 'USD',
    language: 'es',
    appearance: 'dark',
    notifications: false,
    pushToken: 'token',
  };

  const changed = await sender.patch('/me', changes);
  for (const [field, value] of Object.entries({
    role: 'staff',
    pointsBalance: 9,
    email: 'a@b.test',
  })) {
    expect(
      await sender.call('PATCH', '/me', { displayName: 'Otra', [field]: value }),
    ).toMatchObject(
      refusal(422, 'invalid_input', { fields: { [field]: { code: 'unknown_field' } } }),
    );
  }

  expect(changed).toMatchObject(changes);
  expect(await sender.get('/me')).toEqual(changed);
});

test('signing out takes the phone’s push token off the profile', async () => {
  const { shop, sender } = await openShopWithPeople();
  await sender.patch('/me', { pushToken: 'token' });

  await sender.delete('/auth/session');

  const again = await shop.sender({ address: sender.address });
  expect(await again.get('/me')).toMatchObject({ id: sender.profile.id, pushToken: null });
});
