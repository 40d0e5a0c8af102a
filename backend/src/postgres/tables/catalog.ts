import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { CatalogTables, Stock } from '../../store/catalog';
import { ADVISORY_LOCKS } from '../advisory-locks';
import { categories, images, productProvinces, products, provinces } from '../schema/catalog';
import { rowsOf } from './rows';
import { arg, first, incoming, isAnyOf, prepared, rowsFromJson, run, type Db } from './statements';

const productWithStock = {
  ...getTableColumns(products),
  stock: sql<Stock>`(
    select coalesce(json_object_agg(
      province_id, json_build_object('inStock', in_stock, 'maxPerOrder', max_per_order)
      order by province_id
    ), '{}')
    from product_provinces where product_id = products.id
  )`,
};

export function catalogTables(db: Db): CatalogTables {
  return {
    provinces: { ...rowsOf(db, provinces), all: () => db.select().from(provinces) },
    categories: {
      all: () => db.select().from(categories).orderBy(categories.sort, categories.id),
      save: (row) =>
        run(
          db.insert(categories).values(row).onConflictDoUpdate({ target: categories.id, set: row }),
        ),
    },
    products: productTable(db),
    images: {
      async bytes(id, size) {
        const row = await first(
          db.select({ bytes: images[size] }).from(images).where(eq(images.id, id)),
        );
        return row?.bytes;
      },
      save: (row) => run(db.insert(images).values(row).onConflictDoNothing()),
    },
  };
}

function productTable(db: Db): CatalogTables['products'] {
  const getMany = prepared(() =>
    db
      .select(productWithStock)
      .from(products)
      .where(isAnyOf(products.id, arg('ids'))),
  );
  const saveProducts = prepared(() =>
    db
      .insert(products)
      .select(rowsFromJson(products, arg('json')))
      .onConflictDoUpdate({ target: products.id, set: incoming(products) }),
  );
  const saveStock = prepared(() =>
    db
      .insert(productProvinces)
      .select(rowsFromJson(productProvinces, arg('json')))
      .onConflictDoUpdate({
        target: [productProvinces.productId, productProvinces.provinceId],
        set: incoming(productProvinces),
        setWhere: sql`product_provinces is distinct from excluded`,
      }),
  );

  return {
    all: () => db.select(productWithStock).from(products).orderBy(products.seq),
    getMany: (ids) => getMany({ ids }),
    skus: () => db.select({ sku: products.sku }).from(products),
    lockForEditing: () =>
      run(db.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCKS.catalog})`)),
    async save(rows) {
      const stock = rows.flatMap(({ id: productId, stock }) =>
        Object.entries(stock).map(([provinceId, level]) => ({ productId, provinceId, ...level })),
      );
      await saveProducts({
        json: JSON.stringify(rows.map((row) => ({ ...row, stock: undefined }))),
      });
      await saveStock({ json: JSON.stringify(stock) });
    },
  };
}
