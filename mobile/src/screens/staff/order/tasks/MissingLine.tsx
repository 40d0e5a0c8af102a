import type { OrderItem } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../../../components/ui/Row';
import { Stepper } from '../../../../components/ui/Stepper';
import { Text } from '../../../../components/ui/Text';
import { useWording } from '../../../../i18n/wording';
import { layout } from '../../../../theme/layout';

interface Props {
  item: OrderItem;
  missingQty: number;
  onChange(missingQty: number): void;
}

export function MissingLine({ item, missingQty, onChange }: Props): ReactNode {
  const { t, nameOf } = useWording();
  return (
    <Row>
      <View style={layout.fill}>
        <Text>{nameOf(item)}</Text>
        <Text variant="small" color="textMuted">
          {t('staffOrders.missing.ordered', { unit: item.unit, qty: item.qty })}
        </Text>
      </View>
      <Stepper
        name={t('staffOrders.missing.counted', { name: nameOf(item) })}
        value={missingQty}
        min={item.missingQty}
        max={item.qty}
        onChange={onChange}
      />
    </Row>
  );
}
