import { expect, test } from 'vitest';
import { formatMoney, shareOf } from './money';

test.each([
  [5, 'EUR', 'es', '0,05\u00a0€'],
  [123450, 'EUR', 'es', '1.234,50\u00a0€'],
  [123456789, 'USD', 'en', '$1,234,567.89'],
  [-640, 'EUR', 'en', '−€6.40'],
  [100, 'GBP', 'es', '1,00\u00a0GBP'],
])('%i cents of %s read in %s as %s', (cents, currency, language, text) => {
  expect(formatMoney(cents, currency, language)).toBe(text);
});

test('a share is exact where a float would round up', () => {
  expect(shareOf(999_999_999, 1_000_000_001, 1_000_000_000)).toBe(999_999_999);
});
