import { expect, test } from 'vitest';
import { CARIDAD } from '../test/people';
import { race } from '../test/race';
import { openShopWithPeople } from '../test/shop';

test('of two first recipients saved at once, one is the default', async () => {
  const { shop, sender } = await openShopWithPeople();
  const save = () => sender.post('/recipients', CARIDAD);

  await race(shop, { first: save, pausedAfter: 'recipients.of', rival: save });

  expect(await sender.get('/recipients')).toMatchObject([
    { isDefault: true },
    { isDefault: false },
  ]);
});
