import type { OrderRow } from '../store/orders';
import type { Transaction } from '../store/store';

/** Tells the sender's and the staff's open apps to look at the order again. */
export function publishOrder(tx: Transaction, { id, profileId, status }: OrderRow): void {
  tx.publish({ type: 'order', orderId: id, profileId, status });
}
