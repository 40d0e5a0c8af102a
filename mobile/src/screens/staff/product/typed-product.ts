import type { StaffProduct } from '@jabita/core/api/staff-catalog';
import { LIMITS } from '@jabita/core/limits';
import { formatAmount } from '@jabita/core/money';
import type { Language } from '@jabita/core/preferences';
import { PROVINCE_IDS, type ProvinceId } from '@jabita/core/provinces';

export interface TypedLevel {
  inStock: boolean;
  maxPerOrder: string;
}

export function byProvince<Value>(valueIn: (id: ProvinceId) => Value): Record<ProvinceId, Value> {
  return Object.fromEntries(PROVINCE_IDS.map((id) => [id, valueIn(id)])) as Record<
    ProvinceId,
    Value
  >;
}

/** A product as the form holds it. Its fields have the API's names, so that errors find them. */
export const BLANK_PRODUCT = {
  active: true,
  nameEs: '',
  nameEn: '',
  priceEurCents: '',
  priceUsdCents: '',
  categoryId: '',
  unit: '',
  sku: '',
  descriptionEs: '',
  descriptionEn: '',
  keywords: '',
  isCombo: false,
  keepCold: false,
  stock: byProvince<TypedLevel>(() => ({ inStock: false, maxPerOrder: String(LIMITS.lineQty) })),
};
export type TypedProduct = typeof BLANK_PRODUCT;

export function typedProduct(product: StaffProduct, language: Language): TypedProduct {
  const { stock } = product;
  return {
    active: product.active,
    nameEs: product.nameEs,
    nameEn: product.nameEn,
    priceEurCents: formatAmount(product.priceEurCents, language),
    priceUsdCents: formatAmount(product.priceUsdCents, language),
    categoryId: product.categoryId,
    unit: product.unit,
    sku: product.sku,
    descriptionEs: product.descriptionEs,
    descriptionEn: product.descriptionEn,
    keywords: product.keywords.join(', '),
    isCombo: product.isCombo,
    keepCold: product.keepCold,
    stock: byProvince((id) => ({ ...stock[id], maxPerOrder: String(stock[id].maxPerOrder) })),
  };
}
