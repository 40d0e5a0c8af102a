import type { Product } from '@jabita/core/api/catalog';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useCartLine } from '../../hooks/use-cart-line';
import { useWording } from '../../i18n/wording';
import { selectLimit, selectProvinceName } from '../../store/catalog';
import { useAppSelector } from '../../store/store';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { opacity, pictureSize, space } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { Thumbnail } from '../ui/Thumbnail';
import { CartStepper } from './CartStepper';
import { HeartButton } from './HeartButton';
import { LineProblemNotice } from './LineProblemNotice';
import { Price } from './Price';

/** A price beside an open stepper. On a narrow phone the picture gives way to it. */
const DETAILS_WIDTH = 200;

export const ListedProduct = memo(function ListedProduct({
  product,
}: {
  product: Product;
}): ReactNode {
  const styles = useStyles();
  const { t, nameOf } = useWording();
  const navigation = useAppNavigation();
  const line = useCartLine(product);
  const missingIn = useAppSelector((state) =>
    selectLimit(state, product) > 0 ? null : selectProvinceName(state),
  );
  const isOnSale = missingIn === null;
  const open = (): void => navigation.navigate('Product', { productId: product.id });

  return (
    <Card style={[styles.card, !isOnSale && styles.greyed]}>
      <Row gap="md" style={styles.fromTop}>
        <Tappable aria-hidden tabIndex={-1} onPress={open} style={styles.pictureFrame}>
          <Thumbnail url={product.imageUrls[0]} size="fill" style={!isOnSale && styles.faded} />
        </Tappable>
        <View style={styles.details}>
          <Row gap="xs" style={styles.fromTop}>
            <Tappable onPress={open} style={layout.fill}>
              <Text variant="strong" color={isOnSale ? 'text' : 'textMuted'}>
                {nameOf(product)}
              </Text>
              <Text variant="small" color="textMuted">
                {product.unit}
              </Text>
            </Tappable>
            <HeartButton product={product} style={styles.heart} />
          </Row>
          {isOnSale ? (
            <Row wrap gap="xs" style={styles.buying}>
              <Price product={product} style={styles.price} />
              <CartStepper line={line} />
            </Row>
          ) : (
            <Text variant="label" color="textSoft" style={styles.stock}>
              {t('shop.unavailable', { province: missingIn })}
            </Text>
          )}
        </View>
      </Row>
      {isOnSale && line.qty > 0 && <LineProblemNotice line={line} />}
    </Card>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { padding: space.md },
  greyed: { backgroundColor: colors.page },
  faded: { opacity: opacity.disabled, filter: 'grayscale(1)' },
  fromTop: { alignItems: 'flex-start' },
  pictureFrame: { width: pictureSize.xl, flexShrink: 1 },
  details: { width: DETAILS_WIDTH, flexGrow: 1 },
  heart: { marginTop: -space.sm },
  buying: { justifyContent: 'flex-end' },
  price: { flexGrow: 1 },
  stock: { marginTop: space.sm },
}));
