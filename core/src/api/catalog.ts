import * as z from 'zod/mini';
import { PAYMENT_METHODS } from '../payment-methods';
import { cents, currency, id, provinceId, text } from './fields';

export const shopConfig = z.object({
  paymentMethods: z.record(currency, z.array(z.enum(PAYMENT_METHODS))),
  supportWhatsapp: z.nullable(z.string()),
});
export type ShopConfig = z.output<typeof shopConfig>;

export const province = z.object({
  id: provinceId,
  name: z.string(),
  active: z.boolean(),
  expressAvailable: z.boolean(),
  notice: z.nullable(z.string()),
});
export type Province = z.output<typeof province>;

export const category = z.object({
  id: z.string(),
  nameEs: z.string(),
  nameEn: z.string(),
  sort: z.int(),
  imageUrl: z.nullable(z.string()),
});
export type Category = z.output<typeof category>;

export const product = z.object({
  id,
  sku: z.string(),
  categoryId: z.string(),
  nameEs: z.string(),
  nameEn: z.string(),
  descriptionEs: z.string(),
  descriptionEn: z.string(),
  unit: z.string(),
  priceEurCents: cents,
  priceUsdCents: cents,
  imageUrls: z.array(z.string()),
  isCombo: z.boolean(),
  keepCold: z.boolean(),
  keywords: z.array(z.string()),
  active: z.boolean(),
  /** Lists only the provinces that have the product in stock. */
  maxPerOrder: z.partialRecord(provinceId, z.int()),
});
export type Product = z.output<typeof product>;

export const productsQuery = z.object({
  province: z.optional(z.union([provinceId, z.literal('')])),
  category: z.optional(text(80)),
});
export type ProductsQuery = z.output<typeof productsQuery>;
