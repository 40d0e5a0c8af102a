import type { SessionRequest } from '@jabita/core/api/accounts';
import { AUTH_CLIENT_ID } from '@jabita/core/links';
import { after, MINUTE } from '@jabita/core/time';
import * as z from 'zod/mini';
import { ApiError } from '../http/api-error';
import type { Parts } from '../parts';
import type { Settings } from '../settings/settings';
import { randomToken, sha256 } from './secrets';

const GRANT_LIFE_MS = 2 * MINUTE;

const authorizationRequest = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(AUTH_CLIENT_ID),
  redirect_uri: z.string(),
  state: z.optional(z.string().check(z.maxLength(1000))),
  code_challenge: z.string().check(z.regex(/^[\w-]{43}$/)),
  code_challenge_method: z.literal('S256'),
  ui_locales: z.optional(z.string().check(z.maxLength(100))),
});

export type AuthorizationRequest = z.output<typeof authorizationRequest>;

export function parseAuthorization(
  settings: Settings,
  fields: unknown,
): AuthorizationRequest | null {
  const { data } = authorizationRequest.safeParse(fields);
  return data && settings.redirectUris.includes(data.redirect_uri) ? data : null;
}

/** Gives the address that hands a new authorization code to the app. */
export async function grant(
  { store, clock }: Parts,
  request: AuthorizationRequest,
  address: string,
): Promise<string> {
  const code = randomToken();
  await store.grants.insert({
    id: sha256(code),
    address,
    codeChallenge: request.code_challenge,
    redirectUri: request.redirect_uri,
    expiresAt: after(clock.now(), GRANT_LIFE_MS),
  });
  const query = new URLSearchParams({ code, ...(request.state && { state: request.state }) });
  return `${request.redirect_uri}?${query.toString()}`;
}

/** Gives the address that signed in. A wrong attempt uses the code up too. */
export async function redeemGrant(
  { store, clock }: Parts,
  request: SessionRequest,
): Promise<string> {
  const granted = await store.grants.delete(sha256(request.code));
  if (
    !granted ||
    granted.expiresAt <= clock.now() ||
    granted.redirectUri !== request.redirectUri ||
    granted.codeChallenge !== sha256(request.codeVerifier)
  ) {
    throw new ApiError('invalid_grant');
  }
  return granted.address;
}
