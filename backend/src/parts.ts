import type { Logger } from 'pino';
import type { PaymentGateway } from './gateway/payment-gateway';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings/settings';
import type { SmsSender } from './sms/sms-sender';
import type { Clock, Store } from './store/store';

/** Everything that the server takes from outside. An entry point opens these and hands them in. */
export interface Parts {
  settings: Settings;
  clock: Clock;
  store: Store;
  mailer: Mailer;
  sms: SmsSender | null;
  gateway: PaymentGateway | null;
  log: Logger;
}
