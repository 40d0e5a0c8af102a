import { expect, test } from 'vitest';
import { movesFrom } from './order-moves';
import { ORDER_STATUSES } from './order-status';

const CANCELLING_UNPAID = [
  'awaiting_payment > cancelled',
  'payment_failed > cancelled',
  'awaiting_transfer > cancelled',
];

test.each([
  [
    'gateway',
    ['awaiting_payment > paid', 'payment_failed > paid', 'awaiting_payment > payment_failed'],
  ],
  ['expiry', CANCELLING_UNPAID],
  ['sender', [...CANCELLING_UNPAID, 'payment_failed > awaiting_payment']],
  [
    'staff',
    [
      ...CANCELLING_UNPAID,
      'awaiting_transfer > paid',
      'paid > preparing',
      'preparing > out_for_delivery',
      'out_for_delivery > delivered',
      'out_for_delivery > preparing, with a note',
      'paid > cancelled, with a note',
      'preparing > cancelled, with a note',
    ],
  ],
])('%s can make these moves and no others', (mover, expected) => {
  const moves = ORDER_STATUSES.flatMap((from) =>
    movesFrom(from, mover).map(
      ({ to, needsNote }) => `${from} > ${to}${needsNote ? ', with a note' : ''}`,
    ),
  );

  expect(new Set(moves)).toEqual(new Set(expected));
});
