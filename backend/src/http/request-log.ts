import type { Api } from './api';

/** One line a request, under the id that its answer carries in `X-Request-Id`. */
export function logRequests(app: Api): void {
  app.decorateReply('refusal');
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  app.addHook('onResponse', ({ log, method, routeOptions }, reply, done) => {
    const { statusCode: status, refusal, elapsedTime } = reply;
    // The route's pattern stands in for the address, which can hold a token or a name.
    const route = routeOptions.url;
    log.info({ method, route, status, refusal, ms: Math.round(elapsedTime) }, 'request');
    done();
  });
}
