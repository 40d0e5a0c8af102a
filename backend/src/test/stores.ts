import { createMemoryStore } from '@jabita/dev/memory-store/memory-store';
import { runOnce } from 'graphile-worker';
import { inject, vi } from 'vitest';
import { workerOptions } from '../postgres/job-queue';
import { createPool } from '../postgres/pool';
import { openPostgresStore } from '../postgres/postgres-store';
import { borrowDatabase } from './spare-databases';

function openInMemory({ clock }) {
  const store = createMemoryStore(clock);
  return {
    store,
    databaseUrl: 'postgres://memory',
    runDueJobs: store.runDueJobs,
    close: store.close,
  };
}

async function openOnPostgres({ clock, log }) {
  const database = await borrowDatabase(inject('template'));
  const store = await openPostgresStore(database.url, { clock, log });
  const workerPool = createPool(database.url, 2, log);
  return {
    store,
    databaseUrl: database.url,
    async runDueJobs(handlers) {
      // The worker asks Node for the time.
      vi.setSystemTime(clock.now());
      await runOnce({ ...workerOptions(workerPool, handlers, log), concurrency: 1 });
      vi.useRealTimers();
    },
    async close() {
      await Promise.all([store.close(), workerPool.end()]);
      database.giveBack();
    },
  };
}

/** Every API test runs twice: the vitest project says on which store. */
export function openTestStore(parts) {
  return inject('store') === 'postgres' ? openOnPostgres(parts) : openInMemory(parts);
}
