import { callService } from '../http/call';
import { ServiceFailure } from '../http/failures';
import type { SmsSender } from './sms-sender';

export function createHttpSmsSender(urlTemplate: string): SmsSender {
  return {
    async send(to, text) {
      const url = urlTemplate
        .replace('{to}', encodeURIComponent(to))
        .replace('{text}', encodeURIComponent(text));
      const answer = await callService(url, { method: 'GET' });
      if (!answer.ok) throw new ServiceFailure(`The SMS gateway answered ${answer.status}`);
    },
  };
}
