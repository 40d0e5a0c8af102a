import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { askBeforeClosing } from '../../services/closing';
import { DiscardDialog } from './DiscardDialog';

/** Asks before a screen with unsaved text is left. */
export function DiscardGuard({ hasUnsaved }: { hasUnsaved: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const [departure, setDeparture] = useState<NavigationAction>();
  usePreventRemove(hasUnsaved, ({ data }) => setDeparture(data.action));
  useEffect(() => (hasUnsaved ? askBeforeClosing?.() : undefined), [hasUnsaved]);

  return (
    <DiscardDialog
      visible={departure !== undefined}
      onLeave={() => departure && navigation.dispatch(departure)}
      onStay={() => setDeparture(undefined)}
    />
  );
}
