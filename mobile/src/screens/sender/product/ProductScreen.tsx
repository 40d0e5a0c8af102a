import type { ReactNode } from 'react';
import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { useWording } from '../../../i18n/wording';

export default function ProductScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Screen>
      <TopBar title={t('screens.Product')} />
    </Screen>
  );
}
