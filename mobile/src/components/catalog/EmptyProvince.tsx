import { useState, type ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { selectProvinceName } from '../../store/catalog';
import { useAppSelector } from '../../store/store';
import { Signpost } from '../states/Signpost';
import { ProvinceSheet } from './ProvinceSheet';

export function EmptyProvince(): ReactNode {
  const { t } = useWording();
  const province = useAppSelector(selectProvinceName);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Signpost
        icon="location-outline"
        title={t('shop.emptyProvince', { province })}
        action={{ label: t('shop.changeProvince'), onPress: () => setIsChoosing(true) }}
      />
      <ProvinceSheet visible={isChoosing} onClose={() => setIsChoosing(false)} />
    </>
  );
}
