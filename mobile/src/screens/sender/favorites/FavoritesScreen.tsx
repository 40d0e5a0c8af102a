import type { ReactNode } from 'react';
import { BrowseInstead } from '../../../components/catalog/BrowseInstead';
import { ProductList } from '../../../components/catalog/ProductList';
import { Loaded } from '../../../components/states/Loaded';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { useWording } from '../../../i18n/wording';
import { selectFavorites } from '../../../store/cart';
import { useFavoritesQuery } from '../../../store/cart-api';
import { useCatalogQuery } from '../../../store/catalog-api';
import { useAppSelector } from '../../../store/store';

export function FavoritesScreen(): ReactNode {
  const { t } = useWording();
  const saved = useFavoritesQuery();
  const catalog = useCatalogQuery();
  const favorites = useAppSelector(selectFavorites);
  // Stock and prices come from the catalog, so it is refreshed too.
  const query = { ...saved, refetch: () => Promise.all([saved.refetch(), catalog.refetch()]) };
  const empty = (
    <BrowseInstead
      icon="heart-outline"
      title={t('shop.noFavorites')}
      message={t('shop.favoritesAdvice')}
    />
  );

  return (
    <Screen>
      <TopBar isTab title={t('screens.Favorites')} />
      <Loaded query={query}>
        {() => <ProductList products={favorites} query={query} empty={empty} />}
      </Loaded>
    </Screen>
  );
}
