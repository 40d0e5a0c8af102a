import type { LiveMessage } from '@jabita/core/live';
import { SECOND } from '@jabita/core/time';

const LONGEST_WAIT_MS = 15 * SECOND;

interface LiveOptions {
  apiUrl: string;
  token: string;
  signal: AbortSignal;
  onMessage(message: LiveMessage): void;
  onClose(code: number): void;
}

/** Keeps a socket to the server open until the signal ends it. */
export function keepSocketOpen({ apiUrl, token, signal, onMessage, onClose }: LiveOptions): void {
  let socket: WebSocket;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function connect(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      failures = 0;
      onMessage(JSON.parse(data) as LiveMessage);
    };
    socket.onclose = ({ code }) => {
      if (signal.aborted) return;
      // Spread out, so that a server that restarts is not met by every phone at once.
      const waitMs =
        Math.min(2 ** failures++ * SECOND, LONGEST_WAIT_MS) * (0.5 + Math.random() / 2);
      retry = setTimeout(connect, waitMs);
      onClose(code);
    };
  }

  connect();
  signal.addEventListener('abort', () => {
    clearTimeout(retry);
    socket.close();
  });
}
