import { SECOND } from '@jabita/core/time';
import { request } from 'undici';

// Shorter than the app's 15 seconds, so that the sender hears why.
export const SERVICE_TIMEOUT_MS = 10 * SECOND;

export interface Answer {
  ok: boolean;
  status: number;
  text: string;
}

/** One bounded request to a service that the operator named. */
export async function callService(
  url: string,
  options: { method: 'GET' | 'PUT'; headers?: Record<string, string>; body?: string },
): Promise<Answer> {
  const signal = AbortSignal.timeout(SERVICE_TIMEOUT_MS);
  const { statusCode: status, body } = await request(url, { ...options, signal });
  return { ok: status >= 200 && status < 300, status, text: await body.text() };
}
