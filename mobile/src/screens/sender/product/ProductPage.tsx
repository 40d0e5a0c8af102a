import type { Category, Product } from '@jabita/core/api/catalog';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Price } from '../../../components/catalog/Price';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { pageContent } from '../../../theme/layout';
import { DescriptionCard } from './DescriptionCard';
import { ProductPictures } from './ProductPictures';
import { ProductPills } from './ProductPills';

interface Props {
  product: Product;
  categories: Category[];
}

export const ProductPage = memo(function ProductPage({ product, categories }: Props): ReactNode {
  const { nameOf } = useWording();
  const category = categories.find(({ id }) => id === product.categoryId);

  return (
    <ScrollView tabIndex={0}>
      <ProductPictures product={product} />
      <View style={pageContent}>
        <Column gap="xs">
          {category && (
            <Text variant="label" color="textMuted" style={styles.category}>
              {nameOf(category)}
            </Text>
          )}
          <Text variant="title" role="heading">
            {nameOf(product)}
          </Text>
          <Row wrap gap="md">
            <Price product={product} variant="title" />
            <Text color="textMuted">{product.unit}</Text>
          </Row>
        </Column>
        <ProductPills product={product} />
        <DescriptionCard product={product} />
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({ category: { textTransform: 'uppercase' } });
