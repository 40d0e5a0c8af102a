import { SECOND } from '@jabita/core/time';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import { codeOf, rootCause } from '../http/failures';

export function createPool(connectionString: string, max: number, log: Logger): Pool {
  const pool = new Pool({
    connectionString,
    max,
    application_name: 'jabita',
    connectionTimeoutMillis: 10 * SECOND,
    idleTimeoutMillis: 60 * SECOND,
    keepAlive: true,
  });
  // Without listeners, a connection that is cut between two queries ends the process.
  const noteLoss = (error: Error): void => log.warn({ err: error }, 'database connection lost');
  pool.on('error', noteLoss);
  pool.on('connect', (client) => client.on('error', noteLoss));
  return pool;
}

// Socket errors, and the SQLSTATE classes for connections, resources and shutdowns.
const OUTAGE_CODE = /^(E(CONN|HOST|NET|AI_)\w+|EPIPE|ETIMEDOUT|ENOTFOUND|(08|53|57)\w{3}|55000)$/;
// pg gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client (has|was))/;

export function isOutage(error: unknown): boolean {
  const cause = rootCause(error);
  return (
    cause instanceof Error &&
    (OUTAGE_CODE.test(codeOf(cause) ?? '') || OUTAGE_MESSAGE.test(cause.message))
  );
}
