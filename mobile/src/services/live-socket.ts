import type { LiveMessage } from '@jabita/core/live';
import { SECOND } from '@jabita/core/time';

const LONGEST_WAIT_MS = 15 * SECOND;

interface LiveOptions {
  apiUrl: string;
  token: string;
  signal: AbortSignal;
  onMessage(message: LiveMessage): void;
  /** With no code when the socket was given up on this side. */
  onClose(code?: number): void;
}

interface LiveSocket {
  /** For when the socket may be dead: one that loses its network is never told so. */
  replace(): void;
}

/** Keeps a socket to the server open until the signal ends it. */
export function keepSocketOpen({
  apiUrl,
  token,
  signal,
  onMessage,
  onClose,
}: LiveOptions): LiveSocket {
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
      // Spread out, so that a server that restarts is not met by every phone at once.
      const waitMs =
        Math.min(2 ** failures++ * SECOND, LONGEST_WAIT_MS) * (0.5 + Math.random() / 2);
      retry = setTimeout(connect, waitMs);
      onClose(code);
    };
  }

  function giveUp(): void {
    clearTimeout(retry);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  connect();
  signal.addEventListener('abort', giveUp);
  return {
    replace() {
      if (signal.aborted) return;
      giveUp();
      connect();
      onClose();
    },
  };
}
