import type { CartLine } from '@jabita/core/api/cart';
import { LIMITS } from '@jabita/core/limits';
import { priceIn } from '@jabita/core/pricing';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineProblemNotice } from '../../../components/catalog/LineProblemNotice';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { Stepper } from '../../../components/ui/Stepper';
import { Text } from '../../../components/ui/Text';
import { Thumbnail } from '../../../components/ui/Thumbnail';
import { useWording } from '../../../i18n/wording';
import { qtySet } from '../../../store/edits';
import { selectCurrency } from '../../../store/profile';
import { useAppDispatch, useAppSelector } from '../../../store/store';
import { layout } from '../../../theme/layout';
import { space } from '../../../theme/tokens';

export const CartLineCard = memo(function CartLineCard({ product, qty }: CartLine): ReactNode {
  const { t, money, nameOf } = useWording();
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectCurrency);
  const name = nameOf(product);
  const price = priceIn(currency, product);
  const setQty = (wanted: number): unknown => dispatch(qtySet({ product, qty: wanted }));

  return (
    <Card style={styles.card}>
      <Row gap="md" style={styles.top}>
        <Thumbnail url={product.imageUrls[0]} size="lg" />
        <Column gap="xs" style={layout.fill}>
          <Row gap="xs" style={styles.top}>
            <View style={layout.fill}>
              <Text variant="strong">{name}</Text>
              <Text variant="small" color="textMuted">
                {product.unit} · {money(price, currency)}
              </Text>
            </View>
            <IconButton
              icon="trash-outline"
              color="textMuted"
              label={t('cart.remove', { name })}
              onPress={() => setQty(0)}
              style={styles.remove}
            />
          </Row>
          <Row spread wrap gap="xs">
            <Text variant="section" color="link">
              {money(price * qty, currency)}
            </Text>
            <Stepper name={name} value={qty} min={1} max={LIMITS.lineQty} onChange={setQty} />
          </Row>
        </Column>
      </Row>
      <LineProblemNotice line={{ product, qty }} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.md },
  top: { alignItems: 'flex-start' },
  // Away from the "+" below it.
  remove: { marginTop: -space.sm, marginBottom: space.sm },
});
