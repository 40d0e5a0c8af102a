import { DELIVERY, type Speed } from './delivery';
import { sumOf, type Currency } from './money';
import { pointsEarnedBy, redeemablePoints } from './points';

export interface Priced {
  priceEurCents: number;
  priceUsdCents: number;
}

export interface Purchase {
  lines: readonly { product: Priced; qty: number }[];
  currency: Currency;
  speed: Speed;
  redeemPoints: boolean;
  pointsBalance: number;
}

export interface Totals {
  subtotalCents: number;
  deliveryFeeCents: number;
  pointsRedeemed: number;
  discountCents: number;
  totalCents: number;
  pointsEarned: number;
}

export function priceIn(currency: Currency, product: Priced): number {
  return currency === 'EUR' ? product.priceEurCents : product.priceUsdCents;
}

export function subtotalOf(lines: Purchase['lines'], currency: Currency): number {
  return sumOf(lines, ({ product, qty }) => priceIn(currency, product) * qty);
}

export function totalsOf(purchase: Purchase): Totals {
  const subtotalCents = subtotalOf(purchase.lines, purchase.currency);
  const deliveryFeeCents = DELIVERY[purchase.speed].feeCents;
  const pointsRedeemed = purchase.redeemPoints
    ? redeemablePoints(purchase.pointsBalance, subtotalCents)
    : 0;
  const totalCents = subtotalCents + deliveryFeeCents - pointsRedeemed;
  return {
    subtotalCents,
    deliveryFeeCents,
    pointsRedeemed,
    discountCents: pointsRedeemed,
    totalCents,
    pointsEarned: pointsEarnedBy(totalCents),
  };
}

export function unitsIn(lines: { qty: number }[]): number {
  return sumOf(lines, (line) => line.qty);
}

/** Only the exact total, in the order's own currency, pays it. */
export function paysInFull(
  money: { amountCents: number; currency: string },
  order: { totalCents: number; currency: Currency },
): boolean {
  return money.amountCents === order.totalCents && money.currency === order.currency;
}
