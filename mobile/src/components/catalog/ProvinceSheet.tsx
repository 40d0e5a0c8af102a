import { PROVINCE_IDS, PROVINCE_NAMES } from '@jabita/core/provinces';
import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { selectProvinceId } from '../../store/catalog';
import { selectCatalog } from '../../store/catalog-api';
import { chose } from '../../store/choices';
import { useAppDispatch, useAppSelector } from '../../store/store';
import { OptionSheet } from '../ui/OptionSheet';
import type { SheetProps } from '../ui/Sheet';

export function ProvinceSheet(sheet: Pick<SheetProps, 'visible' | 'onClose'>): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const chosenId = useAppSelector(selectProvinceId);
  const provinces = useAppSelector((state) => selectCatalog(state)?.provinces);
  const pausedIds = provinces?.filter(({ active }) => !active).map(({ id }) => id);

  return (
    <OptionSheet
      {...sheet}
      title={t('shop.whereTo')}
      options={PROVINCE_IDS.map((id) => ({
        value: id,
        label: PROVINCE_NAMES[id],
        detail: pausedIds?.includes(id) ? t('common.paused') : undefined,
      }))}
      value={chosenId}
      onChange={(provinceId) => dispatch(chose({ provinceId }))}
    />
  );
}
