import type { Parts } from '../parts';
import { writeCsv } from '../tables/csv';
import { PRODUCT_COLUMNS, PRODUCT_HEADINGS } from './product-columns';

export async function exportProducts({ store }: Parts): Promise<string> {
  const products = await store.products.all();
  const rows = products.map((product) => PRODUCT_COLUMNS.map(({ write }) => write(product)));
  return writeCsv([PRODUCT_HEADINGS, ...rows]);
}
