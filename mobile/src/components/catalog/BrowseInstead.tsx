import type { ComponentProps, ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useWording } from '../../i18n/wording';
import { Signpost } from '../states/Signpost';

/** A `Signpost` that leads to the whole catalog. */
export function BrowseInstead(words: Omit<ComponentProps<typeof Signpost>, 'action'>): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  return (
    <Signpost
      {...words}
      action={{ label: t('shop.seeProducts'), onPress: () => navigation.navigate('Category') }}
    />
  );
}
