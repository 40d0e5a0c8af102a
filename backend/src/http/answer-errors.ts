import { fieldErrorsOf } from '@jabita/core/field-errors';
import { LIMITS } from '@jabita/core/limits';
import type { FastifyError, FastifyReply } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { Api } from './api';
import { ApiError, tooLarge } from './api-error';

declare module 'fastify' {
  interface FastifyReply {
    /** The code of the error that it carries. */
    refusal?: string;
  }
}

export function sendRefusal(reply: FastifyReply, refusal: ApiError): FastifyReply {
  reply.refusal = refusal.code;
  return reply.code(refusal.status).type('application/json').send(JSON.stringify(refusal.body));
}

/** Turns whatever a route throws into `{code, message, details}`. */
export function answerErrors(app: Api, isOutage: (error: unknown) => boolean): void {
  app.setNotFoundHandler((_request, reply) => sendRefusal(reply, new ApiError('not_found')));

  app.setErrorHandler((error: FastifyError, request, reply) => {
    const refusal = refusalFor(error);
    if (refusal) return sendRefusal(reply, refusal);
    request.log.error({ err: error }, 'request failed');
    return sendRefusal(reply, new ApiError(isOutage(error) ? 'unavailable' : 'internal'));
  });
}

function refusalFor(error: FastifyError): ApiError | null {
  if (error instanceof ApiError) return error;

  const { statusCode = 500 } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation.map(({ keyword, instancePath, message = '', params }) => ({
      ...params,
      code: keyword,
      message,
      path: instancePath.split('/').filter(Boolean),
    }));
    return new ApiError('invalid_input', { fields: fieldErrorsOf(issues) });
  }
  // A 403 here is a path that leads out of a folder of files.
  if (statusCode === 403 || statusCode === 404) return new ApiError('not_found');
  if (statusCode === 413) return tooLarge(LIMITS.jsonBytes / 1024, 'KB');
  if (statusCode === 415) return new ApiError('unsupported_type');
  return statusCode < 500 ? new ApiError('bad_request') : null;
}
