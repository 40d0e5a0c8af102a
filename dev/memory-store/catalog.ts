import type { CatalogTables } from '@jabita/backend/store/catalog';
import type { Database, Immediate } from './database';

export function catalogTables({
  provinces,
  categories,
  products,
  images,
}: Database): Immediate<CatalogTables> {
  return {
    provinces: { ...provinces.byId, all: () => provinces.where() },
    categories: {
      all: () => categories.where().sort((a, b) => a.sort - b.sort),
      save: categories.insert,
    },
    products: {
      all: () => products.where(),
      getMany: products.getMany,
      skus: () => products.where(),
      lockForEditing: () => undefined,
      save: (rows) => rows.forEach(products.insert),
    },
    images: { bytes: (id, size) => images.get(id)?.[size], save: images.insert },
  };
}
