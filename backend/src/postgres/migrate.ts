import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';
import { MIGRATIONS_FOLDER } from '../paths';
import { ADVISORY_LOCKS } from './advisory-locks';
import { workerLogger } from './job-queue';
import { createPool } from './pool';

const NO_TIME_LIMIT = { query_timeout: undefined, statement_timeout: undefined };

/** Servers that start together take turns, so each migration runs once. */
export async function migrate(databaseUrl: string, log: Logger): Promise<void> {
  const pool = createPool(databaseUrl, 2, log, NO_TIME_LIMIT);
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [ADVISORY_LOCKS.migration]);
    await runMigrations({ pgPool: pool, logger: workerLogger(log) });
    await applyMigrations(drizzle({ client }), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    // Closing the connection frees the lock, whatever state it is in.
    client.release(true);
    await pool.end();
  }
}
