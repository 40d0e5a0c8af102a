import type { Order } from '@jabita/core/api/orders';
import type { Address } from '@jabita/core/api/recipients';
import { CUBA_ZONE, formatDayAndTime, type Moment } from '@jabita/core/dates';
import { html, type Html } from '@jabita/core/html';
import { formatCubanPhone } from '@jabita/core/phone';
import { unitsIn } from '@jabita/core/pricing';
import { localityOf } from '@jabita/core/provinces';
import type { Wording } from '../../../../i18n/wording';
import { PAPER_STYLE } from './paper-style';
import { linesToCarry, pickListOf, type PickLine } from './pick-list';

function inCuba(moment: Moment, { t, language }: Wording): string {
  // Never "today": paper is read on other days.
  return t('common.cubaTime', { when: formatDayAndTime(moment, language, CUBA_ZONE) });
}

function checklist(lines: PickLine[], { t, nameOf }: Wording): Html {
  const rows = lines.map(
    (line) =>
      html`<tr>
        <td class="narrow"><span class="box"></span></td>
        <td class="narrow"><b>${line.qty}×</b></td>
        <td>${nameOf(line)} · ${line.unit}</td>
        <td class="narrow">${line.keepCold && html`<b class="tag">${t('staffPaper.cold')}</b>`}</td>
      </tr>`,
  );
  const units = t('staffPaper.units', { count: unitsIn(lines) });
  return html`<table>
    <caption>
      ${units}
    </caption>
    ${rows}
  </table>`;
}

function directions(address: Address, { t }: Wording): Html {
  const { fullName, phone, street, references, altName, altPhone } = address;
  const second = [altName, altPhone && formatCubanPhone(altPhone)].filter(Boolean).join(' · ');
  return html`<p class="name"><b>${fullName}</b><br />${formatCubanPhone(phone)}</p>
    <p>${street}<br /><b>${localityOf(address)}</b></p>
    ${references && html`<p>${references}</p>`}
    ${second && html`<p>${t('staffOrders.secondContact')}: ${second}</p>`}`;
}

function slip(order: Order, wording: Wording): Html {
  const { t } = wording;
  const { addressSnapshot, courierNote, expectedBy } = order;
  const note = courierNote && t('staffOrders.courierNote', { note: courierNote });
  const express = order.speed === 'express' && html`<b class="tag">${t('order.speed.express')}</b>`;
  return html`<section class="slip">
    <header>
      <h2>${order.number} ${express}</h2>
      <p>${expectedBy && t('staffOrders.deliverBy', { when: inCuba(expectedBy, wording) })}</p>
    </header>
    <div class="halves">
      <div class="where">
        ${addressSnapshot && directions(addressSnapshot, wording)}
        ${note && html`<p class="note">${note}</p>`}
      </div>
      ${checklist(linesToCarry(order), wording)}
    </div>
    <footer>
      <p>${t('staffPaper.receivedBy')}</p>
      <p>${t('staffPaper.signature')}</p>
      <p>${t('staffPaper.receivedAt')}</p>
    </footer>
  </section>`;
}

/** A pick list for the store, then a slip for each door. It is a gift, so no price is on it. */
export function courierPaper(orders: Order[], wording: Wording): Html {
  const { t, language } = wording;
  const title = `Jabita · ${t('staffPaper.pickList')}`;
  const numbers = orders.map((order) => order.number).join(', ');
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          ${PAPER_STYLE}
        </style>
      </head>
      <body>
        <section>
          <header>
            <h1>${title}</h1>
            <p>${inCuba(new Date(), wording)}</p>
          </header>
          <p class="numbers">
            <b>${t('staffPaper.orders', { count: orders.length })}:</b> ${numbers}
          </p>
          ${checklist(pickListOf(orders, language), wording)}
        </section>
        ${orders.map((order) => slip(order, wording))}
      </body>
    </html>`;
}
