import type { ReactNode } from 'react';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { useWording } from '../../../i18n/wording';

export default function OrdersScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Screen>
      <TopBar isTab title={t('screens.Orders')} />
    </Screen>
  );
}
