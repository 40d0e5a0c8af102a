import type { Product } from '@jabita/core/api/catalog';
import type { ReactNode } from 'react';
import { CartStepper } from '../../../components/catalog/CartStepper';
import { LineProblemNotice } from '../../../components/catalog/LineProblemNotice';
import { ViewCartButton } from '../../../components/catalog/ViewCartButton';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Row';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useCartLine } from '../../../hooks/use-cart-line';
import { useIsCramped } from '../../../hooks/use-is-cramped';
import { useWording } from '../../../i18n/wording';
import { selectLimit } from '../../../store/catalog';
import { qtySet } from '../../../store/edits';
import { useAppDispatch, useAppSelector } from '../../../store/store';
import { layout } from '../../../theme/layout';

export function ProductFooter({ product }: { product: Product }): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isCramped = useIsCramped();
  const line = useCartLine(product);
  const isOnSale = useAppSelector((state) => selectLimit(state, product) > 0);

  if (line.qty === 0) {
    return isOnSale ? (
      <Button
        icon="cart-outline"
        label={t('shop.addToCart')}
        onPress={() => dispatch(qtySet({ product, qty: 1 }))}
      />
    ) : (
      <Button
        kind="secondary"
        label={t('shop.seeSimilar')}
        onPress={() => navigation.navigate('Category', { categoryId: product.categoryId })}
      />
    );
  }
  return (
    <>
      <LineProblemNotice line={line} />
      {isOnSale && (
        <Row gap="md">
          <CartStepper line={line} />
          <ViewCartButton label={t('shop.viewCart')} hideTotal={isCramped} style={layout.fill} />
        </Row>
      )}
    </>
  );
}
