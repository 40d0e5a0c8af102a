import type { Order } from '@jabita/core/api/orders';
import { unitsIn } from '@jabita/core/pricing';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../i18n/wording';
import { pictureSize } from '../../theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Thumbnail } from '../ui/Thumbnail';

const MOST_PICTURES = 4;

/** An order's first pictures, its size and its total, with a chevron for where a tap leads. */
export function OrderGlance({ order, chevron }: { order: Order; chevron: IconName }): ReactNode {
  const { t, money } = useWording();
  return (
    <Row>
      <Row wrap style={styles.pictures}>
        {order.items.slice(0, MOST_PICTURES).map(({ productId, imageUrl }) => (
          <Thumbnail key={productId} url={imageUrl} />
        ))}
      </Row>
      <View style={styles.amounts}>
        <Text variant="small" color="textMuted">
          {t('order.products', { count: unitsIn(order.items) })}
        </Text>
        <Text variant="section">{money(order.totalCents, order.currency)}</Text>
      </View>
      <Icon name={chevron} color="textMuted" />
    </Row>
  );
}

const styles = StyleSheet.create({
  // A picture that does not fit wraps out of sight, whole.
  pictures: { flex: 1, height: pictureSize.md, overflow: 'hidden' },
  amounts: { alignItems: 'flex-end' },
});
