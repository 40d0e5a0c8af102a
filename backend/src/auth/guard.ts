import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import type { Parts } from '../parts';
import type { ProfileRow } from '../store/accounts';
import { profileOfToken } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** The person who is signed in, on every route that is not open. */
    profile: ProfileRow;
  }
}

export function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthorized');
  return token;
}

/** Closes every route that does not say it is open, and keeps `/staff/` for staff. */
export function guardRoutes(app: Api, parts: Parts): void {
  app.decorateRequest('profile');
  app.addHook('onRequest', async (request, reply) => {
    const { config, url } = request.routeOptions;
    if (url === undefined || config.open) return;

    const profile = await profileOfToken(parts, bearerToken(request));
    if (!profile) throw new ApiError('unauthorized');
    if (url.startsWith('/staff/') && profile.role !== 'staff') throw new ApiError('forbidden');
    request.profile = profile;
    reply.header('cache-control', 'no-store');
  });
}
