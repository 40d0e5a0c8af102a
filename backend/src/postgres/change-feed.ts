import { randomUUID } from 'node:crypto';
import { SECOND } from '@jabita/core/time';
import { Client, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { Change } from '../store/store';
import { connectionConfig } from './pool';

const CHANNEL = 'jabita_changes';
const RECONNECT_MS = SECOND / 2;
const HEARTBEAT_MS = 5 * SECOND;

interface Announcement {
  origin: string;
  change: Change;
}

/** Carries changes between servers over LISTEN/NOTIFY. */
export class ChangeFeed {
  private readonly origin = randomUUID();
  private readonly listeners = new Set<(change: Change) => void>();
  private client?: Client;
  private reconnection?: NodeJS.Timeout;
  private closed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly log: Logger,
  ) {}

  subscribe(listener: (change: Change) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** PostgreSQL holds these back until the client's transaction commits. */
  async tellOthers(client: PoolClient, changes: Change[]): Promise<void> {
    if (changes.length === 0) return;
    const announcements = changes.map((change): Announcement => ({ origin: this.origin, change }));
    await client.query({
      name: 'announce_changes',
      text: 'select pg_notify($1, announcement::text) from json_array_elements($2) as announcement',
      values: [CHANNEL, JSON.stringify(announcements)],
    });
  }

  /** This server hears of its own changes at once, so that the next request already sees them. */
  tellOwn(change: Change): void {
    for (const listener of this.listeners) listener(change);
  }

  async listen(): Promise<void> {
    const client = new Client(connectionConfig(this.databaseUrl));
    this.client = client;
    client.on('error', (error) => this.log.warn({ err: error }, 'change feed lost'));
    client.once('end', () => this.reconnectSoon());
    client.on('notification', ({ payload = '' }) => {
      const { origin, change } = JSON.parse(payload) as Announcement;
      if (origin !== this.origin) this.tellOwn(change);
    });
    await client.connect();
    dropWhenSilent(client);
    try {
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.reconnection);
    await this.client?.end();
  }

  private reconnectSoon(): void {
    if (this.closed) return;
    clearTimeout(this.reconnection);
    this.reconnection = setTimeout(() => {
      this.listen().then(
        () => this.tellOwn({ type: 'reconnected' }),
        () => this.reconnectSoon(),
      );
    }, RECONNECT_MS);
  }
}

/** A connection that only listens would never find out that the other end has stopped talking. */
function dropWhenSilent(client: Client): void {
  const heartbeat = setInterval(() => {
    client.query('select').catch(() => client.end());
  }, HEARTBEAT_MS);
  client.once('end', () => clearInterval(heartbeat));
}
