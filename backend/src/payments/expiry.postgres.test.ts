import { after, MINUTE, SECOND } from '@jabita/core/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { query } from '../test/databases';
import { openShopWithPeople } from '../test/shop';

test('with the server in Madrid and the database in Havana, an order lives exactly 30 minutes', async () => {
  vi.stubEnv('TZ', 'Europe/Madrid');
  vi.stubEnv('PGOPTIONS', '-c timezone=America/Havana');
  onTestFinished(() => vi.unstubAllEnvs());
  const { shop, sender } = await openShopWithPeople();
  expect(await query(shop.parts.settings.databaseUrl, 'show timezone')).toEqual([
    { TimeZone: 'America/Havana' },
  ]);
  expect(new Date('2027-01-01').getTimezoneOffset()).toBe(-60);
  const payBy = after(shop.clock.now(), 30 * MINUTE).toISOString();
  const order = await sender.placeOrder();

  await shop.wait(30 * MINUTE - SECOND);
  expect(await sender.reload(order)).toMatchObject({ status: 'awaiting_payment', payBy });
  await shop.wait(SECOND);
  expect((await sender.reload(order)).status).toBe('cancelled');
});
