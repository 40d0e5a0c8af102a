import { HOUR, SECOND } from '@jabita/core/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createPollingNotifier } from './polling-notifier';

test("each new move is told once while tracking is open, but no note and nothing of the sender's", async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const notifier = createPollingNotifier();
  const heard = [];
  const events = [
    { kind: 'moved', status: 'payment_failed', at: new Date(Date.now() - HOUR).toISOString() },
  ];
  async function happen(kind, status, by) {
    events.push({ id: events.length, kind, status, by, at: new Date().toISOString() });
    await vi.advanceTimersByTimeAsync(10 * SECOND);
  }
  notifier.onStatus((news) => heard.push(news));

  const stopFollowing = notifier.follow('an-order', async () => [...events]);
  await happen('moved', 'awaiting_payment', 'sender');
  await happen('moved', 'paid', 'gateway');
  await happen('note', 'paid', 'staff');
  stopFollowing();
  await happen('moved', 'preparing', 'staff');

  expect(heard).toEqual([{ orderId: 'an-order', status: 'paid' }]);
});
