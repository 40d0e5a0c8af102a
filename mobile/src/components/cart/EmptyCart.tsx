import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useWording } from '../../i18n/wording';
import { Signpost } from '../states/Signpost';

export function EmptyCart(): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  return (
    <Signpost
      icon="cart-outline"
      title={t('cart.empty')}
      message={t('cart.emptyAdvice')}
      action={{
        label: t('cart.browse'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
      }}
    />
  );
}
