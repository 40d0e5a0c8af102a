import { expect, test } from 'vitest';
import { formatCubanPhone, parseCubanPhone } from './phone';

test.each([
  '52345678',
  '+53 5 234 5678',
  '0053 52345678',
  '011 53 52345678',
  '(+53) 5234-5678',
  '052345678',
  '5352345678',
  '\u202a+53\u00a05234\u20115678\u202c',
  '\u200e5234\u202f5678',
])('%j is one and the same phone', (typed) => expect(parseCubanPhone(typed)).toBe('+5352345678'));

test.each([
  ['53123456', '+5353123456'],
  ['63123456', '+5363123456'],
  ['07 832 1234', '+5378321234'],
])('%s is stored as %s, and survives being shown and typed again', (typed, stored) => {
  expect(parseCubanPhone(typed)).toBe(stored);
  expect(parseCubanPhone(formatCubanPhone(stored))).toBe(stored);
});

test.each([
  '',
  '5234567',
  '+53123456',
  '0053123456',
  '+1 305 555 0100',
  '612345678',
  '02345678',
  '5234567x',
])('%j is refused', (typed) => expect(parseCubanPhone(typed)).toBeNull());
