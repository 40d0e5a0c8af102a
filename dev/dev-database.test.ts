import { hasDevMark } from '@jabita/backend/postgres/dev-mark';
import { createDatabase, query } from '@jabita/backend/test/databases';
import { expect, onTestFinished, test } from 'vitest';
import { claimDatabase } from './dev-database';
import { LOGINS } from './logins';
import { SEEDING_MS, signedIn, startShop } from './test/practice';

async function emptyDatabase() {
  const { url, drop } = await createDatabase();
  onTestFinished(drop);
  return url;
}

test('a database that holds other data is refused and left as it was', async () => {
  const url = await emptyDatabase();
  await query(url, 'create schema books; create table books.invoices (total int)');

  await expect(startShop(url)).rejects.toThrow('holds other data');
  expect(await query(url, 'select relname from pg_stat_user_tables')).toEqual([
    { relname: 'invoices' },
  ]);
  expect(await hasDevMark(url)).toBe(false);
});

test('a database whose seeding was cut short is refused', async () => {
  const url = await emptyDatabase();
  await claimDatabase(url);

  await expect(startShop(url)).rejects.toThrow('half seeded');
});

test(
  'a database is marked and seeded once, and its payments outlive the gateway',
  async () => {
    const url = await emptyDatabase();
    const first = await startShop(url);
    await first.close();
    const second = await startShop(url);
    onTestFinished(second.close);
    const staff = await signedIn(second, LOGINS.staff);
    const reportsOf = ({ gateway }) =>
      new Set([...gateway.payments.values()].map(({ report }) => report));

    expect(await hasDevMark(url)).toBe(true);
    expect(await staff('/staff/orders/counts')).toMatchObject({ open: 25 });
    expect(reportsOf(second)).toEqual(reportsOf(first));
  },
  SEEDING_MS,
);
