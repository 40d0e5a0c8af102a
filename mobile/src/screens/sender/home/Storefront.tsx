import type { Product } from '@jabita/core/api/catalog';
import { memo, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet, View, type ListRenderItem } from 'react-native';
import { EmptyProvince } from '../../../components/catalog/EmptyProvince';
import { ProductRow } from '../../../components/catalog/ProductRow';
import { PullToRefresh } from '../../../components/states/PullToRefresh';
import { useOnSale } from '../../../hooks/use-on-sale';
import { useSearch } from '../../../hooks/use-search';
import type { Catalog } from '../../../store/catalog-api';
import { layout, pageContent } from '../../../theme/layout';
import { space } from '../../../theme/tokens';
import { Greeting } from './Greeting';
import { Highlights } from './Highlights';
import { ProductSearchBox } from './ProductSearchBox';
import { SearchOutcome } from './SearchOutcome';
import { Shelf } from './Shelf';
import { shelvesOf, type StockedCategory } from './shelves';

type Entry = StockedCategory | Product;

interface Props {
  catalog: Catalog;
  refetch(): unknown;
}

const renderEntry: ListRenderItem<Entry> = ({ item }) => (
  <View style={[layout.column, styles.entry]}>
    {'products' in item ? <Shelf category={item} /> : <ProductRow product={item} />}
  </View>
);

/** Shelves and search results take turns in one list, so that the search box keeps its focus. */
export const Storefront = memo(function Storefront({ catalog, refetch }: Props): ReactNode {
  const { categories, products } = catalog;
  const [sought, setSought] = useState('');
  const matches = useSearch(products, sought);
  const found = useOnSale(matches);
  const onSale = useOnSale(products);
  const shelves = useMemo(() => shelvesOf(categories, onSale), [categories, onSale]);
  const list = useRef<FlatList<Entry>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sought]);

  const header = (
    <>
      <Greeting />
      <View style={[pageContent, styles.header]}>
        <ProductSearchBox onSearch={setSought} />
        {matches && <SearchOutcome count={found.length} />}
        <View style={matches && styles.hidden}>
          <Highlights categories={categories} onSale={onSale} />
          {onSale.length === 0 && <EmptyProvince />}
        </View>
      </View>
    </>
  );

  return (
    <FlatList<Entry>
      ref={list}
      data={matches ? found : shelves}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      initialNumToRender={matches ? 5 : 2}
      maxToRenderPerBatch={matches ? 4 : 1}
      windowSize={3}
      // On Android, clipping takes the focus from a field in the header.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      // The web takes any scroll for a drag, even one caused by a shorter list.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      refreshControl={<PullToRefresh query={{ refetch }} />}
    />
  );
});

const styles = StyleSheet.create({
  header: { paddingBottom: 0 },
  hidden: { display: 'none' },
  entry: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
