import { EventEmitter } from 'node:events';
import {
  parseCrontab,
  run,
  type Runner,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';
import type { Logger } from 'pino';
import type { JobHandlers } from '../store/jobs';
import { watchForAbandonedJobs } from './abandoned-jobs';
import { workerOptions } from './job-queue';
import { createPool, isOutage } from './pool';

// Both lanes together run fewer jobs than the store has connections, so requests always get some.
const JOBS_PER_LANE = 4;
// One for each lane to listen on, and two for taking and finishing jobs.
const QUEUE_CONNECTIONS = 4;
// The worker returns a connection to its pool even if it hangs, so none is kept for long.
const CONNECTION_LIFE = { maxLifetimeSeconds: 30 };

/** Returns the way to stop, which waits for the jobs under way. */
export async function runJobs(
  databaseUrl: string,
  handlers: JobHandlers,
  log: Logger,
): Promise<() => Promise<void>> {
  const pool = createPool(databaseUrl, QUEUE_CONNECTIONS, log, CONNECTION_LIFE);

  // Nothing awaits the worker's last query on a job. If it fails, the job is freed and runs again.
  const surviveOutage = (error: unknown): void => {
    if (!isOutage(error)) throw error;
    log.warn({ err: error }, "a job's outcome was not recorded");
  };
  process.on('unhandledRejection', surviveOutage);

  // Messages have their own lane, so a mail server that hangs holds up no refund or expiry.
  const { announce_event, announce_refund, forward_support_request, ...others } = handlers;
  const messages = { announce_event, announce_refund, forward_support_request };
  const lanes = await Promise.all([
    startLane(workerOptions(pool, messages, log)),
    startLane(workerOptions(pool, others, log), '17 * * * * hourly ?max=1&jobKey=hourly'),
  ]);
  const stopWatching = watchForAbandonedJobs(pool, log);

  return async () => {
    stopWatching();
    await Promise.all(lanes.map((lane) => lane.stop()));
    // Waits in line behind the queries that finish the last jobs, which ending the pool would drop.
    await pool.query('select').catch(() => undefined);
    await pool.end();
    process.off('unhandledRejection', surviveOutage);
  };
}

/** Rejects if the first look at the queue fails: the worker would repeat that failure for good. */
async function startLane(options: RunnerOptions, crontab = ''): Promise<Runner> {
  const events = new EventEmitter() as WorkerEvents;
  const firstLook = new Promise((resolve, reject) => {
    events.once('job:start', resolve);
    events.once('worker:getJob:empty', resolve);
    events.once('worker:getJob:error', ({ error }) =>
      reject(new Error('The job queue cannot be read', { cause: error })),
    );
  });
  const [runner] = await Promise.all([
    run({ ...options, events, concurrency: JOBS_PER_LANE, parsedCronItems: parseCrontab(crontab) }),
    firstLook,
  ]);
  return runner;
}
