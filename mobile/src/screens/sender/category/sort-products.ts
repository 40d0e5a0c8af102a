import type { Product } from '@jabita/core/api/catalog';
import type { Currency } from '@jabita/core/money';
import { nameIn, type Language } from '@jabita/core/preferences';
import { priceIn } from '@jabita/core/pricing';
import { fold } from '@jabita/core/text';

export const SORTS = ['cheapest', 'dearest', 'name'] as const;
export type Sort = (typeof SORTS)[number];

export function sortProducts(
  products: Product[],
  sort: Sort,
  language: Language,
  currency: Currency,
): Product[] {
  if (sort === 'name') {
    // Hermes's `localeCompare` is too slow for thousands of names.
    return products
      .map((product) => ({ product, name: fold(nameIn(language, product)) }))
      .sort((a, b) => Number(a.name > b.name) - Number(a.name < b.name))
      .map(({ product }) => product);
  }
  const direction = sort === 'cheapest' ? 1 : -1;
  return [...products].sort((a, b) => direction * (priceIn(currency, a) - priceIn(currency, b)));
}
