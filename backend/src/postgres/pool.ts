import { MINUTE, SECOND } from '@jabita/core/time';
import { Pool, type ClientConfig, type PoolConfig } from 'pg';
import type { Logger } from 'pino';
import { codeOf, LOST_CONNECTION, rootCause } from '../http/failures';

// Shorter than the app's 15 seconds, so that the sender hears why.
const PATIENCE_MS = 10 * SECOND;

export function connectionConfig(connectionString: string): ClientConfig {
  return {
    connectionString,
    application_name: 'jabita',
    keepAlive: true,
    keepAliveInitialDelayMillis: PATIENCE_MS,
    // For a database that hangs.
    connectionTimeoutMillis: PATIENCE_MS,
    query_timeout: PATIENCE_MS,
    // For a server that gave up or vanished, whose locks would hold up all the others.
    statement_timeout: PATIENCE_MS,
    idle_in_transaction_session_timeout: MINUTE / 2,
  };
}

export function createPool(url: string, max: number, log: Logger, config?: PoolConfig): Pool {
  const pool = new Pool({ ...connectionConfig(url), max, idleTimeoutMillis: MINUTE, ...config });
  // Without listeners, a connection that is cut between two queries ends the process.
  pool.on('connect', (client) =>
    client.on('error', (error) => log.warn({ err: error }, 'database connection lost')),
  );
  pool.on('error', () => undefined);
  return pool;
}

/** After an outage any of them may be dead, and would cost a request its whole time-out. */
export function dropIdleConnections(pool: Pool): void {
  for (let idle = pool.idleCount; idle > 0; idle--) {
    pool.connect((_error, client) => client?.release(true));
  }
}

// Socket errors, and the SQLSTATE classes for connections, resources and shutdowns.
const OUTAGE_CODE = /^(E(CONN|HOST|NET|AI_)\w+|EPIPE|ETIMEDOUT|ENOTFOUND|(08|53|57)\w{3}|55000)$/;

export function isOutage(error: unknown): boolean {
  const cause = rootCause(error);
  return (
    cause instanceof Error &&
    (OUTAGE_CODE.test(codeOf(cause) ?? '') ||
      LOST_CONNECTION.test(cause.message) ||
      // A stopped PostgreSQL removes its Unix socket.
      cause.message.startsWith('connect ENOENT'))
  );
}
