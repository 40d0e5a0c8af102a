import { html, type Html, type HtmlPart } from '@jabita/core/html';
import { isUnderWay, UNDER_WAY_STATUSES, type OrderStatus } from '@jabita/core/order-status';
import type { OrderItemRow, OrderRow } from '../store/orders';
import type { News } from './tracking-news';
import { TRACKING_STYLE } from './tracking-style';

const STEPS: OrderStatus[] = [...UNDER_WAY_STATUSES, 'delivered'];
const ASK_THE_SENDER = html`<p>Si tienes dudas, pregúntale a quien te mandó el enlace.</p>`;

export const ENDED_LINK_PAGE = frame(
  'Jabita',
  { heading: 'No vemos ese pedido', lead: 'El enlace ya caducó, o llegó incompleto.' },
  ASK_THE_SENDER,
);

export const TRY_LATER_PAGE = frame(
  'Jabita',
  { heading: 'Vuelve en un ratico', lead: 'Ahora mismo no podemos mostrarte el pedido.' },
  html`<p>Abre este mismo enlace dentro de unos minutos.</p>`,
);

/** Links get forwarded, so it names nobody and shows no price, address, phone, note or photo. */
export function trackingPage({ number, status, items }: OrderRow, news: News): Html {
  const title = `Jabita · Pedido ${number}`;
  if (status === 'cancelled') return frame(title, news, ASK_THE_SENDER);

  const coming = items.filter(({ qty, missingQty }) => qty > missingQty);
  return frame(title, news, [
    progress(status),
    coming.length > 0 && checklist(status, coming),
    items.some(({ missingQty }) => missingQty > 0) &&
      html`<p>Faltaron productos, y ya los quitamos de la lista.</p>`,
    isUnderWay(status) && html`<p>Ten el teléfono a mano: el mensajero te va a llamar.</p>`,
  ]);
}

function progress(status: OrderStatus): Html {
  const bars = STEPS.map((_, step) =>
    step <= STEPS.indexOf(status) ? html`<hr class="done" />` : html`<hr />`,
  );
  return html`<div aria-hidden="true">${bars}</div>`;
}

function checklist(status: OrderStatus, items: OrderItemRow[]): Html {
  const lines = items.map(({ qty, missingQty, nameEs, unit, keepCold }) => {
    const details = keepCold ? `${unit} · en frío` : unit;
    return html`<li><b>${qty - missingQty}×</b> ${nameEs} <i>${details}</i></li>`;
  });
  return html`<h2>${status === 'delivered' ? 'Lo que te entregamos' : 'Revísalo en la puerta'}</h2>
    <ul>
      ${lines}
    </ul>`;
}

/** Data in Cuba is slow and dear, so the page asks for nothing more, not even an icon. */
function frame(title: string, { heading, lead }: News, content: HtmlPart): Html {
  return html`<!doctype html>
    <html lang="es">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width,initial-scale=1" />
      <meta name="robots" content="noindex" />
      <link rel="icon" href="data:," />
      <title>${title}</title>
      ${TRACKING_STYLE}
      <header>
        <p><b>${title}</b></p>
        <h1>${heading}</h1>
        <p>${lead}</p>
      </header>
      <main>${content}</main>
    </html>`;
}
