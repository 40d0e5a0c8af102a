import serveStatic from '@fastify/static';
import { OPEN, type Api } from '../http/api';
import { ASSETS_FOLDER } from '../paths';

export async function pageRoutes(app: Api): Promise<void> {
  await app.register(serveStatic, { root: ASSETS_FOLDER, serve: false, maxAge: '30d' });

  app.get<{ Params: { file: string } }>('/assets/:file', { config: OPEN }, (request, reply) =>
    reply.sendFile(request.params.file),
  );
}
