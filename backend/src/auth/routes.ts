import formBody from '@fastify/formbody';
import { SECOND } from '@jabita/core/time';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { OPEN, type Api } from '../http/api';
import { ApiError } from '../http/api-error';
import { RATE_LIMITS } from '../http/rate-limits';
import { preferredLanguage, sendPage } from '../pages/page';
import type { Parts } from '../parts';
import { parseAuthorization } from './authorization';
import { brokenLinkPage, busyPage } from './sign-in-pages';
import { askForAddress, checkCode, sendCode, signInForm, type SignInStep } from './sign-in-steps';

type Handler = (request: FastifyRequest, reply: FastifyReply) => Promise<FastifyReply>;

export async function signInRoutes(app: Api, parts: Parts): Promise<void> {
  await app.register(formBody);
  answerFailuresWithAPage(app, parts);
  // Counted once the form is read, so that a refusal knows the language and the way back.
  const config = { ...OPEN, rateLimit: { ...RATE_LIMITS.signIn, hook: 'preHandler' as const } };

  app.get('/auth/authorize', { config: OPEN }, handlerFor(parts, askForAddress));
  app.post('/auth/authorize', { config }, handlerFor(parts, sendCode));
  app.post('/auth/code', { config }, handlerFor(parts, checkCode));
}

/** These routes are read by a person in a browser, who must not be left with JSON. */
function answerFailuresWithAPage(app: Api, parts: Parts): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const status = error instanceof ApiError ? error.status : (error.statusCode ?? 503);
    if (status >= 500) request.log.error({ err: error }, 'sign-in failed');
    return handlerFor(parts, (_, visit) => ({ page: busyPage(visit), status }))(request, reply);
  });
}

function handlerFor(parts: Parts, step: SignInStep): Handler {
  return async ({ body, query, headers }, reply) => {
    const fields = body ?? query;
    const authorization = parseAuthorization(parts.settings, fields);
    const language = preferredLanguage(authorization?.ui_locales || headers['accept-language']);
    // Never a redirect: the address to go back to is part of what may be wrong.
    if (!authorization) return sendPage(reply, brokenLinkPage(language), 400);

    const result = await step(parts, { authorization, language }, signInForm.parse(fields));
    if ('redirectTo' in result) return reply.redirect(result.redirectTo, 303);
    if (result.waitMs) reply.header('retry-after', Math.ceil(result.waitMs / SECOND));
    return sendPage(reply, result.page, result.status);
  };
}
