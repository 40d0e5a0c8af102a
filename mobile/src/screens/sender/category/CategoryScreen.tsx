import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CategoryChips } from '../../../components/catalog/CategoryChips';
import { Loaded } from '../../../components/states/Loaded';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { useWording } from '../../../i18n/wording';
import { useCatalogQuery } from '../../../store/catalog-api';
import { pageContent } from '../../../theme/layout';
import { space } from '../../../theme/tokens';
import type { ScreenProps } from '../../../types/routes';
import { CartBar } from './CartBar';
import { CategoryProducts } from './CategoryProducts';
import type { Sort } from './sort-products';
import { SortButton } from './SortButton';

export function CategoryScreen({ route, navigation }: ScreenProps<'Category'>): ReactNode {
  const { t, nameOf } = useWording();
  const query = useCatalogQuery();
  const [sort, setSort] = useState<Sort>('cheapest');
  const category = query.currentData?.categories.find(({ id }) => id === route.params?.categoryId);
  const choose = useCallback(
    (categoryId?: string) => navigation.setParams({ categoryId }),
    [navigation],
  );

  return (
    <Screen>
      <TopBar title={category ? nameOf(category) : t('screens.Category')}>
        <SortButton sort={sort} onChange={setSort} />
      </TopBar>
      <Loaded query={query}>
        {({ categories, products }) => (
          <>
            <View style={[pageContent, styles.chips]}>
              <CategoryChips
                isFilter
                categories={categories}
                chosenId={category?.id}
                onChoose={choose}
              />
            </View>
            <CategoryProducts
              query={query}
              products={products}
              categoryId={category?.id}
              sort={sort}
              onShowAll={() => choose()}
            />
            <CartBar />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ chips: { paddingVertical: space.md } });
