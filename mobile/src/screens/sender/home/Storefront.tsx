import type { Product } from '@jabita/core/api/catalog';
import { memo, startTransition, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet, View, type ListRenderItem } from 'react-native';
import { EmptyProvince } from '../../../components/catalog/EmptyProvince';
import { ListedProduct } from '../../../components/catalog/ListedProduct';
import { PullToRefresh } from '../../../components/states/PullToRefresh';
import { useOnSale } from '../../../hooks/use-on-sale';
import { useSearch } from '../../../hooks/use-search';
import type { Catalog } from '../../../store/catalog-api';
import { layout, pageContent } from '../../../theme/layout';
import { space } from '../../../theme/tokens';
import { Folded } from './Folded';
import { Greeting } from './Greeting';
import { Highlights } from './Highlights';
import { ProductSearchBox } from './ProductSearchBox';
import { SearchOutcome } from './SearchOutcome';
import { Shelf } from './Shelf';
import { shelvesOf } from './shelves';
import { useResultsInView } from './use-results-in-view';

const SHELVES_AT_A_TIME = 2;

interface Props {
  catalog: Catalog;
  refetch(): unknown;
}

/** A result goes by its place, so that a keystroke refills the rows instead of mounting others. */
const keyOf = (_product: Product, place: number): string => String(place);

const renderResult: ListRenderItem<Product> = ({ item }) => (
  <View style={[layout.column, styles.entry]}>
    <ListedProduct product={item} />
  </View>
);

/**
 * The list's rows are search results. The shelves come as the page scrolls, and stand in its
 * header with the search box, so that a search unmounts neither.
 */
export const Storefront = memo(function Storefront({ catalog, refetch }: Props): ReactNode {
  const { categories, products } = catalog;
  const [sought, setSought] = useState('');
  const matches = useSearch(products, sought);
  const found = useOnSale(matches);
  const onSale = useOnSale(products);
  const shelves = useMemo(() => shelvesOf(categories, onSale), [categories, onSale]);
  const results = useResultsInView(sought, found);
  const [shelfCount, setShelfCount] = useState(SHELVES_AT_A_TIME);
  const addShelves = (): void =>
    startTransition(() => setShelfCount(shelfCount + SHELVES_AT_A_TIME));
  const list = useRef<FlatList<Product>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sought]);

  const header = (
    <>
      <Greeting />
      <View style={[pageContent, styles.header]}>
        <ProductSearchBox onSearch={setSought} />
        {matches && <SearchOutcome count={found.length} />}
      </View>
      <Folded when={matches !== undefined}>
        <View style={[pageContent, styles.header, styles.highlights]}>
          <Highlights categories={categories} onSale={onSale} />
          {onSale.length === 0 && <EmptyProvince />}
        </View>
        {shelves.slice(0, shelfCount).map((category) => (
          <View key={category.id} style={[layout.column, styles.entry]}>
            <Shelf category={category} />
          </View>
        ))}
      </Folded>
    </>
  );

  return (
    <FlatList
      ref={list}
      data={results}
      keyExtractor={keyOf}
      renderItem={renderResult}
      ListHeaderComponent={header}
      initialNumToRender={5}
      maxToRenderPerBatch={3}
      windowSize={3}
      onEndReached={matches ? undefined : addShelves}
      onEndReachedThreshold={0.5}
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
  highlights: { paddingTop: space.md },
  entry: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
