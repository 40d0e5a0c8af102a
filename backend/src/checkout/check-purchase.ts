import type { CartLine } from '@jabita/core/api/cart';
import type { Checkout } from '@jabita/core/api/orders';
import { lineProblem } from '@jabita/core/cart';
import { totalsOf, type Totals } from '@jabita/core/pricing';
import { ApiError } from '../http/api-error';
import { offeredMethods } from '../settings/offered-methods';
import type { Settings } from '../settings/settings';
import type { ProfileRow } from '../store/accounts';
import type { ProvinceRow } from '../store/catalog';

/** What the database says at the moment of checkout. */
export interface Purchase {
  sender: ProfileRow;
  province: ProvinceRow;
  lines: CartLine[];
}

/** Prices the purchase, and refuses it unless it is allowed and is what the sender saw. */
export function checkPurchase(
  settings: Settings,
  { sender, province, lines }: Purchase,
  shown: Checkout,
): Totals {
  if (lines.length === 0) throw new ApiError('cart_empty');
  if (!province.active) throw new ApiError('province_paused', { notice: province.notice });
  if (!isCartAsShown(lines, shown)) throw new ApiError('cart_changed');
  checkStock(province, lines);
  if (shown.speed === 'express' && !province.expressAvailable)
    throw new ApiError('express_unavailable');
  if (!offeredMethods(settings, shown.currency).includes(shown.paymentMethod)) {
    throw new ApiError('method_unavailable');
  }

  const { currency, pointsBalance } = sender;
  const totals = totalsOf({ ...shown, lines, currency, pointsBalance });
  if (currency !== shown.currency || totals.totalCents !== shown.expectedTotalCents) {
    throw new ApiError('total_changed', { ...totals, currency });
  }
  return totals;
}

function isCartAsShown(lines: CartLine[], { expectedItems }: Checkout): boolean {
  if (!expectedItems) return true;
  const shownQty = new Map(expectedItems.map(({ productId, qty }) => [productId, qty]));
  return (
    expectedItems.length === lines.length &&
    lines.every(({ product, qty }) => shownQty.get(product.id) === qty)
  );
}

function checkStock(province: ProvinceRow, lines: CartLine[]): void {
  const flagged = lines.flatMap((line) => {
    const problem = lineProblem(province.id, line);
    const { id: productId, nameEs, nameEn } = line.product;
    return problem ? [{ ...problem, productId, nameEs, nameEn }] : [];
  });
  if (flagged[0]) throw new ApiError(flagged[0].code, { lines: flagged });
}
