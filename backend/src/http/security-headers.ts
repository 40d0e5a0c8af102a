import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

// The server's own pages have no script. `form-action` would block sign-in's redirect.
const PAGE_SOURCES = {
  defaultSrc: ["'none'"],
  styleSrc: ["'unsafe-inline'"],
  fontSrc: ["'self'"],
  imgSrc: ["'self'", 'data:'],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

/** With the content policy of the server's pages, and these directives added or replaced. */
export function securityHeaders(sources?: Record<string, string[]>): onRequestHookHandler {
  // Helmet's Fastify plugin would work these out again for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: { ...PAGE_SOURCES, ...sources } },
    // On the web, the sign-in window hands its result to the window that opened it.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // These serve only browsers and plug-ins that are gone, and would ride on every answer.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  return (request, reply, done) => setHeaders(request.raw, reply.raw, () => done());
}
