import type { Parts } from '../parts';

/** A job. */
export async function forwardSupportRequest(
  { store, mailer, settings }: Parts,
  id: string,
): Promise<void> {
  const request = await store.supportRequests.get(id);
  if (!request) return;

  const { email, message, orderNumber } = request;
  const about = orderNumber ? ` · ${orderNumber}` : '';
  await mailer.send({
    to: settings.supportEmail,
    replyTo: email,
    subject: `Ayuda de Jabita${about}`,
    text: `${message}\n\n${email}${about}`,
  });
  await store.supportRequests.delete(id);
}
