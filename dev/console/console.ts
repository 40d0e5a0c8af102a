import { fastify } from 'fastify';
import type { Mailbox } from '../mailbox/mailbox';
import { smsRoutes } from '../mailbox/sms';

export interface DevConsole {
  url: string;
  close(): Promise<void>;
}

export async function startConsole(
  mailbox: Mailbox,
  { host, port }: { host: string; port: number },
): Promise<DevConsole> {
  const app = fastify({ forceCloseConnections: true });
  smsRoutes(app, mailbox);
  return { url: await app.listen({ host, port }), close: () => app.close() };
}
