import type { JobHandlers } from '@jabita/backend/store/jobs';
import type { Change, Clock, Store, Tables } from '@jabita/backend/store/store';
import { accountTables } from './accounts';
import { catalogTables } from './catalog';
import { Database, type Immediate } from './database';
import { JobList } from './job-list';
import { paymentTables, rewardTables } from './money';
import { orderTables } from './orders';
import { shoppingTables } from './shopping';

const JOB_POLL_MS = 200;

export interface MemoryStore extends Store {
  runDueJobs(handlers: JobHandlers): Promise<void>;
}

export function createMemoryStore(clock: Clock): MemoryStore {
  const db = new Database();
  const jobs = new JobList(clock);
  const listeners = new Set<(change: Change) => void>();
  let lastTurn: Promise<unknown> = Promise.resolve();
  let poller: NodeJS.Timeout | undefined;

  /** Runs once all earlier work has ended, and keeps all of its writes or none. */
  function inTurn<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    const turn = lastTurn.then(work);
    lastTurn = turn.then(
      () => db.journal.commit(),
      () => db.journal.rollBack(),
    );
    return turn;
  }

  const tablesInTransaction = tablesOf(db, (call) => Promise.resolve().then(call));

  return {
    ...tablesOf(db, inTurn),
    async transaction(work) {
      const onCommit: (() => void)[] = [];
      const result = await inTurn(() =>
        work({
          ...tablesInTransaction,
          now: () => clock.now(),
          queue: (job, runAt = clock.now()) => onCommit.push(() => jobs.add(job, runAt)),
          publish: (change) =>
            onCommit.push(() => listeners.forEach((listener) => listener(change))),
        }),
      );
      for (const effect of onCommit) effect();
      return result;
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    runDueJobs: (handlers) => jobs.runDue(handlers),
    startJobs(handlers) {
      poller = setInterval(() => void jobs.runDue(handlers), JOB_POLL_MS);
      return Promise.resolve();
    },
    ping: () => Promise.resolve(),
    isOutage: () => false,
    close: () => Promise.resolve(clearInterval(poller)),
  };
}

type Methods = Record<string, (...args: unknown[]) => unknown>;

/** Every table, with each of its calls passed through `run`. */
function tablesOf(db: Database, run: (call: () => unknown) => Promise<unknown>): Tables {
  const immediate: Immediate<Tables> = {
    ...accountTables(db),
    ...catalogTables(db),
    ...shoppingTables(db),
    ...orderTables(db),
    ...paymentTables(db),
    ...rewardTables(db),
  };
  const deferred = (methods: Methods): Methods =>
    Object.fromEntries(
      Object.entries(methods).map(([name, method]) => [
        name,
        (...args) => run(() => method(...args)),
      ]),
    );
  const tables = Object.entries(immediate).map(([name, table]) => [
    name,
    deferred(table as Methods),
  ]);
  return Object.fromEntries(tables) as Tables;
}
