import type { PaymentRequest } from '@jabita/backend/gateway/payment-gateway';
import { page } from '@jabita/backend/pages/page';
import { html, Html } from '@jabita/core/html';
import { formatMoney } from '@jabita/core/money';
import type { Language } from '@jabita/core/preferences';
import { PAGE_TEXTS } from './page-texts';
import type { GatewayPayment } from './payments';

const STYLE = new Html(`<style>
.due{padding:16px;border-radius:14px;background:var(--tint);text-align:center}
.due strong{display:block;color:var(--text);font-size:2rem;font-weight:800}
.outcomes button+button{min-height:44px;margin-top:8px;border:1px solid var(--border);
background:none;color:var(--link)}
.outcomes{margin-bottom:8px}
</style>`);

export function paymentPage({ request, report }: GatewayPayment, wasDeclined = false): Html {
  const { language, orderNumber, amountCents, currency, returnUrl } = request;
  const texts = PAGE_TEXTS[language];
  const isPaid = report.state === 'succeeded';
  return page(
    language,
    texts.title,
    html`${STYLE}
      <p>${isPaid ? texts.paid : texts.lead}</p>
      <p class="due">
        ${texts.order} <b>${orderNumber}</b>
        <strong>${formatMoney(amountCents, currency, language)}</strong>
      </p>
      ${!isPaid && outcomes(request, wasDeclined)}
      <a class="quiet" href="${returnUrl}">${isPaid ? texts.back : texts.leave}</a>`,
  );
}

function outcomes({ language }: PaymentRequest, wasDeclined: boolean): Html {
  const { choices, declined } = PAGE_TEXTS[language];
  return html`<form class="outcomes" method="post">
    ${wasDeclined && html`<p class="problem" role="alert">${declined}</p>`}
    ${Object.entries(choices).map(
      ([choice, label]) => html`<button name="choice" value="${choice}">${label}</button>`,
    )}
  </form>`;
}

export function unknownPaymentPage(language: Language): Html {
  const texts = PAGE_TEXTS[language];
  return page(language, texts.title, html`<p>${texts.unknown}</p>`);
}
