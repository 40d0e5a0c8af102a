import type { Category, Product } from '@jabita/core/api/catalog';

const SHELF_LENGTH = 8;

export interface StockedCategory extends Category {
  products: Product[];
}

/** The first products of each category that has any. Combos have the banner instead. */
export function shelvesOf(categories: Category[], onSale: Product[]): StockedCategory[] {
  const shelves = new Map<string, StockedCategory>(
    categories.map((category) => [category.id, { ...category, products: [] }]),
  );
  for (const product of onSale) {
    const shelved = shelves.get(product.categoryId)?.products;
    if (shelved && shelved.length < SHELF_LENGTH && !product.isCombo) shelved.push(product);
  }
  return [...shelves.values()].filter(({ products }) => products.length > 0);
}
