import type { Product } from '@jabita/core/api/catalog';
import { found } from '../http/api-error';
import type { Settings } from '../settings/settings';
import type { Tables } from '../store/store';
import { presentProduct } from './present-catalog';

export type WithProduct<Row> = Row & { product: Product; coverImageId: string | null };

/** Joins rows to their products as the database has them now, never as cached. */
export async function withProducts<Row extends { productId: string }>(
  tables: Tables,
  settings: Settings,
  rows: Row[],
): Promise<WithProduct<Row>[]> {
  const products = await tables.products.getMany(rows.map((row) => row.productId));
  const byId = new Map(products.map((product) => [product.id, product]));
  return rows.map((row) => {
    const product = found(byId.get(row.productId));
    return {
      ...row,
      product: presentProduct(settings, product),
      coverImageId: product.imageIds[0] ?? null,
    };
  });
}
