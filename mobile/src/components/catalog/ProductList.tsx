import type { Product } from '@jabita/core/api/catalog';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, type ListRenderItem, type ViewStyle } from 'react-native';
import type { Query } from '../../types/query';
import { PullToRefresh } from '../states/PullToRefresh';
import { listContent, SPACED_ROWS } from '../ui/spaced-rows';
import { ListedProduct } from './ListedProduct';

interface Props {
  products: Product[];
  /** What a pull refreshes. */
  query: Pick<Query, 'refetch'>;
  empty: ReactElement;
  contentStyle?: ViewStyle;
}

const renderRow: ListRenderItem<Product> = ({ item }) => <ListedProduct product={item} />;

export function ProductList({ products, query, empty, contentStyle }: Props): ReactNode {
  return (
    <FlatList
      {...SPACED_ROWS}
      data={products}
      renderItem={renderRow}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={7}
      ListEmptyComponent={empty}
      refreshControl={<PullToRefresh query={query} />}
      contentContainerStyle={[listContent, styles.content, contentStyle]}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
