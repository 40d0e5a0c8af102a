import type { Parts } from '../parts';
import { asHtml } from './mail-html';
import { asSms, asText, type Message } from './message';

export function isEmail(address: string): boolean {
  return address.includes('@');
}

/** By mail to an e-mail address, and by SMS to a phone number. */
export async function sendMessage(parts: Parts, to: string, message: Message): Promise<void> {
  if (isEmail(to)) {
    const html = asHtml(message, parts.settings.operatorName);
    await parts.mailer.send({ to, subject: message.subject, text: asText(message), html });
  } else {
    await parts.sms?.send(to, asSms(message));
  }
}
