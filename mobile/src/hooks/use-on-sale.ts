import type { Product } from '@jabita/core/api/catalog';
import { isAvailableIn } from '@jabita/core/cart';
import { useDeferredValue, useMemo } from 'react';
import { selectProvinceId } from '../store/catalog';
import { useAppSelector } from '../store/store';

/** Those that the province being shopped has in stock. A change of province does not wait for it. */
export function useOnSale(products: Product[] | undefined): Product[] {
  const provinceId = useDeferredValue(useAppSelector(selectProvinceId));
  return useMemo(
    () => products?.filter((product) => isAvailableIn(provinceId, product)) ?? [],
    [products, provinceId],
  );
}
