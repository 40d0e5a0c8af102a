import type { Product } from '@jabita/core/api/catalog';
import { LIMITS } from '@jabita/core/limits';
import type { ReactNode } from 'react';
import { Pill } from '../../../components/ui/Pill';
import { Row } from '../../../components/ui/Row';
import { useWording } from '../../../i18n/wording';
import { selectLimit, selectProvinceName } from '../../../store/catalog';
import { useAppSelector } from '../../../store/store';

export function ProductPills({ product }: { product: Product }): ReactNode {
  const { t } = useWording();
  const province = useAppSelector(selectProvinceName);
  const limit = useAppSelector((state) => selectLimit(state, product));
  return (
    <Row wrap>
      {limit > 0 ? (
        <Pill tone="success" icon="checkmark-circle" label={t('shop.available', { province })} />
      ) : (
        <Pill tone="danger" icon="close-circle" label={t('shop.unavailable', { province })} />
      )}
      {product.keepCold && <Pill icon="snow" label={t('order.keepCold')} />}
      {limit > 0 && limit < LIMITS.lineQty && (
        <Pill tone="neutral" label={t('shop.perOrder', { limit })} />
      )}
    </Row>
  );
}
