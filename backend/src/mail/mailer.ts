export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  replyTo?: string;
}

/** The mail server refuses this address for good, so trying again is of no use. */
export class UndeliverableMail extends Error {}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Rejects unless the mail server answers and takes our login. */
  verify(): Promise<void>;
  close(): void;
}
