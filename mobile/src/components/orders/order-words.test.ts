import { expect, test } from 'vitest';
import { WORDINGS } from '../../i18n/wording';
import { arrivalOf } from './order-words';

// Already the 9th in Madrid, and 19:30 on the 8th in Havana.
const NOW = new Date('2027-01-09T00:30Z');

test.each([
  [{ expectedBy: '2027-01-09T02:00Z' }, 'Llega hoy antes de las 21:00'],
  [{ expectedBy: '2027-01-09T06:30Z' }, 'Llega mañana antes de la 1:30'],
  [{ expectedBy: '2027-01-07T23:00Z' }, 'Se ha retrasado, y lo sentimos. Debía llegar ayer, 18:00'],
  [{ expectedBy: '2027-01-07T23:00Z', closedAt: '2027-01-06T16:00Z' }, 'Llegó el mié 6 ene, 11:00'],
  [{ expectedBy: '2027-01-09T02:00Z', status: 'cancelled' }, undefined],
  [{ expectedBy: null }, undefined],
])("by Cuba's day and clock, %o is told as %s", (order, words) => {
  expect(arrivalOf(WORDINGS.es, order, NOW)).toBe(words);
});
