import { setTimeout as sleep } from 'node:timers/promises';
import { sendRefusal } from '@jabita/backend/http/answer-errors';
import { ApiError } from '@jabita/backend/http/api-error';
import { SECOND } from '@jabita/core/time';
import type { FastifyInstance } from 'fastify';
import { trackSockets } from './track-sockets';

export const FAILURES = [
  'none',
  'slow',
  'time-out',
  '500',
  '401',
  'unreachable',
  'lost-answer',
] as const;
export type Failure = (typeof FAILURES)[number];

export interface FailureSwitch {
  failure: Failure;
}

const SLOW_MS = 3 * SECOND;

/** Makes every request to a server fail in whichever way the switch is set to. */
export function addFailureSwitch(app: FastifyInstance): FailureSwitch {
  const setting = switchThatCutsSockets(app);

  app.addHook('onRequest', async (request, reply) => {
    switch (setting.failure) {
      case 'slow':
        return sleep(SLOW_MS);
      case '500':
        return sendRefusal(reply, new ApiError('internal'));
      case '401':
        return request.headers.authorization && sendRefusal(reply, new ApiError('unauthorized'));
      case 'unreachable':
        request.socket.destroy();
        return void reply.hijack();
      case 'time-out':
        return void reply.hijack();
    }
  });
  app.addHook('onSend', (request, _reply, _payload, done) => {
    if (setting.failure === 'lost-answer') request.socket.destroy();
    done();
  });
  return setting;
}

function switchThatCutsSockets({ server }: FastifyInstance): FailureSwitch {
  const cutSockets = trackSockets(server);
  let current: Failure = 'none';
  return {
    get failure() {
      return current;
    },
    set failure(failure) {
      current = failure;
      if (failure === 'unreachable') cutSockets();
    },
  };
}
