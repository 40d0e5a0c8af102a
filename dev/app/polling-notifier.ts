import type { OrderEvent } from '@jabita/core/api/orders';
import { MINUTE, SECOND } from '@jabita/core/time';
import type { Notifier, StatusNews } from '@jabita/mobile/src/services/notifier';

const POLL_EVERY_MS = 10 * SECOND;
// Tracking opens just after paying, and a real push would have told of that payment.
const LOOK_BACK_MS = MINUTE;

/** Stands in for a push service, by reading an order's events while its tracking is open. */
export function createPollingNotifier(): Notifier {
  const listeners = new Set<(news: StatusNews) => void>();
  const toldEventIds = new Set<string>();

  function tellLastMove(orderId: string, events: OrderEvent[], since: number): void {
    const move = events.findLast(({ kind }) => kind === 'moved');
    if (!move || move.by === 'sender' || Date.parse(move.at) < since) return;
    if (toldEventIds.has(move.id)) return;

    toldEventIds.add(move.id);
    const { status, previousStatus } = move;
    for (const listener of listeners) listener({ orderId, status, previousStatus });
  }

  return {
    register: () => Promise.resolve('polling-notifier'),

    onStatus(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    follow(orderId, readEvents) {
      const since = Date.now() - LOOK_BACK_MS;
      const poll = (): void =>
        void readEvents().then((events = []) => tellLastMove(orderId, events, since));
      const polls = setInterval(poll, POLL_EVERY_MS);
      poll();
      return () => clearInterval(polls);
    },
  };
}
