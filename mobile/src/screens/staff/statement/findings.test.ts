import { expect, test } from 'vitest';
import { canPay, doubtAbout, mayHavePaid } from './findings';

const LINE = {
  amountCents: 4500,
  currency: 'EUR',
  verdict: 'not_awaiting',
  orderStatus: 'paid',
  orderTotalCents: 4500,
  orderCurrency: 'EUR',
};

test.each([
  [{}, 'doubled'],
  [{ currency: 'USD' }, 'other_currency'],
  [{ amountCents: 500 }, 'extra'],
  [{ orderStatus: 'payment_failed' }, 'other_method'],
  [{ orderStatus: 'awaiting_transfer', verdict: 'wrong_amount', amountCents: 5000 }, 'too_much'],
])('a line with %j is in doubt as %s', (facts, doubt) => {
  expect(doubtAbout({ ...LINE, ...facts })).toBe(doubt);
});

test('a line pays only an order that awaits it, and may be what paid one confirmed by hand', () => {
  const awaiting = {
    status: 'awaiting_transfer',
    paymentMethod: 'bank_transfer',
    totalCents: 4500,
    currency: 'EUR',
    expectedBy: null,
  };
  const paid = { ...awaiting, status: 'paid', expectedBy: '2027-01-11T12:00:00Z' };
  const orders = [
    awaiting,
    { ...awaiting, currency: 'USD' },
    paid,
    { ...paid, paymentMethod: 'card' },
  ];

  expect(orders.filter((order) => canPay(LINE, order))).toEqual([awaiting]);
  expect(orders.filter((order) => mayHavePaid(LINE, order))).toEqual([paid]);
});
