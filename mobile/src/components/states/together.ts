import type { Query } from '../../types/query';

/** Several queries as one for `Loaded`: it has arrived when all have, and is as old as the oldest. */
export function together(queries: Query[]): Query<true> {
  return {
    currentData: queries.every((query) => query.currentData !== undefined) || undefined,
    error: queries.find((query) => query.error)?.error,
    isFetching: queries.some((query) => query.isFetching),
    fulfilledTimeStamp: Math.min(...queries.map((query) => query.fulfilledTimeStamp ?? 0)),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
