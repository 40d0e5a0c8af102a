import { createTransport } from 'nodemailer';
import { SERVICE_TIMEOUT_MS } from '../http/call';
import { UndeliverableMail, type Mailer } from './mailer';

// "No such mailbox" and its kin. Other 5xx answers, such as "relay denied", are the operator's to
// mend, and the mail must still be waiting when they have.
const NO_SUCH_ADDRESS = /^5\d\d[ -]5\.1\.[0-6]\b/;

function isUndeliverable(error: unknown): boolean {
  return (
    error instanceof Error && 'response' in error && NO_SUCH_ADDRESS.test(String(error.response))
  );
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      pool: true,
      // No mail waits for a connection, so a sign-in code is never stuck behind mail that hangs.
      maxConnections: Number.MAX_SAFE_INTEGER,
      maxRequeues: 1,
      connectionTimeout: SERVICE_TIMEOUT_MS,
      greetingTimeout: SERVICE_TIMEOUT_MS,
      socketTimeout: SERVICE_TIMEOUT_MS,
    },
    { from },
  );

  return {
    async send(mail) {
      try {
        await transport.sendMail(mail);
      } catch (error) {
        throw isUndeliverable(error) ? new UndeliverableMail() : error;
      }
    },
    async verify() {
      await transport.verify();
    },
    close: () => transport.close(),
  };
}
