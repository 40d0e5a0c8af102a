import { after, HOUR, MINUTE } from '@jabita/core/time';
import { expect, test } from 'vitest';
import { countdownOf } from './countdown';

const NOW = new Date('2027-01-08T12:00:00Z');
const inTime = (milliseconds) => after(NOW, milliseconds).toISOString();

test.each([
  [71.9 * HOUR, 'left', '71 h'],
  [59 * MINUTE, 'left', '59 min'],
  [1, 'left', '1 min'],
  [-1, 'late', '1 min'],
  [-2.5 * HOUR, 'late', '2 h'],
  [-125 * HOUR, 'late', '5 d'],
])('an order due in %d ms is %s by %s', (due, kind, span) => {
  const order = { status: 'paid', expectedBy: inTime(due), payBy: inTime(-HOUR) };
  expect(countdownOf(order, NOW)).toEqual({ kind, span });
});

test('an unpaid order counts to its expiry, and a closed one is never late', () => {
  const unpaid = { status: 'awaiting_transfer', expectedBy: null, payBy: inTime(3 * HOUR) };
  expect(countdownOf(unpaid, NOW)).toEqual({ kind: 'expires', span: '3 h' });
  expect(countdownOf({ status: 'delivered', expectedBy: inTime(-HOUR) }, NOW)).toBeUndefined();
});
