import { html, type Html } from '@jabita/core/html';
import { CURRENCIES } from '@jabita/core/money';
import { FAILURES, type Failure } from '../failures';
import { LOGINS } from '../logins';
import type { ShownShop } from './shown-shop';

const FAILURE_TEXTS: Record<Failure, { label: string; effect: string }> = {
  none: { label: 'None', effect: 'The API answers as usual.' },
  slow: { label: 'Slow', effect: 'Every answer comes a few seconds late.' },
  'time-out': { label: 'Time-out', effect: 'Requests are taken and never answered.' },
  '500': { label: '500', effect: 'Every request gets a server error.' },
  '401': { label: '401', effect: 'Every session is refused, which signs the app out.' },
  unreachable: { label: 'Unreachable', effect: 'Connections are cut, live ones too.' },
  'lost-answer': { label: 'Lost answer', effect: 'Requests take effect, but no answer arrives.' },
};

export function loginsCard({ appUrl, apiUrl }: ShownShop): Html {
  return html`<section>
    <h2>Test logins</h2>
    <dl>
      <dt>${LOGINS.sender}</dt>
      <dd>A sender, with recipients, points and past orders</dd>
      <dt>${LOGINS.staff}</dt>
      <dd>Staff, with orders waiting. Use a private window to be both at once.</dd>
    </dl>
    <nav class="chips">
      <a class="main" href="${appUrl}" target="_blank">Open the app</a>
      <a href="${apiUrl}/openapi.json" target="_blank">OpenAPI</a>
    </nav>
  </section>`;
}

export function failuresCard({ switch: { failure: current } }: ShownShop): Html {
  return html`<section id="failures" data-failure="${current}">
    <h2>API failures</h2>
    <p role="status">${FAILURE_TEXTS[current].effect}</p>
    <form class="chips" method="post" action="/failure">
      ${FAILURES.map(
        (failure) =>
          html`<button
            name="failure"
            value="${failure}"
            aria-pressed="${String(failure === current)}"
          >
            ${FAILURE_TEXTS[failure].label}
          </button>`,
      )}
    </form>
  </section>`;
}

export const STATEMENTS_CARD = html`<section>
  <h2>Bank statements</h2>
  <p>Each holds the transfers now awaited. As staff, upload it under Pagos.</p>
  <div class="chips">
    ${CURRENCIES.map(
      (currency) =>
        html`<a href="/statements/${currency}.csv" download="statement-${currency}.csv"
          >Download ${currency}</a
        >`,
    )}
  </div>
</section>`;
