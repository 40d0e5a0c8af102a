import { after, DAY } from '@jabita/core/time';

/** Stands still until moved. It starts ahead of the database's, which times the retry of a job. */
export function createClock() {
  let now = after(new Date(), DAY);
  return {
    now: () => now,
    set: (moment) => (now = new Date(moment)),
    advance: (milliseconds) => (now = after(now, milliseconds)),
  };
}
