import type { Order } from '@jabita/core/api/orders';
import { unitsIn } from '@jabita/core/pricing';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '../../i18n/wording';
import { layout } from '../../theme/layout';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Thumbnail } from '../ui/Thumbnail';
import { TotalsList } from './TotalsList';

/** What was bought, at what price, and what of it never came. */
export function OrderLines({ order }: { order: Order }): ReactNode {
  const { t, money, nameOf } = useWording();
  const { items, currency } = order;
  return (
    <Column gap="md">
      {items.map((item) => (
        <Row key={item.productId} gap="md">
          <Thumbnail url={item.imageUrl} />
          <View style={layout.fill}>
            <Text>
              <Text variant="strong" color="link">
                {item.qty}×
              </Text>{' '}
              {nameOf(item)}
            </Text>
            <Text variant="small" color="textMuted">
              {item.keepCold ? `${item.unit} · ${t('order.keepCold')}` : item.unit}
            </Text>
            {item.missingQty > 0 && (
              <Text variant="label" color="danger">
                {t('order.missing', { count: item.missingQty })}
              </Text>
            )}
          </View>
          <Text variant="strong">{money(item.qty * item.unitPriceCents, currency)}</Text>
        </Row>
      ))}
      <Divider />
      <TotalsList totals={order} units={unitsIn(items)} currency={currency} />
    </Column>
  );
}
