import { page } from '@jabita/backend/pages/page';
import { html, type Html } from '@jabita/core/html';
import type { ReceivedMessage } from '../mailbox/mailbox';
import { messageCard } from './message-card';
import { failuresCard, loginsCard, STATEMENTS_CARD } from './shop-cards';
import type { ShownShop } from './shown-shop';
import { CONSOLE_STYLE } from './style';

const LIVE_MAILBOX = html`<script type="module">
  const list = document.querySelector('#mailbox ol');
  const live = new EventSource('/messages/live?shown=' + list.children.length);
  live.onmessage = ({ data }) => list.insertAdjacentHTML('afterbegin', JSON.parse(data));
  // A server that comes back has a new mailbox.
  live.onerror = () => (live.onopen = () => location.reload());

  const fitMail = ({ target }) => {
    const frame = target.closest('details').querySelector('iframe');
    if (frame) frame.height = frame.contentDocument.documentElement.scrollHeight;
  };
  for (const event of ['load', 'toggle']) list.addEventListener(event, fitMail, true);
</script>`;

export function consolePage(messages: ReceivedMessage[], shop?: ShownShop): Html {
  return page(
    'en',
    'Console',
    html`${CONSOLE_STYLE} ${shop && loginsCard(shop)}
      <section id="mailbox">
        <h2>Mailbox</h2>
        <ol aria-live="polite">
          ${messages.toReversed().map(messageCard)}
        </ol>
        <p class="empty">Nothing yet. Sign in to the app, and your code appears here.</p>
      </section>
      ${shop && [failuresCard(shop), STATEMENTS_CARD]} ${LIVE_MAILBOX}`,
  );
}
