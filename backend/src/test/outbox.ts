/** Keeps the mail and SMS that the shop sends. While `isDown`, sending fails. */
export function createOutbox() {
  const outbox = {
    messages: [],
    isDown: false,
    to: (address) => outbox.messages.filter((message) => message.to === address),
  };
  const send = async (message) => {
    if (outbox.isDown) throw new Error('Nothing answers');
    outbox.messages.push(message);
  };
  return {
    outbox,
    mailer: { send, verify: async () => {}, close: () => {} },
    sms: { send: (to, text) => send({ to, text }) },
  };
}

export function withSubject(news, messages) {
  return messages.filter(({ subject }) => subject.endsWith(`: ${news}`));
}
