import { html, type Html } from '@jabita/core/html';
import { PALETTES } from '@jabita/core/palette';
import type { Message, MessageRow } from './message';

const color = PALETTES.light;

// Mail programs drop style sheets, so every element carries its own style.
const STYLES = {
  body: `margin:0;padding:16px;background:${color.page};color:${color.text};font:16px/1.45 Nunito,Arial,sans-serif`,
  card: `max-width:520px;margin:auto;overflow:hidden;background:${color.surface};border:1px solid ${color.border};border-radius:18px`,
  hero: `padding:24px;color:${color.onFill};background-color:${color.heroFrom};background-image:linear-gradient(150deg,${color.heroFrom},${color.heroTo})`,
  code: `padding:16px;border-radius:14px;background:${color.tint};color:${color.link};font-size:32px;font-weight:800;letter-spacing:8px;text-align:center`,
  quote: `padding:12px 16px;border-radius:14px;background:${color.warningWash};white-space:pre-line`,
  cell: `padding:8px 0;border-top:1px solid ${color.border}`,
  button: `display:block;margin-top:16px;padding:14px;border-radius:14px;background:${color.fill};color:${color.onFill};font-weight:800;text-align:center;text-decoration:none`,
  footer: `color:${color.textMuted};font-size:13px;text-align:center`,
};

function tableOf(rows: MessageRow[]): Html {
  return html`<table width="100%" cellspacing="0">
    ${rows.map(
      ({ label, value, strong }) =>
        html`<tr style="font-weight:${strong ? 800 : 400}">
          <td style="${STYLES.cell}">${label}</td>
          <td style="${STYLES.cell}" align="right">${value}</td>
        </tr>`,
    )}
  </table>`;
}

export function asHtml(message: Message, operatorName: string): string {
  const { language, subject, heading, paragraphs, code, quote, facts, receipt, link } = message;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${STYLES.body}">
        <div style="${STYLES.card}">
          <div style="${STYLES.hero}">
            <b>Jabita</b>
            <h1 style="margin:8px 0 0;font-size:24px">${heading}</h1>
          </div>
          <div style="padding:8px 24px 24px">
            ${code && html`<p style="${STYLES.code}">${code}</p>`}
            ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
            ${quote && html`<p style="${STYLES.quote}">${quote}</p>`}
            ${[facts, receipt].map((rows) => rows && tableOf(rows))}
            ${link && html`<a href="${link.url}" style="${STYLES.button}">${link.label}</a>`}
          </div>
        </div>
        <p style="${STYLES.footer}">${operatorName}</p>
      </body>
    </html>`.markup;
}
