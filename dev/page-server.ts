import formBody from '@fastify/formbody';
import serveStatic from '@fastify/static';
import { ASSETS_FOLDER } from '@jabita/backend/paths';
import { fastify, type FastifyInstance } from 'fastify';

/** A server for a stand-in's pages: it takes forms, and has the shop's logo and typeface. */
export async function createPageServer(): Promise<FastifyInstance> {
  const app = fastify({ forceCloseConnections: true });
  await app.register(formBody);
  await app.register(serveStatic, { root: ASSETS_FOLDER, prefix: '/assets/' });
  return app;
}
