import type { Product } from '@jabita/core/api/catalog';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CartStepper } from '../../../components/catalog/CartStepper';
import { Price } from '../../../components/catalog/Price';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Row';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { Thumbnail } from '../../../components/ui/Thumbnail';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useCartLine } from '../../../hooks/use-cart-line';
import { useWording } from '../../../i18n/wording';
import { layout } from '../../../theme/layout';
import { space } from '../../../theme/tokens';

interface Props {
  product: Product;
  width: number;
}

/** Once the product is in the cart, its price moves up beside the unit to make room for the stepper. */
export const ShelfTile = memo(function ShelfTile({ product, width }: Props): ReactNode {
  const { nameOf } = useWording();
  const navigation = useAppNavigation();
  const line = useCartLine(product);
  return (
    <Card style={[styles.tile, { width }]}>
      <Tappable
        onPress={() => navigation.navigate('Product', { productId: product.id })}
        style={styles.link}
      >
        <Thumbnail url={product.imageUrls[0]} size="fill" style={styles.picture} />
        <View style={styles.words}>
          <Text variant="label" numberOfLines={3}>
            {nameOf(product)}
          </Text>
          <Row gap="xs">
            <Text variant="small" color="textMuted" numberOfLines={1} style={layout.fill}>
              {product.unit}
            </Text>
            {line.qty > 0 && <Price product={product} variant="label" />}
          </Row>
        </View>
      </Tappable>
      <Row gap="xs" style={styles.buying}>
        {line.qty === 0 && <Price product={product} style={layout.fill} />}
        <CartStepper line={line} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: { gap: space.xs, padding: 0, overflow: 'hidden' },
  link: { flexGrow: 1 },
  picture: { aspectRatio: 1.1, borderRadius: 0 },
  words: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingTop: space.sm,
    paddingHorizontal: space.md,
  },
  buying: { justifyContent: 'flex-end', padding: space.md, paddingTop: 0 },
});
