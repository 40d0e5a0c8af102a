import { before, SECOND } from '@jabita/core/time';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { SERVICE_TIMEOUT_MS } from '../http/call';

// Every call that a job makes has a time-out, so one that is held this long has lost its worker.
const ABANDONED_AFTER_MS = 3 * SERVICE_TIMEOUT_MS;
const LOOK_EVERY_MS = 5 * SECOND;

/**
 * The worker leaves the jobs of a killed server or a cut connection locked for four hours. This
 * frees them, with the rest of that worker's jobs: any job can safely run twice.
 */
export function watchForAbandonedJobs(pool: Pool, log: Logger): () => void {
  async function freeJobs(): Promise<void> {
    const { rowCount: workers } = await pool.query(
      `select graphile_worker.force_unlock_workers(array[locked_by])
      from graphile_worker.jobs where locked_at < $1 group by locked_by`,
      [before(new Date(), ABANDONED_AFTER_MS)],
    );
    if (workers) log.warn({ workers }, 'abandoned jobs freed');
  }

  const timer = setInterval(() => {
    freeJobs().catch((error: unknown) => log.warn({ err: error }, 'job queue unreachable'));
  }, LOOK_EVERY_MS);
  return () => clearInterval(timer);
}
