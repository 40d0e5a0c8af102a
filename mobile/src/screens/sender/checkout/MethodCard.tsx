import type { PaymentMethod } from '@jabita/core/payment-methods';
import type { ReactNode } from 'react';
import { Card } from '../../../components/ui/Card';
import { ChoiceTiles } from '../../../components/ui/ChoiceTiles';
import type { IconName } from '../../../components/ui/Icon';
import { WALLET_NAME } from '../../../config/wallet';
import { useWording } from '../../../i18n/wording';
import { wished } from '../../../store/checkout';
import { selectMethod, selectOfferedMethods } from '../../../store/checkout-purchase';
import { useAppDispatch, useAppSelector } from '../../../store/store';

const ICONS: Record<PaymentMethod, IconName> = {
  card: 'card-outline',
  wallet: 'wallet-outline',
  instant_transfer_es: 'phone-portrait-outline',
  instant_transfer_us: 'phone-portrait-outline',
  bank_transfer: 'business-outline',
};

export function MethodCard(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const offered = useAppSelector(selectOfferedMethods);
  const chosen = useAppSelector(selectMethod);
  if (!offered?.length) return null;

  return (
    <Card title={t('checkout.payment')}>
      <ChoiceTiles
        label={t('checkout.payment')}
        options={offered.map((method) => ({
          value: method,
          icon: ICONS[method],
          label: method === 'wallet' ? WALLET_NAME : t(`order.method.${method}`),
        }))}
        value={chosen}
        onChange={(paymentMethod) => dispatch(wished({ paymentMethod }))}
      />
    </Card>
  );
}
