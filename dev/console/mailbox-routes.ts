import { sendPage } from '@jabita/backend/pages/page';
import { Html } from '@jabita/core/html';
import type { FastifyInstance } from 'fastify';
import type { Mailbox, ReceivedMessage } from '../mailbox/mailbox';
import { messageCard } from './message-card';

// A mail runs no script and fetches nothing from elsewhere. It keeps its origin only so that the
// console can measure its height.
const MAIL_POLICY = [
  'sandbox allow-same-origin allow-popups allow-popups-to-escape-sandbox',
  "default-src 'none'",
  "style-src 'unsafe-inline'",
  'img-src data:',
].join('; ');

export function mailboxRoutes(app: FastifyInstance, mailbox: Mailbox): void {
  app.get('/messages', () => mailbox.messages.toReversed());

  app.get<{ Querystring: { shown?: string } }>('/messages/live', ({ query }, reply) => {
    const stream = reply.hijack().raw;
    const send = (message: ReceivedMessage): void =>
      void stream.write(`data: ${JSON.stringify(messageCard(message).markup)}\n\n`);

    stream.writeHead(200, { 'content-type': 'text/event-stream' }).flushHeaders();
    mailbox.messages.slice(Number(query.shown)).forEach(send);
    stream.once('close', mailbox.onMessage(send));
  });

  app.get<{ Params: { id: string } }>('/messages/:id', ({ params }, reply) => {
    const message = mailbox.messages.find(({ id }) => String(id) === params.id);
    if (!message) return reply.callNotFound();
    reply.header('content-security-policy', MAIL_POLICY);
    return sendPage(reply, new Html(`${message.html}<base target="_blank">`));
  });
}
