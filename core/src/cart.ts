import { LIMITS } from './limits';
import type { ProvinceId } from './provinces';

interface Stocked {
  id: string;
  active: boolean;
  maxPerOrder: Partial<Record<ProvinceId, number>>;
}

type LineProblem = { code: 'line_unavailable' } | { code: 'over_limit'; limit: number };

interface ReorderedLine {
  productId: string;
  /** What the cart holds afterwards. */
  qty: number;
  outcome: 'added' | 'capped' | 'unavailable';
}

/** How many units one order can take to a province; 0 where the product is not on sale. */
export function limitIn(provinceId: ProvinceId, product: Stocked): number {
  return product.active ? Math.min(product.maxPerOrder[provinceId] ?? 0, LIMITS.lineQty) : 0;
}

export function isAvailableIn(provinceId: ProvinceId, product: Stocked): boolean {
  return limitIn(provinceId, product) > 0;
}

export function lineProblem(
  provinceId: ProvinceId,
  line: { product: Stocked; qty: number },
): LineProblem | null {
  const limit = limitIn(provinceId, line.product);
  if (limit === 0) return { code: 'line_unavailable' };
  return line.qty > limit ? { code: 'over_limit', limit } : null;
}

/** Adds a past order's line to the cart, up to the limit, and never lowers what is there. */
export function reorderLine(
  provinceId: ProvinceId,
  line: { product: Stocked; qty: number },
  qtyInCart: number,
): ReorderedLine {
  const productId = line.product.id;
  const limit = limitIn(provinceId, line.product);
  if (limit === 0) return { productId, qty: qtyInCart, outcome: 'unavailable' };

  const wanted = qtyInCart + line.qty;
  return wanted > limit
    ? { productId, qty: Math.max(qtyInCart, limit), outcome: 'capped' }
    : { productId, qty: wanted, outcome: 'added' };
}
