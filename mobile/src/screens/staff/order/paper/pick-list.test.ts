import { expect, test } from 'vitest';
import { pickListOf } from './pick-list';

const item = (nameEs, qty, rest) => ({
  productId: nameEs,
  nameEs,
  unit: '1 kg',
  keepCold: false,
  qty,
  missingQty: 0,
  ...rest,
});
const listOf = (...orders) =>
  pickListOf(
    orders.map((items) => ({ items })),
    'es',
  ).map(({ qty, nameEs, unit }) => `${qty} ${nameEs} ${unit}`);

test('the pick list sums each product, less what is missing, with cold goods last', () => {
  expect(
    listOf(
      [item('Bistec', 1, { keepCold: true }), item('Yuca', 2), item('Ñame', 3, { missingQty: 1 })],
      [item('Ñame', 4), item('Café', 2, { missingQty: 2 })],
    ),
  ).toEqual(['6 Ñame 1 kg', '2 Yuca 1 kg', '1 Bistec 1 kg']);
});

test('a product whose size changed between orders is not summed', () => {
  expect(listOf([item('Arroz', 1)], [item('Arroz', 2, { unit: '5 lb' })])).toEqual([
    '1 Arroz 1 kg',
    '2 Arroz 5 lb',
  ]);
});
