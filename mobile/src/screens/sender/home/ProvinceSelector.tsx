import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ProvinceSheet } from '../../../components/catalog/ProvinceSheet';
import { useWording } from '../../../i18n/wording';
import { selectProvinceName } from '../../../store/catalog';
import { useAppSelector } from '../../../store/store';
import { HeroButton } from './HeroButton';

export function ProvinceSelector(): ReactNode {
  const { t } = useWording();
  const province = useAppSelector(selectProvinceName);
  const [isChoosing, setIsChoosing] = useState(false);

  function open(): void {
    Keyboard.dismiss();
    setIsChoosing(true);
  }

  return (
    <>
      <HeroButton opensList icon="location" label={t('shop.sendTo', { province })} onPress={open} />
      <ProvinceSheet visible={isChoosing} onClose={() => setIsChoosing(false)} />
    </>
  );
}
