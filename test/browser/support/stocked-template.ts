import { basename } from 'node:path';
import { prepareShop } from '../../shop/shop';

export const SAMPLE_CATALOG = 'dev/catalog';

/** Prepares the catalog's pictures once, in a database that each worker's shop copies. */
export default async function stockTemplate() {
  const shop = await prepareShop();
  await shop.admin('import-catalog', SAMPLE_CATALOG);
  process.env.STOCKED_TEMPLATE = basename(new URL(shop.variables.DATABASE_URL).pathname);
  return shop.close;
}
