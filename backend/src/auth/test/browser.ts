import { hash, randomBytes } from 'node:crypto';

const HIDDEN_FIELD = /<input type="hidden" name="(\w+)" value="([^"]*)"/g;

/** Opens the sign-in page as the app does, and fills in its forms as a browser with no script. */
export async function openSignIn({ visitor, outbox }, changes) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const request = {
    response_type: 'code',
    client_id: 'jabita',
    redirect_uri: 'jabita://auth',
    state: 'kept-by-the-app',
    code_challenge: hash('sha256', codeVerifier, 'base64url'),
    code_challenge_method: 'S256',
    ui_locales: 'en',
    ...changes,
  };

  async function submit(marker, typed) {
    const form = browser.page.body
      .match(/<form.*?<\/form>/gs)
      .find((markup) => markup.includes(marker));
    const hidden = [...form.matchAll(HIDDEN_FIELD)].map(([, name, value]) => [name, value]);
    const body = new URLSearchParams({ ...Object.fromEntries(hidden), ...typed }).toString();
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    browser.page = await visitor.call('POST', /action="(.*?)"/.exec(form)[1], body, headers);
    return browser.page;
  }

  const browser = {
    page: await visitor.call('GET', `/auth/authorize?${new URLSearchParams(request)}`),
    giveAddress: (identifier) => submit('name="identifier"', { identifier }),
    giveCode: (code = lastCodeIn(outbox), fields) => submit('name="code"', { code, ...fields }),
    giveWrongCode: () => browser.giveCode(lastCodeIn(outbox) === '111111' ? '222222' : '111111'),
    sendAgain: () => submit('class="quiet"'),

    /** What the app does with the redirect. */
    exchange: (fields) =>
      visitor.call('POST', '/auth/session', {
        code: new URL(browser.page.headers.location).searchParams.get('code'),
        codeVerifier,
        redirectUri: request.redirect_uri,
        ...fields,
      }),
  };
  return browser;
}

export function lastCodeIn(outbox) {
  return /\b\d{6}\b/.exec(outbox.messages.at(-1).text)[0];
}

export async function atTheCodeField(shop, address = 'ana@example.com', changes) {
  const browser = await openSignIn(shop, changes);
  await browser.giveAddress(address);
  return browser;
}

export async function signInThroughForms(shop, address, choices) {
  const browser = await atTheCodeField(shop, address);
  await browser.giveCode();
  return (await browser.exchange(choices)).body;
}
