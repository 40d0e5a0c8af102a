import { memo, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useWording } from '../../../i18n/wording';
import { layout } from '../../../theme/layout';
import { space } from '../../../theme/tokens';
import { ShelfProblem } from './ShelfProblem';
import { ShelfTile } from './ShelfTile';
import type { StockedCategory } from './shelves';
import { useTileLayout } from './use-tile-layout';

export const Shelf = memo(function Shelf({ category }: { category: StockedCategory }): ReactNode {
  const { t, nameOf } = useWording();
  const navigation = useAppNavigation();
  const tiles = useTileLayout();
  const products = category.products.slice(0, tiles.count);
  const name = nameOf(category);

  return (
    <Column gap="xs">
      <Row>
        <Text variant="section" role="heading" style={layout.fill}>
          {name}
        </Text>
        <Button
          kind="quiet"
          label={t('shop.seeAll')}
          aria-label={t('shop.seeAllOf', { name })}
          onPress={() => navigation.navigate('Category', { categoryId: category.id })}
        />
      </Row>
      <FlatList
        horizontal
        data={products}
        renderItem={({ item }) => <ShelfTile product={item} width={tiles.width} />}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        windowSize={2}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.shelf}
        contentContainerStyle={styles.tiles}
      />
      {products.map((product) => (
        <ShelfProblem key={product.id} product={product} />
      ))}
    </Column>
  );
});

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -space.lg },
  tiles: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.xs },
});
