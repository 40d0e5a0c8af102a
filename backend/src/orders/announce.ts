import { found } from '../http/api-error';
import { UndeliverableMail } from '../mail/mailer';
import type { Message } from '../messages/message';
import { OrderLetter } from '../messages/order-letter';
import { sendMessage } from '../messages/send-message';
import type { Parts } from '../parts';

/** A job. */
export async function announceEvent(parts: Parts, eventId: string): Promise<void> {
  const event = found(await parts.store.events.get(eventId));
  await tellSender(parts, event.orderId, (letter) => letter.aboutEvent(event));
}

/** A job. */
export async function announceRefund(parts: Parts, refundId: string): Promise<void> {
  const refund = found(await parts.store.refunds.get(refundId));
  await tellSender(parts, refund.orderId, (letter) => letter.aboutStrayMoney(refund));
}

async function tellSender(
  parts: Parts,
  orderId: string,
  write: (letter: OrderLetter) => Message,
): Promise<void> {
  const { store, settings, log } = parts;
  const order = found(await store.orders.get(orderId));
  const sender = order.profileId ? await store.profiles.get(order.profileId) : undefined;
  if (!sender?.notifications) return;

  try {
    await sendMessage(
      parts,
      sender.authSubject,
      write(new OrderLetter(settings, order, sender.language)),
    );
  } catch (error) {
    if (!(error instanceof UndeliverableMail)) throw error;
    log.warn({ orderId }, "the sender's mailbox no longer exists");
  }
}
