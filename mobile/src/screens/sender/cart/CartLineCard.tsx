import type { CartLine } from '@jabita/core/api/cart';
import { priceIn } from '@jabita/core/pricing';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CartStepper } from '../../../components/catalog/CartStepper';
import { LineProblemNotice } from '../../../components/catalog/LineProblemNotice';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Thumbnail } from '../../../components/ui/Thumbnail';
import { TitleAndDetail } from '../../../components/ui/TitleAndDetail';
import { useWording } from '../../../i18n/wording';
import { qtySet } from '../../../store/edits';
import { selectCurrency } from '../../../store/profile';
import { useAppDispatch, useAppSelector } from '../../../store/store';
import { layout } from '../../../theme/layout';
import { space } from '../../../theme/tokens';

export const CartLineCard = memo(function CartLineCard(line: CartLine): ReactNode {
  const { product, qty } = line;
  const { t, money, nameOf } = useWording();
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectCurrency);
  const name = nameOf(product);
  const price = priceIn(currency, product);

  return (
    <Card style={styles.card}>
      <Row gap="md" style={styles.top}>
        <Thumbnail url={product.imageUrls[0]} size="lg" />
        <Column gap="xs" style={layout.fill}>
          <Row gap="xs" style={styles.top}>
            <TitleAndDetail title={name} detail={`${product.unit} · ${money(price, currency)}`} />
            <IconButton
              icon="trash-outline"
              color="textMuted"
              label={t('cart.remove', { name })}
              onPress={() => dispatch(qtySet({ product, qty: 0 }))}
              style={styles.remove}
            />
          </Row>
          <Row wrap gap="xs" style={styles.bottom}>
            <Text variant="section" color="link" style={styles.total}>
              {money(price * qty, currency)}
            </Text>
            <CartStepper line={line} min={1} />
          </Row>
        </Column>
      </Row>
      <LineProblemNotice line={line} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.md },
  top: { alignItems: 'flex-start' },
  bottom: { justifyContent: 'flex-end' },
  total: { flexGrow: 1 },
  // Away from the "+" below it.
  remove: { marginTop: -space.sm, marginBottom: space.sm },
});
