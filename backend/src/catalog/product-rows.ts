import { randomUUID } from 'node:crypto';
import type { NewProduct, ProductChanges, StockLevel } from '@jabita/core/api/staff-catalog';
import { LIMITS } from '@jabita/core/limits';
import { PROVINCE_IDS } from '@jabita/core/provinces';
import type { ProductRow } from '../store/catalog';

export const NEVER_STOCKED: StockLevel = { inStock: false, maxPerOrder: LIMITS.lineQty };

/** Only the fields and the provinces that are named change. */
export function changedProduct(
  product: ProductRow,
  changes: ProductChanges,
  now: Date,
): ProductRow {
  const stock = { ...product.stock };
  for (const id of PROVINCE_IDS) {
    const level = changes.stock?.[id];
    if (level) stock[id] = { ...(stock[id] ?? NEVER_STOCKED), ...level };
  }
  return { ...product, ...changes, stock, updatedAt: now };
}

export function createdProduct(fields: NewProduct, now: Date): ProductRow {
  const product: ProductRow = {
    id: randomUUID(),
    descriptionEs: '',
    descriptionEn: '',
    imageIds: [],
    isCombo: false,
    keepCold: false,
    keywords: [],
    active: true,
    ...fields,
    stock: {},
    updatedAt: now,
  };
  return changedProduct(product, fields, now);
}
