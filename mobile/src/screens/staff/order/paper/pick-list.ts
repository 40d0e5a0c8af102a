import type { Order, OrderItem } from '@jabita/core/api/orders';
import { nameIn, type Language } from '@jabita/core/preferences';

export type PickLine = Pick<OrderItem, 'nameEs' | 'nameEn' | 'unit' | 'keepCold' | 'qty'>;

/** What goes in the bag: each line less its missing units. */
export function linesToCarry({ items }: Pick<Order, 'items'>): OrderItem[] {
  return items
    .map((item) => ({ ...item, qty: item.qty - item.missingQty }))
    .filter((item) => item.qty > 0);
}

/** Summed by product. What needs cold comes last, to be the least time out of the freezer. */
export function pickListOf(orders: Pick<Order, 'items'>[], language: Language): PickLine[] {
  const lines = new Map<string, PickLine>();
  for (const item of orders.flatMap(linesToCarry)) {
    // An order keeps the size that was sold, even if the catalog changed it since.
    const key = `${item.productId} ${item.unit}`;
    lines.set(key, { ...item, qty: item.qty + (lines.get(key)?.qty ?? 0) });
  }
  return [...lines.values()].sort(
    (a, b) =>
      Number(a.keepCold) - Number(b.keepCold) ||
      nameIn(language, a).localeCompare(nameIn(language, b), language),
  );
}
