import type { Logger } from 'pino';
import type { Clock, Store } from '../store/store';
import { ChangeFeed } from './change-feed';
import { runJobs } from './job-runner';
import { migrate } from './migrate';
import { createPool, dropIdleConnections, isOutage } from './pool';
import { tablesOn } from './tables/all-tables';
import { inTransaction } from './transaction';

const CONNECTIONS = 12;

/** Connects, and brings the database up to this version's schema. */
export async function openPostgresStore(
  databaseUrl: string,
  { clock, log }: { clock: Clock; log: Logger },
): Promise<Store> {
  const pool = createPool(databaseUrl, CONNECTIONS, log);
  const feed = new ChangeFeed(databaseUrl, log);
  let stopJobs: (() => Promise<void>) | undefined;

  await migrate(databaseUrl, log);
  await feed.listen();
  feed.subscribe(({ type }) => {
    if (type === 'reconnected') dropIdleConnections(pool);
  });

  return {
    ...tablesOn(pool),
    transaction: (work) => inTransaction({ pool, feed, clock }, work),
    onChange: (listener) => feed.subscribe(listener),
    isOutage,
    async startJobs(handlers) {
      stopJobs = await runJobs(databaseUrl, handlers, log);
    },
    async ping() {
      await pool.query('select 1');
    },
    async close() {
      await stopJobs?.();
      await feed.close();
      await pool.end();
    },
  };
}
