import { DELIVERY, SPEEDS, type Speed } from '@jabita/core/delivery';
import type { ReactNode } from 'react';
import { Card } from '../../../components/ui/Card';
import { ChoiceTiles } from '../../../components/ui/ChoiceTiles';
import type { IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { selectProvince } from '../../../store/catalog';
import { wished } from '../../../store/checkout';
import { selectPurchase } from '../../../store/checkout-purchase';
import { useAppDispatch, useAppSelector } from '../../../store/store';
import { CourierNote } from './CourierNote';

const ICONS: Record<Speed, IconName> = { standard: 'cube-outline', express: 'flash-outline' };

export function DeliveryCard(): ReactNode {
  const { t, money } = useWording();
  const dispatch = useAppDispatch();
  const { speed: chosen, currency } = useAppSelector(selectPurchase);
  const province = useAppSelector(selectProvince);
  const lacksExpress = province?.expressAvailable === false;

  return (
    <Card title={t('order.delivery')}>
      <ChoiceTiles
        label={t('order.delivery')}
        options={SPEEDS.map((speed) => ({
          value: speed,
          icon: ICONS[speed],
          label: t(`order.speed.${speed}`),
          detail: t(`checkout.window.${speed}`, { fee: money(DELIVERY[speed].feeCents, currency) }),
          disabled: speed === 'express' && lacksExpress,
        }))}
        value={chosen}
        onChange={(speed) => dispatch(wished({ speed }))}
      />
      {lacksExpress && (
        <Text variant="small" color="textSoft">
          {t('checkout.noExpress', { province: province.name })}
        </Text>
      )}
      <CourierNote />
    </Card>
  );
}
