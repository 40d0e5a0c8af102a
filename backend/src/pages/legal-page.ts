import { html, type Html } from '@jabita/core/html';
import type { Language } from '@jabita/core/preferences';
import type { Settings } from '../settings/settings';
import { ACCOUNT_DELETION } from './legal/account-deletion';
import type { LegalTexts } from './legal/legal-text';
import { PRIVACY } from './legal/privacy';
import { TERMS } from './legal/terms';
import { page } from './page';

export const LEGAL_PAGES = {
  '/privacy': PRIVACY,
  '/terms': TERMS,
  '/delete-account': ACCOUNT_DELETION,
};

const LABELS = {
  es: {
    contact: 'Contacto',
    other: 'en',
    switchLanguage: 'Read in English',
    openApp: 'Abrir Jabita',
  },
  en: {
    contact: 'Contact',
    other: 'es',
    switchLanguage: 'Leer en español',
    openApp: 'Open Jabita',
  },
};

export function legalPage(
  { operatorName, supportEmail, appUrl }: Settings,
  texts: LegalTexts,
  language: Language,
): Html {
  const { title, lead, sections } = texts[language];
  const { contact, other, switchLanguage, openApp } = LABELS[language];
  const otherPages = Object.entries(LEGAL_PAGES)
    .filter(([, linked]) => linked !== texts)
    .map(
      ([path, linked]) =>
        html`<a class="quiet" href="${path}?lang=${language}">${linked[language].title}</a>`,
    );

  return page(
    language,
    title,
    html`<article>
        <a href="?lang=${other}" lang="${other}" hreflang="${other}">${switchLanguage}</a>
        <p>${lead(operatorName)}</p>
        ${Object.entries(sections).map(([heading, content]) => section(heading, content))}
        <h2>${contact}</h2>
        <p>${operatorName}<br /><a href="mailto:${supportEmail}">${supportEmail}</a></p>
      </article>
      <nav><a class="quiet" href="${appUrl}/">${openApp}</a>${otherPages}</nav>`,
  );
}

function section(heading: string, content: string | string[]): Html {
  const body =
    typeof content === 'string'
      ? html`<p>${content}</p>`
      : html`<ul>
          ${content.map((point) => html`<li>${point}</li>`)}
        </ul>`;
  return html`<h2>${heading}</h2>
    ${body}`;
}
