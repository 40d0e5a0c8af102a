import { extname } from 'node:path';
import serveStatic from '@fastify/static';
import { OPEN, type Api } from '../http/api';
import { securityHeaders } from '../http/security-headers';

// Expo puts a hash of a file's content in its name: "index-<hash>.js", "icon.<hash>@2x.png".
const HASHED_NAME = /[.-][\da-f]{32}(@[\d.]+x)?(\.\w+)+$/;
const OWN_AND_PICKED = ["'self'", 'blob:', 'data:'];

function appSources(publicUrl: string): Record<string, string[]> {
  return {
    scriptSrc: ["'self'"],
    // react-native-web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: OWN_AND_PICKED,
    // A picked picture is fetched before it is sent. To Safari 15, a socket is not 'self'.
    connectSrc: [...OWN_AND_PICKED, publicUrl.replace(/^http/i, 'ws')],
    // Staff print from a frame.
    frameSrc: ["'self'"],
    formAction: ["'self'"],
  };
}

/** Serves an Expo web export at /app/, with the .br and .gz files that the build put beside it. */
export async function serveWebApp(
  app: Api,
  { folder, publicUrl }: { folder: string; publicUrl: string },
): Promise<void> {
  await app.register(serveStatic, {
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const isHashed = HASHED_NAME.test(path);
      response.setHeader(
        'cache-control',
        isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      response.setHeader('vary', 'accept-encoding');
    },
  });

  const options = { config: OPEN, schema: { hide: true } };
  for (const path of ['/', '/app']) app.get(path, options, (_, reply) => reply.redirect('/app/'));

  app.get<{ Params: { '*': string } }>(
    '/app/*',
    { ...options, onRequest: securityHeaders(appSources(publicUrl)) },
    ({ params: { '*': path } }, reply) =>
      // An address with no extension is one of the app's screens.
      reply.sendFile(extname(path) ? path : 'index.html', folder),
  );
}
