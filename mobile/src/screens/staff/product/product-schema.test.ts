import { fieldErrorsOf } from '@jabita/core/field-errors';
import { expect, test } from 'vitest';
import { productSchema } from './product-schema';
import { BLANK_PRODUCT } from './typed-product';

function read(fields) {
  const { data, error } = productSchema.safeParse({
    ...BLANK_PRODUCT,
    ...{ sku: 'cafe', categoryId: 'pantry', nameEs: 'Café', nameEn: 'Coffee', unit: '250 g' },
    ...{ priceEurCents: '4', priceUsdCents: '5', ...fields },
  });
  return data ?? fieldErrorsOf(error.issues);
}

const inGranma = (inStock, maxPerOrder) => ({
  stock: { ...BLANK_PRODUCT.stock, granma: { inStock, maxPerOrder } },
});

test.each([
  ['19,50', 1950],
  ['19.5', 1950],
  [' 19,50 € ', 1950],
  ['1.234', { code: 'amount_ambiguous' }],
  ['$19.50', { code: 'wrong_currency' }],
  ['barato', { code: 'amount_invalid' }],
  [' ', { code: 'required' }],
  ['-3', { code: 'too_small', limit: 0.01 }],
  ['10000', { code: 'too_big', limit: 9999.99 }],
])('a price in euros typed as "%s" gives %j', (priceEurCents, expected) => {
  expect(read({ priceEurCents }).priceEurCents).toEqual(expected);
});

test('keywords are parted as people part them, and one too long is an error of the field', () => {
  expect(read({ keywords: 'pomo, 1,5 L;agua | ,' }).keywords).toEqual(['pomo', '1,5 L', 'agua']);
  expect(read({ keywords: 'a'.repeat(81) }).keywords).toEqual({ code: 'too_long', limit: 80 });
});

test.each(['', '0', '2,5', '1.000'])(
  'a limit of "%s" is refused only where it applies',
  (limit) => {
    expect(Object.keys(read(inGranma(true, limit)))).toEqual(['stock.granma.maxPerOrder']);
    expect(read(inGranma(false, limit)).stock.granma).toEqual({ inStock: false });
  },
);
