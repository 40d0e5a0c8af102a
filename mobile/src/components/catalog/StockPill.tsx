import type { Product } from '@jabita/core/api/catalog';
import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { selectLimit, selectProvinceName } from '../../store/catalog';
import { useAppSelector } from '../../store/store';
import { Pill } from '../ui/Pill';

export function StockPill({ product }: { product: Product }): ReactNode {
  const { t } = useWording();
  const province = useAppSelector(selectProvinceName);
  const limit = useAppSelector((state) => selectLimit(state, product));
  return limit > 0 ? (
    <Pill tone="success" icon="checkmark-circle" label={t('shop.available', { province })} />
  ) : (
    <Pill tone="neutral" label={t('shop.unavailable', { province })} />
  );
}
