import { randomUUID } from 'node:crypto';
import { LIMITS } from '@jabita/core/limits';
import { MINUTE } from '@jabita/core/time';
import { fastify, LogController, type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { sendRefusal } from './answer-errors';
import type { Api } from './api';
import { ApiError } from './api-error';

export function createApi(log: FastifyBaseLogger, trustProxy: string): Api {
  const app: Api = fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy,
    bodyLimit: LIMITS.jsonBytes,
    // Long enough for a photo over a Cuban mobile connection.
    requestTimeout: 5 * MINUTE,
    frameworkErrors: (_error, _request, reply) =>
      void sendRefusal(reply, new ApiError('bad_request')),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  readOnlyJson(app);
  logRequests(app);
  return app;
}

function readOnlyJson(app: Api): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many clients name the type on every request, also on those with no body.
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );
}

function logRequests(app: Api): void {
  // The route's pattern stands in for the address, which can hold a token or a name.
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });
}
