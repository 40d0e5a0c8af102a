import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BrowseInstead } from '../../../components/catalog/BrowseInstead';
import { HeartButton } from '../../../components/catalog/HeartButton';
import { Loaded } from '../../../components/states/Loaded';
import { Pending } from '../../../components/states/Pending';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { useWording } from '../../../i18n/wording';
import { selectProductsById } from '../../../store/catalog';
import { useCatalogQuery } from '../../../store/catalog-api';
import { useAppSelector } from '../../../store/store';
import { space } from '../../../theme/tokens';
import type { ScreenProps } from '../../../types/routes';
import { ProductFooter } from './ProductFooter';
import { ProductPage } from './ProductPage';

export function ProductScreen({ route }: ScreenProps<'Product'>): ReactNode {
  const { t } = useWording();
  const query = useCatalogQuery();
  const product = useAppSelector((state) => selectProductsById(state)?.get(route.params.productId));

  // A link may be newer than the saved catalog: only a fresh one can say that the product is gone.
  const missing =
    query.isFetching || query.error ? (
      <Pending query={query} />
    ) : (
      <BrowseInstead
        icon="bag-remove-outline"
        title={t('shop.gone')}
        message={t('shop.goneAdvice')}
      />
    );

  return (
    <Screen footer={product && <ProductFooter product={product} />}>
      <TopBar>{product && <HeartButton product={product} style={styles.heart} />}</TopBar>
      <Loaded query={query}>
        {({ categories }) =>
          product ? <ProductPage product={product} categories={categories} /> : missing
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ heart: { marginRight: -space.sm } });
