import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Notifications } from './notification-types';

const CHANNEL_ID = 'orders';

// While the app is open it shows a banner of its own, so the system's only goes in the list.
setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

async function nameChannel(name: string): Promise<void> {
  if (Platform.OS === 'android')
    await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.HIGH });
}

export const notifications: Notifications = {
  async permission() {
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async askPermission(channelName) {
    // Android asks only once the app has a channel.
    await nameChannel(channelName);
    await requestPermissionsAsync();
  },

  openSystemSettings: () => Linking.openSettings(),

  async show({ orderId, title, body }, channelName) {
    await nameChannel(channelName);
    await scheduleNotificationAsync({
      identifier: orderId,
      content: { title, body, data: { orderId } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },

  dismissAll: dismissAllNotificationsAsync,

  onOpened(listener) {
    function open(response: NotificationResponse | null): void {
      const orderId = response?.notification.request.content.data?.orderId;
      if (typeof orderId !== 'string') return;
      // Or the next account to sign in would be led to this order too.
      clearLastNotificationResponse();
      listener(orderId);
    }

    open(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
