import { formatMoment } from '@jabita/core/dates';
import { html, type Html } from '@jabita/core/html';
import { signInCodeOf, type ReceivedMessage } from '../mailbox/mailbox';

export function messageCard(message: ReceivedMessage): Html {
  const { id, at, channel, to, subject, text } = message;
  const title = subject || text.split('\n')[0];
  const code = signInCodeOf(message);
  return html`<li>
    <details>
      <summary>
        <b>${title}</b>
        <small
          >${channel === 'sms' ? 'SMS' : 'Mail'} to ${to} · ${formatMoment(at, 'time', 'en')}</small
        >
      </summary>
      ${
        message.html
          ? html`<iframe src="/messages/${id}" title="${title}" loading="lazy"></iframe>`
          : html`<pre>${text}</pre>`
      }
    </details>
    ${code && html`<output aria-label="Sign-in code">${code}</output>`}
  </li>`;
}
