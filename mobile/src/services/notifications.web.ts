import type { Notifications, PushPermission } from './notification-types';

const shown = new Map<string, Notification>();
const listeners = new Set<(orderId: string) => void>();

function browserPermission(): PushPermission {
  // Safari on an iPhone has no Notification.
  if (!('Notification' in window)) return 'unavailable';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export const notifications: Notifications = {
  permission: () => Promise.resolve(browserPermission()),

  askPermission: async () => void (await Notification.requestPermission()),

  show({ orderId, title, body }) {
    shown.get(orderId)?.close();
    const notification = new Notification(title, { body, tag: orderId });
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const listener of listeners) listener(orderId);
    };
    shown.set(orderId, notification);
    return Promise.resolve();
  },

  dismissAll() {
    for (const notification of shown.values()) notification.close();
    shown.clear();
    return Promise.resolve();
  },

  onOpened(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
