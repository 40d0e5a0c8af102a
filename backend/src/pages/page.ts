import { html, type Html } from '@jabita/core/html';
import type { Language } from '@jabita/core/preferences';
import type { FastifyReply } from 'fastify';
import { PAGE_STYLE } from './page-style';

/** The frame of the server's own pages, in the app's look. */
export function page(language: Language, title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Jabita</title>
        <link rel="icon" href="/assets/logo.svg" />
        ${PAGE_STYLE}
      </head>
      <body>
        <header><img src="/assets/logo.svg" alt="" width="56" height="56" />Jabita</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}

export function sendPage(reply: FastifyReply, document: Html, status = 200): FastifyReply {
  return reply
    .code(status)
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(document.markup);
}

/** The first of our languages in a list such as "fr, en-GB;q=0.8"; else Spanish. */
export function preferredLanguage(tags: string | undefined): Language {
  return /(?:^|[\s,])(es|en)\b/i.exec(tags ?? '')?.[1]?.toLowerCase() === 'en' ? 'en' : 'es';
}
