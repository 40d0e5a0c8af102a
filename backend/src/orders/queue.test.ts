import { HOUR, MINUTE } from '@jabita/core/time';
import { expect, test } from 'vitest';
import { CARIDAD } from '../test/people';
import { openShopWithPeople } from '../test/shop';

const RAMON = {
  ...CARIDAD,
  fullName: 'Ramón Núñez',
  phone: '58765432',
  provinceId: 'holguin',
  municipality: 'Gibara',
};

async function numbersIn(staff, query) {
  const { items } = await staff.get(`/staff/orders?${new URLSearchParams(query)}`);
  return items.map(({ number }) => number);
}

test('the queue has the most urgent first, and its filters agree with its counts', async () => {
  const { shop, sender, staff } = await openShopWithPeople();
  const delivered = await staff.advance(await sender.placePaidOrder());
  const { id: recipientId } = await sender.post('/recipients', RAMON);
  const transfer = await sender.placeOrder({ paymentMethod: 'bank_transfer', recipientId });
  const standard = await sender.placePaidOrder();
  shop.clock.advance(MINUTE);
  const express = await staff.advance(
    await sender.placePaidOrder({ speed: 'express' }),
    'preparing',
  );
  shop.clock.advance(25 * HOUR);

  for (const [query, orders] of [
    [
      { status: '', province: '', q: '', cursor: '', limit: '' },
      [express, standard, transfer, delivered],
    ],
    [{ status: 'open' }, [express, standard, transfer]],
    [{ status: 'overdue' }, [express]],
    [{ status: 'delivered' }, [delivered]],
    [{ province: 'holguin' }, [transfer]],
    [{ province: 'holguin', status: 'paid' }, []],
  ]) {
    expect(await numbersIn(staff, query)).toEqual(orders.map(({ number }) => number));
  }
  expect(await staff.get('/staff/orders/counts')).toMatchObject({
    open: 3,
    overdue: 1,
    paid: 1,
    preparing: 1,
    awaiting_transfer: 1,
    out_for_delivery: 0,
  });
  expect(await staff.get('/staff/orders/counts?province=holguin')).toMatchObject({
    open: 1,
    overdue: 0,
    paid: 0,
  });
});

test('staff find an order by its number, people or phone, however they type it', async () => {
  const { shop, sender, staff } = await openShopWithPeople({ address: 'jb@ya.test' });
  await sender.patch('/me', { displayName: 'Yanet Pérez' });
  await sender.post('/recipients', RAMON);
  const { number } = await sender.placeOrder();
  await (await shop.sender({ address: 'other@example.com' })).placeOrder();
  const spaced = number.toLowerCase().replace(/..../, '$& ');

  for (const q of [
    'ramon',
    'NÚÑEZ ramón',
    'nunez',
    'unez',
    'R Nu',
    'perez',
    '+53 5876 5432',
    '876 54',
    'JB@ya.test',
    'jb@ya',
    spaced,
    `#${number}`,
  ]) {
    expect(await numbersIn(staff, { q }), q).toEqual([number]);
  }
  for (const q of ['%', '_', '\\', "o'brien", 'mo', 'ramon fuentes']) {
    expect(await numbersIn(staff, { q }), q).toEqual([]);
  }
});

test("a sender's whole address finds their orders alone", async () => {
  const { shop, sender, staff } = await openShopWithPeople({ address: 'ana@example.com' });
  const { number } = await sender.placeOrder();
  await (await shop.sender({ address: 'mariana@example.com' })).placeOrder();

  expect(await numbersIn(staff, { q: 'ana@example.com' })).toEqual([number]);
  expect(await numbersIn(staff, { q: 'ana@example' })).toHaveLength(2);
});
