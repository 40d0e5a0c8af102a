import { LIVE_UNAUTHORIZED, type LiveMessage } from '@jabita/core/live';
import { after } from '@jabita/core/time';
import type { WebSocket } from 'ws';
import { IDLE_LIFE_MS, profileOfToken } from '../auth/sessions';
import type { Parts } from '../parts';
import type { Change } from '../store/store';

const TRY_AGAIN_LATER = 1013;

interface Watcher {
  token: string;
  profileId?: string;
  isStaff?: boolean;
  /** The soonest that the session can end from disuse. */
  trustedUntil?: Date;
  /** The newest look-up of the token. An older one may have been overtaken by a sign-out. */
  lookUp?: Promise<unknown>;
}

/** The sockets that are open on this server, and who is at the other end of each. */
export class Audience {
  private readonly watchers = new Map<WebSocket, Watcher>();

  constructor(private readonly parts: Parts) {}

  admit(socket: WebSocket, token: string): void {
    const watcher = { token };
    this.watchers.set(socket, watcher);
    socket.once('close', () => this.watchers.delete(socket));
    void this.identify(socket, watcher);
  }

  tell(change: Change): void {
    if (change.type === 'catalog') return;
    for (const [socket, watcher] of this.watchers) {
      const concerned = change.type === 'reconnected' || change.profileId === watcher.profileId;
      if (change.type !== 'order') {
        if (concerned || !watcher.profileId) void this.identify(socket, watcher);
      } else if (concerned || watcher.isStaff) {
        this.pass(socket, watcher, {
          type: 'order',
          orderId: change.orderId,
          status: change.status,
        });
      }
    }
  }

  private pass(socket: WebSocket, watcher: Watcher, news: LiveMessage): void {
    if (watcher.trustedUntil && this.parts.clock.now() < watcher.trustedUntil) send(socket, news);
    else void this.identify(socket, watcher);
  }

  private async identify(socket: WebSocket, watcher: Watcher): Promise<void> {
    const lookUp = profileOfToken(this.parts, watcher.token);
    watcher.lookUp = lookUp;
    try {
      const profile = await lookUp;
      if (watcher.lookUp !== lookUp) return;
      if (!profile) return socket.close(LIVE_UNAUTHORIZED);
      watcher.profileId = profile.id;
      watcher.isStaff = profile.role === 'staff';
      watcher.trustedUntil = after(this.parts.clock.now(), IDLE_LIFE_MS[profile.role]);
      send(socket, { type: 'ready' });
    } catch {
      socket.close(TRY_AGAIN_LATER);
    }
  }
}

function send(socket: WebSocket, message: LiveMessage): void {
  socket.send(JSON.stringify(message));
}
