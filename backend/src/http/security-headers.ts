import helmet from '@fastify/helmet';
import type { Api } from './api';

export async function addSecurityHeaders(app: Api): Promise<void> {
  await app.register(helmet, {
    // The server's own pages have no script. `form-action` would block sign-in's redirect.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'unsafe-inline'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'", 'data:'],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // On the web, the sign-in window hands its result to the window that opened it.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
}
