import { randomUUID } from 'node:crypto';
import { LIMITS } from '@jabita/core/limits';
import { MINUTE } from '@jabita/core/time';
import { fastify, LogController, type FastifyBaseLogger } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { sendRefusal } from './answer-errors';
import type { Api } from './api';
import { ApiError } from './api-error';
import { drainOnClose } from './drain';
import { replyWriter } from './reply-writer';
import { logRequests } from './request-log';

export function createApi(log: FastifyBaseLogger, trustProxy: string): Api {
  const app: Api = fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy,
    bodyLimit: LIMITS.jsonBytes,
    // Long enough for a photo over a Cuban mobile connection.
    requestTimeout: 5 * MINUTE,
    return503OnClosing: false,
    frameworkErrors: (_error, _request, reply) =>
      void sendRefusal(reply, new ApiError('bad_request')),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(replyWriter);
  readOnlyJson(app);
  logRequests(app);
  drainOnClose(app);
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
