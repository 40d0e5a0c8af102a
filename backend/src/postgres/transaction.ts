import type { Pool } from 'pg';
import type { Change, Clock, Transaction } from '../store/store';
import type { ChangeFeed } from './change-feed';
import { addJobs, type TimedJob } from './job-queue';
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
    // A connection that cannot even roll back is thrown away.
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
  client.release();
  for (const change of changes) feed.tellOwn(change);
  return result;
}
