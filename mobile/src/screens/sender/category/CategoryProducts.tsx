import type { Product } from '@jabita/core/api/catalog';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyProvince } from '../../../components/catalog/EmptyProvince';
import { ProductList } from '../../../components/catalog/ProductList';
import { Signpost } from '../../../components/states/Signpost';
import { useOnSale } from '../../../hooks/use-on-sale';
import { useWording } from '../../../i18n/wording';
import { selectCurrency } from '../../../store/profile';
import { useAppSelector } from '../../../store/store';
import { space } from '../../../theme/tokens';
import type { Query } from '../../../types/query';
import { CART_BAR_OVERLAP } from './CartBar';
import { sortProducts, type Sort } from './sort-products';

interface Props {
  query: Query;
  products: Product[];
  /** Left out, every category is shown. */
  categoryId?: string;
  sort: Sort;
  onShowAll(): void;
}

export function CategoryProducts({
  query,
  products,
  categoryId,
  sort,
  onShowAll,
}: Props): ReactNode {
  const { t, language } = useWording();
  const currency = useAppSelector(selectCurrency);
  const onSale = useOnSale(products);
  const shown = useMemo(() => {
    const inCategory = onSale.filter((product) => !categoryId || product.categoryId === categoryId);
    return sortProducts(inCategory, sort, language, currency);
  }, [onSale, categoryId, sort, language, currency]);

  const emptyCategory = (
    <Signpost
      icon="basket-outline"
      title={t('shop.emptyCategory')}
      action={{ label: t('shop.seeProducts'), onPress: onShowAll }}
    />
  );

  return (
    <ProductList
      // Another category or order starts at the top.
      key={`${categoryId}/${sort}`}
      products={shown}
      query={query}
      empty={categoryId ? emptyCategory : <EmptyProvince />}
      contentStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 0, paddingBottom: CART_BAR_OVERLAP + space.md },
});
