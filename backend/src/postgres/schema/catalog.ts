import type { ProvinceId } from '@jabita/core/provinces';
import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant, sequenced } from './columns';

export const provinces = pgTable('provinces', {
  id: text().$type<ProvinceId>().primaryKey(),
  name: text().notNull(),
  active: boolean().notNull(),
  expressAvailable: boolean().notNull(),
  notice: text(),
});

export const inProvince = {
  provinceId: text()
    .$type<ProvinceId>()
    .notNull()
    .references(() => provinces.id),
};

export const images = pgTable('images', {
  id: text().primaryKey(),
  full: bytes().notNull(),
  small: bytes().notNull(),
});

export const categories = pgTable('categories', {
  id: text().primaryKey(),
  nameEs: text().notNull(),
  nameEn: text().notNull(),
  sort: integer().notNull(),
  imageId: text().references(() => images.id),
});

export const products = pgTable(
  'products',
  {
    id: uuid().primaryKey(),
    ...sequenced,
    sku: text().notNull().unique(),
    categoryId: text()
      .notNull()
      .references(() => categories.id),
    nameEs: text().notNull(),
    nameEn: text().notNull(),
    descriptionEs: text().notNull(),
    descriptionEn: text().notNull(),
    unit: text().notNull(),
    priceEurCents: integer().notNull(),
    priceUsdCents: integer().notNull(),
    imageIds: text().array().notNull(),
    isCombo: boolean().notNull(),
    keepCold: boolean().notNull(),
    keywords: text().array().notNull(),
    active: boolean().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    check('products_have_prices', sql`${table.priceEurCents} > 0 and ${table.priceUsdCents} > 0`),
  ],
);

export const ofProduct = {
  productId: uuid()
    .notNull()
    .references(() => products.id),
};

export const productProvinces = pgTable(
  'product_provinces',
  { ...ofProduct, ...inProvince, inStock: boolean().notNull(), maxPerOrder: integer().notNull() },
  (table) => [primaryKey({ columns: [table.productId, table.provinceId] })],
);
