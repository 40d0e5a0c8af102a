import type { Product } from '@jabita/core/api/catalog';
import type { ReactNode } from 'react';
import { LineProblemNotice } from '../../../components/catalog/LineProblemNotice';
import { useCartLine } from '../../../hooks/use-cart-line';

/** Stands under the shelf, since a tile has no room for it. */
export function ShelfProblem({ product }: { product: Product }): ReactNode {
  const line = useCartLine(product);
  return line.qty > 0 && <LineProblemNotice line={line} />;
}
