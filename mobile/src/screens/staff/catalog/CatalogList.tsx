import type { StaffProduct } from '@jabita/core/api/staff-catalog';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { PullToRefresh } from '../../../components/states/PullToRefresh';
import { Signpost } from '../../../components/states/Signpost';
import { Column } from '../../../components/ui/Column';
import { SearchBox } from '../../../components/ui/SearchBox';
import { listContent, SPACED_ROWS } from '../../../components/ui/spaced-rows';
import { useWording } from '../../../i18n/wording';
import type { Query } from '../../../types/query';
import { CatalogRow } from './CatalogRow';
import { CatalogTools } from './CatalogTools';
import { useFoundProducts } from './use-found-products';
import { ViewPicker } from './ViewPicker';

export interface Editing {
  openId?: string;
  /** With no id, starts a new product. */
  onEdit(productId?: string): void;
}

interface Props extends Editing {
  products: StaffProduct[];
  query: Query;
}

const UNFILTERED = { typed: '', view: 'all' };

export function CatalogList({ products, query, openId, onEdit }: Props): ReactNode {
  const { t } = useWording();
  const [{ typed, view }, setFilter] = useState(UNFILTERED);

  const header = (
    <Column gap="md">
      <CatalogTools />
      <SearchBox
        label={t('staffCatalog.search')}
        placeholder={t('staffCatalog.searchBy')}
        value={typed}
        onChangeText={(text) => setFilter({ typed: text, view })}
      />
      <ViewPicker
        products={products}
        view={view}
        onChange={(chosen) => setFilter({ typed, view: chosen })}
      />
    </Column>
  );

  const empty =
    products.length > 0 ? (
      <Signpost
        icon="search"
        title={t('staffCatalog.nothingFound')}
        action={{ label: t('staffCatalog.showAll'), onPress: () => setFilter(UNFILTERED) }}
      />
    ) : (
      <Signpost
        icon="pricetags-outline"
        title={t('staffCatalog.empty')}
        message={t('staffCatalog.emptyDetail')}
        action={{ label: t('staffCatalog.editor.create'), onPress: () => onEdit() }}
      />
    );

  return (
    <FlatList
      {...SPACED_ROWS}
      data={useFoundProducts(products, typed, view)}
      renderItem={({ item }) => (
        <CatalogRow product={item} isOpen={item.id === openId} onEdit={onEdit} />
      )}
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh query={query} />}
      contentContainerStyle={listContent}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
    />
  );
}
