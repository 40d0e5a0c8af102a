export type PushPermission = 'unavailable' | 'undetermined' | 'granted' | 'denied';

interface OrderNotification {
  orderId: string;
  title: string;
  body: string;
}

/** The system's notifications. `channelName` is how Android's settings list them. */
export interface Notifications {
  permission(): Promise<PushPermission>;
  askPermission(channelName: string): Promise<void>;
  openSystemSettings?: () => Promise<void>;
  /** Replaces an earlier one about the same order. */
  show(notification: OrderNotification, channelName: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also tells of the tap that started the app. Returns the way to stop listening. */
  onOpened(listener: (orderId: string) => void): () => void;
}
