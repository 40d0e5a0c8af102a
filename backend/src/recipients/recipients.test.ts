import { expect, test } from 'vitest';
import { refusal } from '../test/client';
import { CARIDAD } from '../test/people';
import { atOnce } from '../test/race';
import { openShopWithPeople } from '../test/shop';

test('an address is kept as Cubans write it, with its phones in one form', async () => {
  const { sender } = await openShopWithPeople();
  const street = 'Carretera Central km 3½ S/N % Martí y Maceo';

  await sender.post('/recipients', {
    ...CARIDAD,
    street,
    phone: '\u202a(+53) 5234-5678\u202c',
    altPhone: '07 832 1234',
    municipality: 'plaza de la revolucion',
    references: ' ',
  });

  expect(await sender.get('/recipients')).toMatchObject([
    {
      ...CARIDAD,
      street,
      phone: '+5352345678',
      altPhone: '+5378321234',
      references: null,
      isDefault: true,
    },
  ]);
});

test('a wrong field is named with its cause, and nothing is saved', async () => {
  const { sender } = await openShopWithPeople();

  for (const [field, value, error] of [
    ['phone', '5234567', { code: 'phone_invalid' }],
    ['phone', '', { code: 'required' }],
    ['altPhone', '+1 305 555 0100', { code: 'phone_invalid' }],
    ['fullName', 'C', { code: 'too_short', limit: 2 }],
    ['fullName', 'C'.repeat(81), { code: 'too_long', limit: 80 }],
    ['street', '  ', { code: 'required' }],
    ['street', 'C'.repeat(501), { code: 'too_long', limit: 500 }],
    ['references', 'C'.repeat(501), { code: 'too_long', limit: 500 }],
    ['provinceId', 'miami', { code: 'invalid' }],
    ['municipality', 'Gibara', { code: 'municipality_invalid' }],
  ]) {
    expect(await sender.call('POST', '/recipients', { ...CARIDAD, [field]: value })).toMatchObject(
      refusal(422, 'invalid_input', { fields: { [field]: error } }),
    );
  }
  expect(await sender.get('/recipients')).toEqual([]);
});

test('an edit changes only what it names, and a new province needs its own municipality', async () => {
  const { sender } = await openShopWithPeople();
  const saved = await sender.post('/recipients', {
    ...CARIDAD,
    references: 'Reja verde',
    altPhone: '58765432',
  });
  const url = `/recipients/${saved.id}`;

  expect((await sender.call('PATCH', url, { provinceId: 'holguin' })).status).toBe(422);
  expect(await sender.patch(url, { altPhone: '' })).toEqual({ ...saved, altPhone: null });
});

test('exactly one recipient is the default while there are any', async () => {
  const { sender } = await openShopWithPeople();
  const defaults = async () =>
    (await sender.get('/recipients')).filter(({ isDefault }) => isDefault).map(({ id }) => id);

  const first = await sender.post('/recipients', { ...CARIDAD, isDefault: false });
  await sender.patch(`/recipients/${first.id}`, { isDefault: false });
  expect(await defaults()).toEqual([first.id]);
  const second = await sender.post('/recipients', { ...CARIDAD, isDefault: true });
  expect(await defaults()).toEqual([second.id]);
  await sender.patch(`/recipients/${first.id}`, { isDefault: true });
  expect(await defaults()).toEqual([first.id]);
  await sender.delete(`/recipients/${first.id}`);
  expect(await defaults()).toEqual([second.id]);
});

test('a sender keeps 50 recipients, not counting deleted ones', async () => {
  const { sender } = await openShopWithPeople();
  const [{ id }] = await atOnce(50, () => sender.post('/recipients', CARIDAD));

  expect(await sender.call('POST', '/recipients', CARIDAD)).toMatchObject(
    refusal(409, 'too_many_recipients', { limit: 50 }),
  );
  await sender.delete(`/recipients/${id}`);
  expect((await sender.call('POST', '/recipients', CARIDAD)).status).toBe(201);
});
