import type { StaffProduct } from '@jabita/core/api/staff-catalog';
import { useDeferredValue, useMemo } from 'react';
import { useSearch } from '../../../hooks/use-search';

/** Besides these, each category's id is a view. */
export const VIEWS = ['all', 'hidden', 'soldOut'] as const;

export function provincesWith(product: StaffProduct): number {
  return Object.keys(product.maxPerOrder).length;
}

export function inView(products: StaffProduct[], view: string): StaffProduct[] {
  if (view === 'all') return products;
  if (view === 'hidden') return products.filter(({ active }) => !active);
  if (view === 'soldOut') return products.filter((product) => provincesWith(product) === 0);
  return products.filter(({ categoryId }) => categoryId === view);
}

/** The product with that very SKU comes first, then those found by name, then by part of a SKU. */
export function useFoundProducts(
  products: StaffProduct[],
  typed: string,
  view: string,
): StaffProduct[] {
  const words = useDeferredValue(typed.trim().toLowerCase());
  const byName = useSearch(products, words);

  return useMemo(() => {
    if (!byName) return inView(products, view);
    const bySku = products.filter(({ sku }) => sku.toLowerCase().includes(words));
    const exact = bySku.filter(({ sku }) => sku.length === words.length);
    return inView([...new Set([...exact, ...byName, ...bySku])], view);
  }, [products, byName, words, view]);
}
