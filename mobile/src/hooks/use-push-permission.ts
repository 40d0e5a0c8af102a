import { useWording } from '../i18n/wording';
import type { PushPermission } from '../services/notification-types';
import { notifications } from '../services/notifications';
import { usePushPermissionQuery } from '../store/push-api';
import { useShell } from './use-shell';

interface PushPermissionControl {
  state: PushPermission;
  /** Does nothing unless the state is `undetermined`. Call it from a tap, as browsers demand. */
  ask(): Promise<void>;
  /** Missing in a browser, whose settings no page can open. */
  openSystemSettings?: () => Promise<void>;
}

/** A build that was handed no Notifier has nothing to show, so it asks for nothing. */
export function usePushPermission(): PushPermissionControl {
  const { t } = useWording();
  const { notifier } = useShell();
  const { data: state = 'unavailable', refetch } = usePushPermissionQuery(undefined, {
    skip: !notifier,
  });

  return {
    state,
    async ask() {
      if (state !== 'undetermined') return;
      await notifications.askPermission(t('tracking.push.channel'));
      await refetch();
    },
    openSystemSettings: notifications.openSystemSettings,
  };
}
