import formBody from '@fastify/formbody';
import { SECOND } from '@jabita/core/time';
import type { RouteHandlerMethod } from 'fastify';
import { OPEN, type Api } from '../http/api';
import { RATE_LIMITS } from '../http/rate-limits';
import { preferredLanguage, sendPage } from '../pages/page';
import type { Parts } from '../parts';
import { parseAuthorization } from './authorization';
import { brokenLinkPage } from './sign-in-pages';
import { askForAddress, checkCode, sendCode, signInForm, type SignInStep } from './sign-in-steps';

export async function signInRoutes(app: Api, parts: Parts): Promise<void> {
  await app.register(formBody);
  const config = { ...OPEN, rateLimit: RATE_LIMITS.signIn };

  app.get('/auth/authorize', { config: OPEN }, handlerFor(parts, askForAddress));
  app.post('/auth/authorize', { config }, handlerFor(parts, sendCode));
  app.post('/auth/code', { config }, handlerFor(parts, checkCode));
}

function handlerFor(parts: Parts, step: SignInStep): RouteHandlerMethod {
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
