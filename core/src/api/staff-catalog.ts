import * as z from 'zod/mini';
import { LIMITS } from '../limits';
import { product } from './catalog';
import { optionalNote, provinceId, requiredText, text, wholeNumber } from './fields';

const MAX_KEYWORDS = 40;
// A cart line has its own, lower limit, which applies as well.
const MAX_PER_ORDER = 999;

const stockLevel = z.strictObject({
  inStock: z.boolean(),
  maxPerOrder: wholeNumber(1, MAX_PER_ORDER),
});
export type StockLevel = z.output<typeof stockLevel>;

export const staffProduct = z.extend(product, {
  /** In the order of `imageUrls`. */
  imageIds: z.array(z.string()),
  /** Lists every province. */
  stock: z.record(provinceId, stockLevel),
});
export type StaffProduct = z.output<typeof staffProduct>;

const essentials = z.strictObject({
  sku: requiredText(LIMITS.nameChars),
  categoryId: requiredText(LIMITS.nameChars),
  nameEs: requiredText(LIMITS.nameChars),
  nameEn: requiredText(LIMITS.nameChars),
  unit: requiredText(LIMITS.nameChars),
  priceEurCents: wholeNumber(1, LIMITS.priceCents),
  priceUsdCents: wholeNumber(1, LIMITS.priceCents),
});

export const productChanges = z.partial(
  z.extend(essentials, {
    descriptionEs: text(LIMITS.descriptionChars),
    descriptionEn: text(LIMITS.descriptionChars),
    isCombo: z.boolean(),
    keepCold: z.boolean(),
    active: z.boolean(),
    // A spreadsheet parts keywords with "|".
    keywords: z
      .array(requiredText(LIMITS.nameChars).check(z.regex(/^[^|]*$/, 'invalid')))
      .check(z.maxLength(MAX_KEYWORDS)),
    /** The product's own pictures to keep, in their new order. */
    imageIds: z.array(z.string()).check(z.maxLength(LIMITS.productImages)),
    stock: z.partialRecord(provinceId, z.partial(stockLevel)),
  }),
);
export type ProductChanges = z.output<typeof productChanges>;

/** Unless it says otherwise, a new product is active and out of stock everywhere. */
export const newProduct = z.object({ ...productChanges.shape, ...essentials.shape });
export type NewProduct = z.output<typeof newProduct>;

export const provinceChanges = z.strictObject({
  active: z.optional(z.boolean()),
  expressAvailable: z.optional(z.boolean()),
  notice: optionalNote,
});
export type ProvinceChanges = z.output<typeof provinceChanges>;

export const importQuery = z.strictObject({
  dryRun: z.optional(z.stringbool({ truthy: ['true', '1'], falsy: ['false', '0', ''] })),
});

const importedProduct = z.object({
  row: z.int(),
  sku: z.string(),
  nameEs: z.string(),
  nameEn: z.string(),
  action: z.enum(['created', 'updated']),
  /** Columns and values as the export writes them. `from` is empty for a new product. */
  fields: z.array(z.object({ column: z.string(), from: z.string(), to: z.string() })),
});
export type ImportedProduct = z.output<typeof importedProduct>;

export const importResult = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** The first few hundred of the created and updated products. */
  changes: z.array(importedProduct),
  /** The file has a `pictures` column, which an upload never applies. */
  picturesIgnored: z.boolean(),
});
export type ImportResult = z.output<typeof importResult>;
