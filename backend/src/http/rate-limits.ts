import rateLimit, { type RateLimitOptions } from '@fastify/rate-limit';
import { HOUR, MINUTE } from '@jabita/core/time';
import type { Api } from './api';
import { ApiError } from './api-error';

/** By network address, and generous: a mobile carrier puts thousands of people behind one. */
export const RATE_LIMITS = {
  signIn: { max: 600, timeWindow: MINUTE },
  referralLookUp: { max: 240, timeWindow: MINUTE },
  support: { max: 120, timeWindow: HOUR },
} satisfies Record<string, RateLimitOptions>;

export async function enableRateLimits(app: Api): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: () => new ApiError('rate_limited'),
  });
}
