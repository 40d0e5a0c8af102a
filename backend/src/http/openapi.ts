import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { OPEN, type Api } from './api';

/** Describes the routes that are added after it. */
export async function serveOpenApi(app: Api): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Jabita', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) => {
      const { schema, url } = jsonSchemaTransform(input);
      const security = input.route.config?.open ? [] : [{ session: [] }];
      return { url, schema: { ...schema, security } };
    },
  });
  app.get('/openapi.json', { config: OPEN }, () => app.swagger());
}
