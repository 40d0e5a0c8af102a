import websocket from '@fastify/websocket';
import { LIVE_UNAUTHORIZED } from '@jabita/core/live';
import { SECOND } from '@jabita/core/time';
import type { WebSocket } from 'ws';
import * as z from 'zod/mini';
import { OPEN, type Api } from '../http/api';
import type { Parts } from '../parts';
import { Audience } from './audience';

const GREETING_WITHIN_MS = 10 * SECOND;
const PING_EVERY_MS = 25 * SECOND;

const greeting = z.object({ token: z.string() });

export async function enableSockets(app: Api): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: 1024 },
    // A phone that lost its signal would hold up a polite close, and the app reconnects anyway.
    preClose(done) {
      for (const socket of app.websocketServer.clients) socket.terminate();
      app.websocketServer.close(() => done());
    },
  });
}

export function liveRoutes(app: Api, parts: Parts): void {
  const audience = new Audience(parts);
  const stopListening = parts.store.onChange((change) => audience.tell(change));
  app.addHook('onClose', () => stopListening());

  // Open, because a browser's socket can send no header: the token is the first message.
  app.get('/live', { websocket: true, config: OPEN }, (socket) => {
    const impatience = setTimeout(() => socket.terminate(), GREETING_WITHIN_MS);
    socket.once('close', () => clearTimeout(impatience));
    socket.once('message', (message: Buffer) => {
      clearTimeout(impatience);
      try {
        audience.admit(socket, greeting.parse(JSON.parse(message.toString())).token);
      } catch {
        socket.close(LIVE_UNAUTHORIZED);
      }
    });
    dropWhenSilent(socket);
  });
}

function dropWhenSilent(socket: WebSocket): void {
  let answered = true;
  const pings = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, PING_EVERY_MS);
  socket.on('pong', () => (answered = true));
  socket.once('close', () => clearInterval(pings));
}
