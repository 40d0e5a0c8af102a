import serveStatic from '@fastify/static';
import { OPEN, type Api } from '../http/api';
import type { Parts } from '../parts';
import { ASSETS_FOLDER, WEB_APP_FOLDER } from '../paths';
import { LEGAL_PAGES, legalPage } from './legal-page';
import { preferredLanguage, sendPage } from './page';
import { serveWebApp } from './web-app';

export function pageRoutes(app: Api, { settings }: Parts): void {
  app.register(serveAssets);
  app.register(serveWebApp, { folder: WEB_APP_FOLDER, publicUrl: settings.publicUrl });

  for (const [path, texts] of Object.entries(LEGAL_PAGES)) {
    app.get<{ Querystring: { lang?: string } }>(path, { config: OPEN }, (request, reply) => {
      const wishes = [request.query.lang, request.headers['accept-language']].join();
      return sendPage(reply, legalPage(settings, texts, preferredLanguage(wishes)));
    });
  }
}

async function serveAssets(app: Api): Promise<void> {
  await app.register(serveStatic, { root: ASSETS_FOLDER, serve: false, maxAge: '30d' });
  app.get<{ Params: { file: string } }>('/assets/:file', { config: OPEN }, (request, reply) =>
    reply.sendFile(request.params.file),
  );
}
