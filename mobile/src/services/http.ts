import { ERRORS, type ErrorBody } from '@jabita/core/errors';
import { SECOND } from '@jabita/core/time';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { Failure, FailureCode, Outcome } from '../types/failure';

export const TIMEOUT_MS = 15 * SECOND;
const NO_ANSWER: FailureCode[] = ['offline', 'timeout', 'unavailable'];

export type Request = Pick<
  AxiosRequestConfig,
  'url' | 'method' | 'params' | 'data' | 'headers' | 'responseType' | 'timeout'
>;

type Answer<Data> = Outcome<Data> & { meta?: { etag?: string } };

export type Http = <Data>(request: Request) => Promise<Answer<Data>>;

interface HttpOptions {
  apiUrl: string;
  token?: string;
  /** Ends every request, present and future. */
  signal: AbortSignal;
  onReachability(isReachable: boolean): void;
  onUnauthorized(): void;
}

/** A client for one account. It never throws, and never holds another account's token. */
export function createHttp({
  apiUrl,
  token,
  signal,
  onReachability,
  onUnauthorized,
}: HttpOptions): Http {
  const client = axios.create({
    baseURL: apiUrl,
    headers: headersFor(token),
    signal,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: (status) => status < 400,
  });

  return async <Data>(request: Request): Promise<Answer<Data>> => {
    try {
      const { data, headers } = await client.request<Data>(request);
      // A hotel's Wi-Fi can answer in the API's place.
      if (String(headers['content-type']).includes('text/html')) throw new Error('Not our API');
      onReachability(true);
      return { data, meta: { etag: headers.etag as string | undefined } };
    } catch (thrown) {
      const error = failureOf(thrown);
      onReachability(!NO_ANSWER.includes(error.code));
      if (token && error.status === 401) onUnauthorized();
      return { error };
    }
  };
}

/** Outlives the account's own client. Offline, the token is left to expire. */
export function revokeToken(apiUrl: string, token: string): void {
  axios.delete(`${apiUrl}/auth/session`, { headers: headersFor(token) }).catch(() => undefined);
}

function headersFor(token?: string): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** The server read the request and said no, so sending it again would change nothing. */
export function isRefusal({ status }: Failure): boolean {
  return status !== undefined && status < 500 && status !== 408 && status !== 429;
}

function failureOf(thrown: unknown): Failure {
  if (!isAxiosError<Partial<ErrorBody> | null>(thrown)) return { code: 'offline' };
  if (!thrown.response?.status)
    return { code: thrown.code === 'ETIMEDOUT' ? 'timeout' : 'offline' };

  const { status, data } = thrown.response;
  if (data?.code && data.code in ERRORS) return { status, code: data.code, details: data.details };
  return { status, code: status > 500 ? 'unavailable' : 'internal' };
}
