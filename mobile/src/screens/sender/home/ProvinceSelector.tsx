import { use, type ReactNode } from 'react';
import { useWording } from '../../../i18n/wording';
import { selectProvinceName } from '../../../store/catalog';
import { useAppSelector } from '../../../store/store';
import { HeroButton } from './HeroButton';
import { OpenProvinces } from './ProvinceChoice';

export function ProvinceSelector(): ReactNode {
  const { t } = useWording();
  const province = useAppSelector(selectProvinceName);
  const open = use(OpenProvinces);

  return (
    <HeroButton opensList icon="location" label={t('shop.sendTo', { province })} onPress={open} />
  );
}
