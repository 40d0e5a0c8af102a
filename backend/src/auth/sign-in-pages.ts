import { html, type Html } from '@jabita/core/html';
import type { Language } from '@jabita/core/preferences';
import { page } from '../pages/page';
import type { Settings } from '../settings/settings';
import type { AuthorizationRequest } from './authorization';
import { SIGN_IN_TEXTS, type SignInProblem } from './sign-in-texts';

/** The forms carry the whole request, so they need no cookie and no script. */
export interface Visit {
  authorization: AuthorizationRequest;
  language: Language;
}

export interface CodeForm {
  address: string;
  serial?: string;
  problem?: SignInProblem;
  wasSentAgain?: boolean;
}

function hiddenFields(fields: Record<string, string | undefined>): Html[] {
  return Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
}

function firstPageUrl(authorization: AuthorizationRequest): string {
  return `/auth/authorize?${new URLSearchParams(authorization).toString()}`;
}

function problemLine(...sentences: (string | false | undefined)[]): Html {
  return html`<p id="problem" class="problem" role="alert">
    ${sentences.filter(Boolean).join(' ')}
  </p>`;
}

export function addressPage(
  { sms }: Settings,
  { authorization, language }: Visit,
  { typed, problem }: { typed?: string; problem?: SignInProblem } = {},
): Html {
  const texts = SIGN_IN_TEXTS[language];
  const callingCodes = sms?.callingCodes.map((code) => `+${code}`).join(', ');
  return page(
    language,
    texts.addressTitle,
    html`<p>${texts.addressLead}</p>
      <form method="post" action="/auth/authorize">
        ${hiddenFields(authorization)}
        <label for="identifier">${sms ? texts.emailOrPhone : texts.email}</label>
        <input
          id="identifier"
          name="identifier"
          value="${typed}"
          inputmode="email"
          autocomplete="email"
          autocapitalize="none"
          spellcheck="false"
          aria-invalid="${String(Boolean(problem))}"
          aria-describedby="problem"
          required
          autofocus
        />
        ${problemLine(problem && texts.problems[problem], problem === 'address_invalid' && callingCodes)}
        <button>${texts.send}</button>
      </form>
      <p class="small">
        <a href="/privacy?lang=${language}">${texts.privacy}</a> ·
        <a href="/terms?lang=${language}">${texts.terms}</a>
      </p>`,
  );
}

export function codePage(
  { authorization, language }: Visit,
  { address, serial, problem, wasSentAgain }: CodeForm,
): Html {
  const texts = SIGN_IN_TEXTS[language];
  const carried = hiddenFields({ ...authorization, address, serial });
  return page(
    language,
    texts.codeTitle,
    html`<p>
        ${wasSentAgain ? texts.sentAgainTo : texts.sentTo} <b>${address}</b>. ${texts.codeLead}
      </p>
      <form method="post" action="/auth/code">
        ${carried}
        <label for="code">${texts.code}</label>
        <input
          id="code"
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          aria-invalid="${String(Boolean(problem))}"
          aria-describedby="problem"
          required
          autofocus
        />
        ${problemLine(problem && texts.problems[problem])}
        <button>${texts.enter}</button>
      </form>
      <form method="post" action="/auth/authorize">
        ${carried}
        <button class="quiet">${texts.sendAgain}</button>
      </form>
      <a class="quiet" href="${firstPageUrl(authorization)}">${texts.changeAddress}</a>`,
  );
}

export function brokenLinkPage(language: Language): Html {
  const texts = SIGN_IN_TEXTS[language];
  return page(language, texts.brokenTitle, html`<p>${texts.brokenLead}</p>`);
}

export function busyPage({ authorization, language }: Visit): Html {
  const texts = SIGN_IN_TEXTS[language];
  return page(
    language,
    texts.busyTitle,
    html`<p>${texts.busyLead}</p>
      <a class="quiet" href="${firstPageUrl(authorization)}">${texts.tryAgain}</a>`,
  );
}
