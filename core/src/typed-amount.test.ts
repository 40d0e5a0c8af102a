import { expect, test } from 'vitest';
import { parseAmount } from './typed-amount';

test.each([
  ['19,50', 1950, null],
  ['19.5', 1950, null],
  ['19', 1900, null],
  [',5', 50, null],
  ['+19.5000', 1950, null],
  ['19,50 €', 1950, 'EUR'],
  ['EUR 1.113,00', 111300, 'EUR'],
  ['1\u202f113,00 euros', 111300, 'EUR'],
  ['$1,024.00', 102400, 'USD'],
  ['20 dólares', 2000, 'USD'],
  ['-$15.00', -1500, 'USD'],
  ['(15.00)', -1500, null],
  ['15,00-', -1500, null],
])('%s is %i cents', (text, cents, currency) => {
  expect(parseAmount(text)).toEqual({ cents, currency });
});

test.each(['1.234', '1,234', '19.500 €'])('%s is refused as ambiguous', (text) => {
  expect(parseAmount(text)).toEqual({ problem: 'amount_ambiguous' });
});

test.each(['', '€', 'gratis', '1.2.3', '19.5012', '1e3', '£5', '$5 €', '9'.repeat(20)])(
  '"%s" is not an amount',
  (text) => {
    expect(parseAmount(text)).toEqual({ problem: 'amount_invalid' });
  },
);
