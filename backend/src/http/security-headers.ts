import helmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import type { Api } from './api';

// The server's own pages have no script. `form-action` would block sign-in's redirect.
const PAGE_SOURCES = {
  defaultSrc: ["'none'"],
  styleSrc: ["'unsafe-inline'"],
  fontSrc: ["'self'"],
  imgSrc: ["'self'", 'data:'],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

/** The policy of the server's pages, with these directives added or replaced. */
export function contentPolicy(sources?: Record<string, string[]>): FastifyHelmetOptions {
  return {
    contentSecurityPolicy: { useDefaults: false, directives: { ...PAGE_SOURCES, ...sources } },
  };
}

export async function addSecurityHeaders(app: Api): Promise<void> {
  await app.register(helmet, {
    ...contentPolicy(),
    // On the web, the sign-in window hands its result to the window that opened it.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
}
