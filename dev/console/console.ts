import { sendPage } from '@jabita/backend/pages/page';
import type { Mailbox } from '../mailbox/mailbox';
import { smsRoutes } from '../mailbox/sms';
import { createPageServer } from '../page-server';
import { mailboxRoutes } from './mailbox-routes';
import { consolePage } from './page';
import { shopRoutes } from './shop-routes';
import type { ShownShop } from './shown-shop';

export interface DevConsole {
  url: string;
  /** Adds a shop's logins, failures and bank statements to the page. */
  showShop(shop: ShownShop): void;
  close(): Promise<void>;
}

export async function startConsole(
  mailbox: Mailbox,
  { host, port }: { host: string; port: number },
): Promise<DevConsole> {
  let shown: ShownShop | undefined;
  const app = await createPageServer();
  app.get('/', (_request, reply) => sendPage(reply, consolePage(mailbox.messages, shown)));
  smsRoutes(app, mailbox);
  mailboxRoutes(app, mailbox);
  shopRoutes(app, () => shown);

  const url = await app.listen({ host, port });
  return { url, showShop: (shop) => (shown = shop), close: () => app.close() };
}
