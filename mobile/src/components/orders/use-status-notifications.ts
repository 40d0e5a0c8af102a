import { useEffect, useEffectEvent } from 'react';
import { useAllowedNotifier } from '../../hooks/use-allowed-notifier';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useShell } from '../../hooks/use-shell';
import { useWording } from '../../i18n/wording';
import { notifications } from '../../services/notifications';
import type { StatusNews } from '../../services/notifier';
import { profileChanged } from '../../store/edits';
import { selectListedOrder } from '../../store/orders';
import { selectProfile } from '../../store/profile';
import { headlineOf } from './order-words';

// The banner and the mail tell of the same change, so a push that fails loses nothing.
function ignore(): void {}

/** Shows what the Notifier hears as the system's notifications, and follows a tap on one. */
export function useStatusNotifications(): void {
  const wording = useWording();
  const navigation = useAppNavigation();
  const { store } = useShell().account;
  const notifier = useAllowedNotifier();

  const saveToken = useEffectEvent((pushToken: string) => {
    if (pushToken !== selectProfile(store.getState())?.pushToken)
      store.dispatch(profileChanged({ pushToken }));
  });

  const show = useEffectEvent(async ({ orderId, status, previousStatus }: StatusNews) => {
    const order = selectListedOrder(store.getState(), orderId);
    if (!order) return;
    const title = wording.t('tracking.push.title', { number: order.number });
    const body = headlineOf(wording, { ...order, status }, previousStatus);
    await notifications.show({ orderId, title, body }, wording.t('tracking.push.channel'));
  });

  useEffect(() => {
    if (!notifier) return undefined;
    notifier.register().then((token) => saveToken(token), ignore);
    const stopHearing = notifier.onStatus((news) => void show(news).catch(ignore));
    const stopOpening = notifications.onOpened((orderId) =>
      navigation.navigate('Order', { orderId }),
    );
    return () => {
      stopHearing();
      stopOpening();
      // They name this account's family, and the next person to sign in must not read them.
      notifications.dismissAll().catch(ignore);
    };
  }, [navigation, notifier]);
}
