import type { OrderItem } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { Row } from '../../../../components/ui/Row';
import { Stepper } from '../../../../components/ui/Stepper';
import { TitleAndDetail } from '../../../../components/ui/TitleAndDetail';
import { useWording } from '../../../../i18n/wording';

interface Props {
  item: OrderItem;
  missingQty: number;
  onChange(missingQty: number): void;
}

export function MissingLine({ item, missingQty, onChange }: Props): ReactNode {
  const { t, nameOf } = useWording();
  return (
    <Row>
      <TitleAndDetail
        variant="body"
        title={nameOf(item)}
        detail={t('staffOrders.missing.ordered', { unit: item.unit, qty: item.qty })}
      />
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
