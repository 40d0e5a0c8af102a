import type { Notifier } from '../services/notifier';
import { selectWantsNotifications } from '../store/push-api';
import { useAppSelector } from '../store/store';
import { usePushPermission } from './use-push-permission';
import { useShell } from './use-shell';

/** The build's Notifier, for as long as both the person and the system allow notifications. */
export function useAllowedNotifier(): Notifier | undefined {
  const { notifier } = useShell();
  const { state } = usePushPermission();
  const isWanted = useAppSelector(selectWantsNotifications);
  return isWanted && state === 'granted' ? notifier : undefined;
}
