import type { Pool, PoolClient } from 'pg';
import type { Change, Clock, Transaction } from '../store/store';
import type { ChangeFeed } from './change-feed';
import { addJobs, type TimedJob } from './job-queue';
import { isOutage } from './pool';
import { tablesOn } from './tables/all-tables';

export async function inTransaction<Result>(
  { pool, feed, clock }: { pool: Pool; feed: ChangeFeed; clock: Clock },
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const jobs: TimedJob[] = [];
  const changes: Change[] = [];
  const client = await pool.connect();
  let result: Result;
  try {
    await client.query('begin');
    result = await work({
      ...tablesOn(client),
      now: () => clock.now(),
      queue: (job, runAt = clock.now()) => jobs.push({ ...job, runAt }),
      publish: (change) => changes.push(change),
    });
    await addJobs(client, jobs);
    await feed.tellOthers(client, changes);
    await client.query('commit');
  } catch (error) {
    await abandon(client, error);
    throw error;
  }
  client.release();
  for (const change of changes) feed.tellOwn(change);
  return result;
}

/** A connection that is lost or hangs is thrown away, which rolls its transaction back too. */
async function abandon(client: PoolClient, error: unknown): Promise<void> {
  if (isOutage(error)) return client.release(true);
  await client.query('rollback').then(
    () => client.release(),
    () => client.release(true),
  );
}
