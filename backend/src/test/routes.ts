import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { openShopWithPeople } from './shop';

/** Opens a shop, and lists every route that its server registers, hidden from OpenAPI or not. */
export async function openShopWithRoutes() {
  const routesByServer = new Map();
  function watch({ fastify }) {
    routesByServer.set(fastify, []);
    fastify.addHook('onRoute', (route) => routesByServer.get(fastify).push({ ...route }));
  }

  subscribe('fastify.initialization', watch);
  const cast = await openShopWithPeople();
  unsubscribe('fastify.initialization', watch);
  await cast.shop.app.ready();

  const routes = routesByServer
    .get(cast.shop.app)
    .flatMap(({ method, url, schema }) =>
      [method].flat().map((method) => ({ method, url, schema, name: `${method} ${url}` })),
    )
    .filter(({ method }) => method !== 'HEAD');
  return { ...cast, routes };
}

export function withParams(url, value = randomUUID()) {
  return url.replace(/:\w+|\*/g, value);
}
