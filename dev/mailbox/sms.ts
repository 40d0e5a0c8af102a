import type { FastifyInstance } from 'fastify';
import type { Mailbox } from './mailbox';

export const SMS_PATH_TEMPLATE = '/sms?to={to}&text={text}';

const querystring = {
  type: 'object',
  required: ['to', 'text'],
  properties: { to: { type: 'string' }, text: { type: 'string' } },
};

export function smsRoutes(app: FastifyInstance, mailbox: Mailbox): void {
  app.get<{ Querystring: { to: string; text: string } }>(
    '/sms',
    { schema: { querystring } },
    ({ query: { to, text } }) => {
      mailbox.receive({ channel: 'sms', to, text, subject: '', html: '' });
      return {};
    },
  );
}
