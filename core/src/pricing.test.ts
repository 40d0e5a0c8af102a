import { expect, test } from 'vitest';
import { totalsOf } from './pricing';

const totalsFor = (priceEurCents, qty, choices) =>
  totalsOf({
    lines: [{ product: { priceEurCents, priceUsdCents: 999 }, qty }],
    currency: 'EUR',
    speed: 'standard',
    redeemPoints: true,
    pointsBalance: 0,
    ...choices,
  });

test.each([
  [820, 15, {}, { totalCents: 12800, pointsEarned: 128 }],
  [820, 1, { currency: 'USD', speed: 'express' }, { totalCents: 2199, pointsEarned: 21 }],
  [4000, 1, { pointsBalance: 5000 }, { pointsRedeemed: 2000, totalCents: 2500, pointsEarned: 25 }],
  [4001, 1, { pointsBalance: 5000 }, { pointsRedeemed: 2000 }],
  [4000, 1, { pointsBalance: 640 }, { discountCents: 640 }],
  [4000, 1, { pointsBalance: -10 }, { pointsRedeemed: 0, totalCents: 4500 }],
  [4000, 1, { pointsBalance: 640, redeemPoints: false }, { pointsRedeemed: 0 }],
])('%i cents × %i with %j comes to %j', (price, qty, choices, totals) => {
  expect(totalsFor(price, qty, choices)).toMatchObject(totals);
});
