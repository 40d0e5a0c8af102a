import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { trackSockets } from '../track-sockets';
import type { Mailbox } from './mailbox';

export interface StandInSmtp {
  url: string;
  close(): Promise<void>;
}

type Answer = (error?: Error) => void;

export async function startSmtp(
  mailbox: Mailbox,
  { host, port }: { host: string; port: number },
): Promise<StandInSmtp> {
  const smtp = createSmtpServer(mailbox);
  const cutSockets = trackSockets(smtp.server);
  // A client that is killed in mid-message must not take the mailbox with it.
  smtp.on('error', () => undefined);
  await once(smtp.listen(port, host), 'listening');

  return {
    url: `smtp://${host}:${(smtp.server.address() as AddressInfo).port}`,
    close() {
      cutSockets();
      return new Promise((resolve) => smtp.close(() => resolve()));
    },
  };
}

function createSmtpServer(mailbox: Mailbox): SMTPServer {
  function whenUp(answer: Answer, accept?: () => void): void {
    if (mailbox.smtp === 'hanging') return;
    if (mailbox.smtp === 'down') {
      return answer(Object.assign(new Error('Service not available'), { responseCode: 421 }));
    }
    accept?.();
    answer();
  }

  return new SMTPServer({
    // Mail clients refuse the certificate that smtp-server comes with.
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onConnect: (_session, answer) => whenUp(answer),
    onData(stream, { envelope }, answer) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        whenUp(answer, () => {
          for (const { address } of envelope.rcptTo) {
            mailbox.receive({ channel: 'mail', to: address, subject, text, html: html || '' });
          }
        });
      }, answer);
    },
  });
}
