import type { CartLine } from '@jabita/core/api/cart';
import type { Product } from '@jabita/core/api/catalog';
import { lineProblem } from '@jabita/core/cart';
import { subtotalOf, unitsIn } from '@jabita/core/pricing';
import { createSelector } from '@reduxjs/toolkit';
import { withCartEdit, withFavoriteEdit } from './apply-edits';
import { cartApi } from './cart-api';
import { selectProductsById, selectProvinceId } from './catalog';
import { selectCurrency } from './profile';
import type { State } from './store';

const selectCartEntry = cartApi.endpoints.cart.select();
const selectFavoritesEntry = cartApi.endpoints.favorites.select();

/** The catalog's word on a product. One that it no longer lists is withdrawn from sale. */
function asListed(product: Product, listed: Map<string, Product> | undefined): Product {
  return listed ? (listed.get(product.id) ?? { ...product, active: false }) : product;
}

export const selectCartLines = createSelector(
  [
    (state: State) => selectCartEntry(state).data,
    (state: State) => state.edits.cart,
    selectProductsById,
  ],
  (saved, edits, listed): CartLine[] =>
    Object.values(edits)
      .reduce(withCartEdit, saved ?? [])
      .map(({ product, qty }) => ({ product: asListed(product, listed), qty })),
);

export const selectFlaggedLines = createSelector(
  [selectCartLines, selectProvinceId],
  (lines, provinceId): CartLine[] => lines.filter((line) => lineProblem(provinceId, line)),
);

export function selectQty(state: State, productId: string): number {
  return selectCartLines(state).find((line) => line.product.id === productId)?.qty ?? 0;
}

export function selectCartUnits(state: State): number {
  return unitsIn(selectCartLines(state));
}

export function selectSubtotal(state: State): number {
  return subtotalOf(selectCartLines(state), selectCurrency(state));
}

export const selectFavorites = createSelector(
  [
    (state: State) => selectFavoritesEntry(state).data,
    (state: State) => state.edits.favorites,
    selectProductsById,
  ],
  (saved, edits, listed): Product[] =>
    Object.values(edits)
      .reduce(withFavoriteEdit, saved ?? [])
      .map(({ product }) => asListed(product, listed)),
);

export function selectIsFavorite(state: State, productId: string): boolean {
  return selectFavorites(state).some((product) => product.id === productId);
}
