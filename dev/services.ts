import { startConsole, type DevConsole } from './console/console';
import { PRACTICE_SETTINGS } from './environment';
import { startGateway, type StandInGateway } from './gateway/gateway';
import { Mailbox } from './mailbox/mailbox';
import { SMS_PATH_TEMPLATE } from './mailbox/sms';
import { startSmtp } from './mailbox/smtp';
import { openTogether } from './open-together';

export interface ServiceOptions {
  host: string;
  /** 0 takes any free port. */
  ports: { smtp: number; gateway: number; console: number };
  /** The address of the shop that they serve, where the gateway sends its webhooks. */
  publicUrl: string;
}

type AddressName = 'PUBLIC_URL' | 'SMTP_URL' | 'GATEWAY_URL' | 'SMS_URL';

export interface Services extends Pick<DevConsole, 'showShop'> {
  /** Every setting that a server needs to use them, but for `DATABASE_URL`. */
  variables: typeof PRACTICE_SETTINGS & Record<AddressName, string>;
  gateway: StandInGateway;
  mailbox: Mailbox;
  consoleUrl: string;
  close(): Promise<void>;
}

/** The stand-ins for mail, SMS and payments, and the console that shows them. */
export function startServices({ host, ports, publicUrl }: ServiceOptions): Promise<Services> {
  return openTogether(async (keep) => {
    const mailbox = new Mailbox();
    const smtp = keep(await startSmtp(mailbox, { host, port: ports.smtp }));
    const devConsole = keep(await startConsole(mailbox, { host, port: ports.console }));
    const gateway = keep(
      await startGateway({
        host,
        port: ports.gateway,
        apiKey: PRACTICE_SETTINGS.GATEWAY_API_KEY,
        webhookSecret: PRACTICE_SETTINGS.GATEWAY_WEBHOOK_SECRET,
        webhookUrl: `${publicUrl}/webhooks/payments`,
      }),
    );
    const variables = {
      PUBLIC_URL: publicUrl,
      SMTP_URL: smtp.url,
      GATEWAY_URL: gateway.url,
      SMS_URL: devConsole.url + SMS_PATH_TEMPLATE,
      ...PRACTICE_SETTINGS,
    };
    return {
      variables,
      gateway,
      mailbox,
      consoleUrl: devConsole.url,
      showShop: devConsole.showShop,
    };
  });
}
