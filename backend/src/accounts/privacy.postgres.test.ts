import { expect, test } from 'vitest';
import { atTheCodeField, lastCodeIn } from '../auth/test/browser';
import { refusal } from '../test/client';
import { query } from '../test/databases';
import { CARIDAD } from '../test/people';
import { somePhoto } from '../test/photos';
import { race } from '../test/race';
import { openShopWithPeople } from '../test/shop';

const EVERY_ROW = `
  select query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')::text as rows
  from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`;

async function dumpOf({ parts }) {
  const tables = await query(parts.settings.databaseUrl, EVERY_ROW);
  return tables.map(({ rows }) => rows).join('\n');
}

const foundIn = (text, words) => words.filter((word) => text.toLowerCase().includes(word));

const TRACES = [
  'yanet@example.com',
  'quintero',
  'push-token',
  'caridad',
  '5352345678',
  'calle 17',
  'plaza de la',
  'reja verde',
  'vecina',
  '5358765432',
  'olvidado',
  'tocar fuerte',
  'nadie en casa',
  'la nieta',
  'sin aceite',
  '<jpeg>',
  'card holder',
  'necesito ayuda',
];

test('after deletion no table and no log line knows the person, and the orders remain', async () => {
  const { shop, gateway, sender: inviter, staff } = await openShopWithPeople();
  const sender = await shop.sender({
    address: 'yanet@example.com',
    referralCode: inviter.profile.referralCode,
  });
  await sender.patch('/me', { displayName: 'Yanet Quintero', pushToken: 'push-token' });
  await sender.post('/recipients', {
    ...CARIDAD,
    references: 'Reja verde',
    altName: 'La vecina',
    altPhone: '58765432',
  });
  const removed = await sender.post('/recipients', { ...CARIDAD, fullName: 'Tío Olvidado' });
  await sender.delete(`/recipients/${removed.id}`);
  const oil = await shop.addProduct();
  const order = await sender.placeOrder({ lines: [[oil, 2]], courierNote: 'Tocar fuerte' });
  const pay = (attempt) => gateway.report(attempt, 'succeeded', { payer: 'Card Holder' });
  await pay(await sender.startPaying(order));
  await staff.move(order, 'paid', 'preparing', 'Nadie en casa');
  await staff.markMissing(order, [[oil, 1]], 'Sin aceite');
  await staff.advance(order);
  await staff.addNote(order, { note: 'Lo recibió la nieta', photo: await somePhoto() });
  const lateAttempt = await sender.startPaying(await sender.placeOrder());
  await sender.post('/support', { email: 'Yanet@example.com', message: 'Necesito ayuda' });
  await sender.post('/support', {
    email: 'quintero@work.test',
    message: 'Necesito ayuda',
    orderNumber: order.number.toLowerCase(),
  });
  await (await atTheCodeField(shop, sender.address)).giveCode();
  expect(foundIn(await dumpOf(shop), TRACES)).toEqual(TRACES);

  await sender.delete('/me');
  await pay(lateAttempt);
  await staff.markMissing(order, [[oil, 2]], 'Caridad llamó');
  expect(await staff.addNote(order, { note: 'Caridad llamó' })).toMatchObject(
    refusal(409, 'order_anonymized'),
  );

  const dump = await dumpOf(shop);
  expect(foundIn(dump + shop.logLines.join(), TRACES)).toEqual([]);
  expect(dump).toContain(order.number);
});

test('a copy of the database holds nothing that signs anyone in', async () => {
  const { shop, sender } = await openShopWithPeople();
  const { headers } = await (await atTheCodeField(shop, 'luis@example.com')).giveCode();
  await atTheCodeField(shop, 'ana@example.com');

  const dump = await dumpOf(shop);

  expect(dump).not.toContain(sender.token);
  expect(dump).not.toContain(new URL(headers.location).searchParams.get('code'));
  expect(dump).not.toContain(`"${lastCodeIn(shop.outbox)}"`);
});

test('a payment that lands during deletion is refunded', async () => {
  const { shop, gateway, sender, staff } = await openShopWithPeople();
  const order = await sender.placeOrder();
  const attempt = await sender.startPaying(order);

  await race(shop, {
    first: () => sender.delete('/me'),
    pausedAfter: 'orders.lockAllOf',
    rival: () => gateway.report(attempt, 'succeeded'),
  });
  await shop.runJobs();

  expect((await staff.reload(order)).status).toBe('cancelled');
  expect(gateway.refundsOf(attempt)).toEqual([4500]);
});

test('a checkout during deletion leaves no order with an address behind', async () => {
  const { shop, sender } = await openShopWithPeople();
  await sender.fillCart([[await shop.addProduct(), 1]]);
  const body = await sender.checkoutBody();

  const [, checkout] = await race(shop, {
    first: () => sender.delete('/me'),
    pausedAfter: 'orders.lockAllOf',
    rival: () => sender.checkOut(body),
  });

  expect(checkout).toMatchObject(refusal(401, 'unauthorized'));
  expect(await dumpOf(shop)).not.toContain('Caridad');
});
