import { query } from './databases';

function signal() {
  let give;
  const given = new Promise((resolve) => (give = resolve));
  return { give, given };
}

/** Holds the first caller of a table's method, such as `orders.lock`, once it has its answer. */
export function pauseAfter(store, point) {
  const [table, method] = point.split('.');
  const [reached, released] = [signal(), signal()];
  let isArmed = true;

  const pausing = (methods) => ({
    ...methods,
    async [method](...args) {
      const answer = await methods[method](...args);
      if (isArmed) {
        isArmed = false;
        reached.give();
        await released.given;
      }
      return answer;
    },
  });

  const { transaction } = store;
  store[table] = pausing(store[table]);
  store.transaction = (work) => transaction((tx) => work({ ...tx, [table]: pausing(tx[table]) }));
  return { reached: reached.given, release: released.give };
}

const WAITING_FOR_A_LOCK = `select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

async function endedOrBlocked(databaseUrl, work) {
  let hasEnded = false;
  void Promise.allSettled([work]).then(() => (hasEnded = true));
  while (!hasEnded) {
    if ((await query(databaseUrl, WAITING_FOR_A_LOCK)).length > 0) return;
  }
}

/**
 * Stops `first` at a named point, lets `rival` get as far as PostgreSQL allows, and then lets
 * `first` go on. Gives both answers.
 */
export async function race({ parts }, { first, pausedAfter, rival }) {
  const pause = pauseAfter(parts.store, pausedAfter);
  const leading = first();
  await pause.reached;
  const chasing = rival();
  await endedOrBlocked(parts.settings.databaseUrl, chasing);
  pause.release();
  return Promise.all([leading, chasing]);
}

export function atOnce(count, act) {
  return Promise.all(Array.from({ length: count }, (_, index) => act(index)));
}
