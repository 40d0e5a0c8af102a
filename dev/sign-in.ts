import { randomToken, sha256 } from '@jabita/backend/auth/secrets';
import { session, type Session, type SessionRequest } from '@jabita/core/api/accounts';
import { APP_SCHEME, appPaths, AUTH_CLIENT_ID } from '@jabita/core/links';
import type { Mailbox } from './mailbox/mailbox';

const REDIRECT_URI = `${APP_SCHEME}://${appPaths.auth}`;

type Choices = Pick<SessionRequest, 'currency' | 'language' | 'referralCode'>;

/** Signs in as a phone does: through the server's pages, with PKCE and the code that it sends. */
export async function signInOverHttp(
  { apiUrl, mailbox }: { apiUrl: string; mailbox: Mailbox },
  address: string,
  choices: Choices = {},
): Promise<Session> {
  const codeVerifier = randomToken();
  const submit = (path: string, fields: Record<string, string>): ReturnType<typeof post> =>
    post(apiUrl + path, {
      body: new URLSearchParams({
        response_type: 'code',
        client_id: AUTH_CLIENT_ID,
        redirect_uri: REDIRECT_URI,
        code_challenge: sha256(codeVerifier),
        code_challenge_method: 'S256',
        ...fields,
      }),
    });

  await submit('/auth/authorize', { identifier: address });
  const digits = mailbox.latestCode(address);
  if (!digits) throw new Error(`No sign-in code reached ${address}`);

  const { location } = await submit('/auth/code', { address, code: digits });
  const code = new URL(location).searchParams.get('code');
  const { text } = await post(`${apiUrl}/auth/session`, {
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ code, codeVerifier, redirectUri: REDIRECT_URI, ...choices }),
  });
  return session.parse(JSON.parse(text));
}

async function post(url: string, init: RequestInit): Promise<{ text: string; location: string }> {
  const answer = await fetch(url, { ...init, method: 'POST', redirect: 'manual' });
  const text = await answer.text();
  if (answer.status >= 400) throw new Error(`${url} answered ${answer.status}`);
  return { text, location: answer.headers.get('location') ?? '' };
}
