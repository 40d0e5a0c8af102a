import type { CartLine } from '@jabita/core/api/cart';
import type { Product } from '@jabita/core/api/catalog';
import { selectQty } from '../store/cart';
import { useAppSelector } from '../store/store';

/** With a quantity of 0 while it is not in the cart. Other lines' changes cause no render. */
export function useCartLine(product: Product): CartLine {
  return { product, qty: useAppSelector((state) => selectQty(state, product.id)) };
}
