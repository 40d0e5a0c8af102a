import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from './limits';
import { totalsOf } from './pricing';
import { settleMissing } from './settlement';

test('an odd share of points is rounded down, and money makes up the rest', () => {
  const order = { subtotalCents: 3000, totalCents: 2500, pointsRedeemed: 1000 };

  expect(settleMissing(order, [{ unitPriceCents: 1000, qty: 3, missingQty: 1 }])).toEqual({
    pointsReturned: 333,
    refundedCents: 667,
    pointsEarned: 18,
  });
});

test('each missing unit gives back more, until exactly what was paid has gone back', () => {
  const purchases = [
    fc.integer({ min: 1, max: LIMITS.priceCents }),
    fc.integer({ min: 1, max: 20 }),
    fc.nat(1e7),
  ];
  const givesBackEverything = fc.property(...purchases, (unitPriceCents, qty, pointsBalance) => {
    const lines = [{ product: { priceEurCents: unitPriceCents }, qty }];
    const order = totalsOf({
      lines,
      currency: 'EUR',
      speed: 'standard',
      redeemPoints: true,
      pointsBalance,
    });
    let last = { refundedCents: 0, pointsReturned: 0 };
    for (let missingQty = 1; missingQty <= qty; missingQty++) {
      const next = settleMissing(order, [{ unitPriceCents, qty, missingQty }]);
      expect(next.refundedCents).toBeGreaterThanOrEqual(last.refundedCents);
      expect(next.pointsReturned).toBeGreaterThanOrEqual(last.pointsReturned);
      last = next;
    }
    expect(last).toEqual({
      refundedCents: order.totalCents,
      pointsReturned: order.pointsRedeemed,
      pointsEarned: 0,
    });
  });

  fc.assert(givesBackEverything, { seed: 53 });
});
