export interface ReceivedMessage {
  /** Counts from 1, in the order of arrival. */
  id: number;
  at: Date;
  channel: 'mail' | 'sms';
  to: string;
  /** Empty in an SMS, like `html`. */
  subject: string;
  text: string;
  html: string;
}

type Listener = (message: ReceivedMessage) => void;

/** Every mail and SMS that the shop sent, whoever it was for. */
export class Mailbox {
  /** Oldest first. */
  readonly messages: ReceivedMessage[] = [];
  /** While `down` the mail server refuses, and while `hanging` it never answers. */
  smtp: 'up' | 'down' | 'hanging' = 'up';
  private readonly listeners = new Set<Listener>();

  receive(content: Omit<ReceivedMessage, 'id' | 'at'>): void {
    const message = { ...content, id: this.messages.length + 1, at: new Date() };
    this.messages.push(message);
    for (const listener of this.listeners) listener(message);
  }

  /** Returns the way to stop listening. */
  onMessage(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** The first match from now on, so ask before doing what sends it. */
  next(matches: (message: ReceivedMessage) => boolean): Promise<ReceivedMessage> {
    return new Promise((resolve) => {
      const stop = this.onMessage((message) => {
        if (!matches(message)) return;
        stop();
        resolve(message);
      });
    });
  }

  latestCode(address: string): string | undefined {
    return this.messages
      .filter(({ to }) => to === address)
      .map(signInCodeOf)
      .findLast(Boolean);
  }
}

export function signInCodeOf({ text }: ReceivedMessage): string | undefined {
  return /^\d{6}\b/.exec(text)?.[0];
}
