import { createHttpGateway } from './gateway/http-gateway';
import { createSmtpMailer } from './mail/smtp-mailer';
import type { Parts } from './parts';
import type { Settings } from './settings/settings';
import { createHttpSmsSender } from './sms/http-sms-sender';

/** The real clients of the services that the settings name. */
export function createClients(settings: Settings): Pick<Parts, 'mailer' | 'sms' | 'gateway'> {
  return {
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    sms: settings.sms && createHttpSmsSender(settings.sms.urlTemplate),
    gateway: settings.gateway && createHttpGateway(settings.gateway),
  };
}
