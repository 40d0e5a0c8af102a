import { SECOND } from '@jabita/core/time';
import { Logger as WorkerLogger, type RunnerOptions, type Task } from 'graphile-worker';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import { describeFailure, ServiceFailure } from '../http/failures';
import type { Job, JobHandlers } from '../store/jobs';

// The most that graphile-worker allows: at its slowest pace, that is twenty years of retries.
const MAX_ATTEMPTS = 32_767;

export interface TimedJob extends Job {
  runAt: Date;
}

export async function addJobs(client: PoolClient, jobs: TimedJob[]): Promise<void> {
  if (jobs.length === 0) return;
  await client.query({
    name: 'add_jobs',
    text: `select (graphile_worker.add_job(
        name, json_build_object('id', id), run_at => "runAt", max_attempts => $2
      )).id
      from json_to_recordset($1) as job(name text, id text, "runAt" timestamptz)`,
    values: [JSON.stringify(jobs), MAX_ATTEMPTS],
  });
}

export function workerLogger(log: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') log.warn(message.split('\n')[0]);
  });
}

function taskFor(handler: (id: string) => Promise<void>): Task {
  return async (payload) => {
    try {
      await handler((payload as Pick<Job, 'id'>).id);
    } catch (error) {
      // The worker logs and stores the message of whatever a job throws.
      throw new ServiceFailure(describeFailure(error));
    }
  };
}

export function workerOptions(
  pool: Pool,
  handlers: Partial<JobHandlers>,
  log: Logger,
): RunnerOptions {
  const tasks = Object.entries(handlers).map(
    ([name, handler]) => [name, taskFor(handler)] as const,
  );
  return {
    pgPool: pool,
    taskList: Object.fromEntries(tasks),
    pollInterval: SECOND,
    noHandleSignals: true,
    logger: workerLogger(log),
    // Deadlines are set by the server's clock, so they fall due by it too.
    useNodeTime: true,
  };
}
