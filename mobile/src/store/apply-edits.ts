import type { CartLine, Favorite } from '@jabita/core/api/cart';
import type { CartEdit, FavoriteEdit } from './edits';

export function qtyAfter(lines: CartLine[], { product, qty, isFromVisitor }: CartEdit): number {
  const saved = lines.find((line) => line.product.id === product.id);
  return isFromVisitor && saved ? Math.max(saved.qty, qty) : qty;
}

export function withCartEdit(lines: CartLine[], edit: CartEdit): CartLine[] {
  const edited = { product: edit.product, qty: qtyAfter(lines, edit) };
  const byProduct = new Map(lines.map((line) => [line.product.id, line])).set(
    edit.product.id,
    edited,
  );
  return [...byProduct.values()].filter((line) => line.qty > 0);
}

export function withFavoriteEdit(
  favorites: Favorite[],
  { product, isFavorite }: FavoriteEdit,
): Favorite[] {
  const others = favorites.filter((favorite) => favorite.product.id !== product.id);
  return isFavorite ? [{ product }, ...others] : others;
}
