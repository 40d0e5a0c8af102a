import type { OrderEvent } from '@jabita/core/api/orders';
import type { OrderStatus } from '@jabita/core/order-status';

export interface StatusNews {
  orderId: string;
  status: OrderStatus;
  /** Tells a failed delivery attempt from the first time that the order was prepared. */
  previousStatus?: OrderStatus | null;
}

/** A source of push notifications. The app holds none: an entry point may hand one in. */
export interface Notifier {
  /** Gives this device's push token. */
  register(): Promise<string>;
  /** Returns the way to stop listening. */
  onStatus(listener: (news: StatusNews) => void): () => void;
  /** Called while an order's tracking is open, for a source that has to ask. */
  follow?(orderId: string, readEvents: () => Promise<OrderEvent[] | undefined>): () => void;
}
