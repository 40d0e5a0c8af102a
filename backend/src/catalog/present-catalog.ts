import type { Category, Product } from '@jabita/core/api/catalog';
import type { StaffProduct } from '@jabita/core/api/staff-catalog';
import { PROVINCE_IDS } from '@jabita/core/provinces';
import { imageUrl } from '../media/image-url';
import type { Settings } from '../settings/settings';
import type { CategoryRow, ProductRow } from '../store/catalog';
import { NEVER_STOCKED } from './product-rows';

export function presentCategory(
  settings: Settings,
  { imageId, ...category }: CategoryRow,
): Category {
  return { ...category, imageUrl: imageId && imageUrl(settings, imageId) };
}

export function presentProduct(settings: Settings, row: ProductRow): Product {
  const inStock = Object.entries(row.stock).filter(([, level]) => level.inStock);
  return {
    id: row.id,
    sku: row.sku,
    categoryId: row.categoryId,
    nameEs: row.nameEs,
    nameEn: row.nameEn,
    descriptionEs: row.descriptionEs,
    descriptionEn: row.descriptionEn,
    unit: row.unit,
    priceEurCents: row.priceEurCents,
    priceUsdCents: row.priceUsdCents,
    imageUrls: row.imageIds.map((imageId) => imageUrl(settings, imageId)),
    isCombo: row.isCombo,
    keepCold: row.keepCold,
    keywords: row.keywords,
    active: row.active,
    maxPerOrder: Object.fromEntries(inStock.map(([id, level]) => [id, level.maxPerOrder])),
  };
}

export function presentProductToStaff(settings: Settings, row: ProductRow): StaffProduct {
  const levels = PROVINCE_IDS.map((id) => [id, row.stock[id] ?? NEVER_STOCKED]);
  return {
    ...presentProduct(settings, row),
    imageIds: row.imageIds,
    stock: Object.fromEntries(levels) as StaffProduct['stock'],
  };
}
