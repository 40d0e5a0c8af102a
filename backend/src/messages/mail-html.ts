import { html, type Html } from '@jabita/core/html';
import { DARK_STYLE, styledAs } from './mail-style';
import type { Message, MessageRow } from './message';

function heroOf({ heading, subheading }: Message): Html {
  return html`<div ${styledAs('hero')}>
    <b style="font-size:18px">Jabita</b>
    <h1 style="margin:16px 0 4px;font-size:26px;line-height:1.2">${heading}</h1>
    ${subheading}
  </div>`;
}

function tableOf(rows: MessageRow[], title?: string): Html {
  return html`${title && html`<h2 style="margin:20px 0 8px;font-size:16px">${title}</h2>`}
    <table width="100%" cellspacing="0">
      ${rows.map(
        ({ label, value, strong }) =>
          html`<tr style="font-weight:${strong ? 800 : 400}">
            <td ${styledAs('label')}>${label}</td>
            <td ${styledAs('value')}>${value}</td>
          </tr>`,
      )}
    </table>`;
}

export function asHtml(message: Message, operatorName: string): string {
  const { language, subject, paragraphs, code, quote, facts = [], receipt, link } = message;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${subject}</title>
        ${DARK_STYLE}
      </head>
      <body ${styledAs('body')}>
        <div ${styledAs('card')}>
          ${heroOf(message)}
          <div style="padding:4px 20px 20px">
            ${code && html`<p ${styledAs('code')}>${code}</p>`}
            ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
            ${quote && html`<p ${styledAs('quote')}>${quote}</p>`}
            ${facts.length > 0 && tableOf(facts)} ${receipt && tableOf(receipt.rows, receipt.title)}
            ${link && html`<a href="${link.url}" ${styledAs('button')}>${link.label}</a>`}
          </div>
        </div>
        <p ${styledAs('footer')}>${operatorName}</p>
      </body>
    </html>`.markup;
}
