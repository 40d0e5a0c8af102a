import {
  Fragment,
  memo,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { EmptyProvince } from '../../../components/catalog/EmptyProvince';
import { ProductRow } from '../../../components/catalog/ProductRow';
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
import { TOP_SHELVES, useEntries, type Entry } from './use-entries';

interface Props {
  catalog: Catalog;
  refetch(): unknown;
}

/** A result goes by its place, so that a keystroke refills the rows instead of mounting others. */
const keyOf = (entry: Entry, place: number): string =>
  'products' in entry ? entry.id : `#${place}`;

const renderEntry = ({ item }: { item: Entry }): ReactElement => (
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
  const entries = useEntries(sought, found, shelves);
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
      </View>
      <Folded when={matches !== undefined}>
        <View style={[pageContent, styles.header, styles.highlights]}>
          <Highlights categories={categories} onSale={onSale} />
          {onSale.length === 0 && <EmptyProvince />}
        </View>
        {shelves.slice(0, TOP_SHELVES).map((item) => (
          <Fragment key={item.id}>{renderEntry({ item })}</Fragment>
        ))}
      </Folded>
    </>
  );

  return (
    <FlatList<Entry>
      ref={list}
      data={entries}
      keyExtractor={keyOf}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      initialNumToRender={matches ? 5 : 1}
      maxToRenderPerBatch={matches ? 3 : 1}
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
  highlights: { paddingTop: space.md },
  entry: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
