import type { ServerResponse } from 'node:http';
import type { Api } from './api';

/**
 * Closing waits for the requests under way and for nothing else. Left alone, Node would also wait
 * for the connections that browsers and proxies hold open in case of another.
 */
export function drainOnClose(app: Api): void {
  let underWay = 0;
  let closing = false;
  const hangUpIfDrained = (): void => {
    if (closing && underWay === 0) app.server.closeAllConnections();
  };
  const noteEnd = (): void => {
    underWay--;
    hangUpIfDrained();
  };

  app.server.on('request', (_request, response: ServerResponse) => {
    underWay++;
    response.once('close', noteEnd);
  });
  app.addHook('preClose', (done) => {
    closing = true;
    hangUpIfDrained();
    done();
  });
}
