import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useWording } from '../../i18n/wording';
import { Dialog } from '../ui/Dialog';

/** Asks before a screen with unsaved text is left. */
export function DiscardGuard({ hasUnsaved }: { hasUnsaved: boolean }): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const [departure, setDeparture] = useState<NavigationAction>();
  usePreventRemove(hasUnsaved, ({ data }) => setDeparture(data.action));

  return (
    <Dialog
      visible={departure !== undefined}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirm={{
        kind: 'danger',
        label: t('common.discard.leave'),
        onPress: () => departure && navigation.dispatch(departure),
      }}
      closeLabel={t('common.discard.stay')}
      onClose={() => setDeparture(undefined)}
    />
  );
}
